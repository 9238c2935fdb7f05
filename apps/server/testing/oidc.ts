import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import Provider from 'oidc-provider';

const CLIENT = { client_id: 'rollbook', client_secret: 'provider-client-secret' };
const signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' });

/** The provider's own pages load a font from the internet. */
const PAGE = `<!doctype html><html lang="en"><title>School ID</title><form method="post">
<label>Login <input name="login"></label><button>Allow</button><button name="cancel" value="yes">Cancel</button></form>`;

/** A real OpenID provider on loopback. Any login is a subject, with the claims that `people` holds for it. */
export async function startProvider(options = {}) {
  const people = new Map<string, object>();
  const state = { failing: false };
  let provider, serve;

  async function interact(request, response) {
    if (request.method === 'GET') return response.setHeader('content-type', 'text/html').end(PAGE);
    const form = new URLSearchParams(await text(request));
    if (form.has('cancel')) return provider.interactionFinished(request, response, { error: 'access_denied' });
    const accountId = form.get('login');
    const grant = new provider.Grant({ accountId, clientId: CLIENT.client_id });
    grant.addOIDCScope('openid email profile');
    const result = {
      login: {
        accountId,
        ...(form.has('secondsAgo') && { ts: Math.floor(Date.now() / 1000) - Number(form.get('secondsAgo')) }),
      },
      consent: { grantId: await grant.save() },
    };
    return provider.interactionFinished(request, response, result);
  }

  const server = createServer((request, response) => {
    if (state.failing) return void response.writeHead(502).end('Bad gateway');
    void (request.url.startsWith('/interaction/') ? interact : serve)(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as { port: number }).port}`;

  return {
    issuer,
    people,
    state,
    settings: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: CLIENT.client_id,
      OIDC_CLIENT_SECRET: CLIENT.client_secret,
      OIDC_NAME: 'School ID',
    },
    /** Registers Rollbook, whose address is known only once it runs. */
    register(rollbookUrl, client = {}) {
      provider = new Provider(issuer, {
        clients: [{ ...CLIENT, redirect_uris: [`${rollbookUrl}/api/auth/oidc/callback`], ...client }],
        jwks: { keys: [signingKey] },
        cookies: { keys: ['cookie-key'] },
        claims: { email: ['email', 'email_verified'], profile: ['name', 'given_name', 'family_name'] },
        features: { devInteractions: { enabled: false } },
        pkce: { required: () => true },
        ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
        findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ ...people.get(sub), sub }) }),
        renderError: (context, out) => void (context.body = out),
        ...options,
      });
      serve = provider.callback();
    },
    /** Fills in the provider's page as a browser would, and gives the address that it then redirects to. */
    async visit(url, form) {
      const cookies = new Map();
      while (url.startsWith(issuer)) {
        const response = await fetch(url, {
          redirect: 'manual',
          headers: { cookie: [...cookies.values()].join('; ') },
          ...(url.includes('/interaction/') && { method: 'POST', body: new URLSearchParams(form) }),
        });
        for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
        if (!response.headers.has('location')) throw new Error(await response.text());
        url = new URL(response.headers.get('location'), issuer).href;
      }
      return url;
    },
    close: () => server.close().closeAllConnections(),
  };
}
