import { once } from 'node:events';
import { request } from 'node:http';
import { createServer } from 'node:https';
import { connect } from 'node:net';
import { makeCertificate } from '../apps/server/testing/certificate';
import { rollbook } from '../apps/server/testing/command';
import { PASSWORD } from '../apps/server/testing/daycare';
import { button, expect, field, shown, startProduct, test } from './support';

const certificate = makeCertificate();

test.use({ ignoreHTTPSErrors: true });

/** Does TLS in front of the server, as nginx or Caddy would. */
async function startProxy(upstream: () => URL) {
  const forwarded = (incoming) => ({
    ...incoming.headers,
    'x-forwarded-proto': 'https',
    'x-forwarded-for': '127.0.0.1',
  });
  const proxy = createServer(certificate, (incoming, response) => {
    const { method, url } = incoming;
    const passed = request(new URL(url, upstream()), { method, headers: forwarded(incoming) }, (answer) =>
      answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
    );
    incoming.pipe(passed.on('error', () => response.destroy()));
  });
  proxy.on('upgrade', (incoming, socket) => {
    const server = connect(Number(upstream().port), '127.0.0.1').on('error', () => socket.destroy());
    const headers = Object.entries(forwarded(incoming)).map(([name, value]) => `${name}: ${value}\r\n`);
    server.write(`GET ${incoming.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    socket
      .on('error', () => server.destroy())
      .pipe(server)
      .pipe(socket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return { url: `https://127.0.0.1:${(proxy.address() as any).port}`, close: () => proxy.close() };
}

/** The first manager joins by the operator's link, and her session and her socket work. */
async function useSecurely(page, url, product, settings) {
  const { output } = await rollbook(['link'], {
    ...settings,
    ...product.env,
    DATA_DIR: product.dataDir,
    PUBLIC_URL: url,
  });
  const link = /https:\S+/.exec(output)[0];
  const heard = new Promise((resolve) =>
    page.on('websocket', (socket) => socket.on('framereceived', () => resolve(socket.url()))),
  );

  const response = await page.goto(link);
  expect(response.headers()).toMatchObject({
    'strict-transport-security': 'max-age=31536000',
    'content-security-policy': expect.stringContaining("script-src 'self'"),
  });
  await field(page, 'Your name').fill('Marta Manager');
  await field(page, 'Email').fill('marta@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await button(page, 'Create institution').click();
  await field(page, 'Institution name').fill('Little Oaks');
  await button(page, /^Currency/).click();
  await field(page, 'Search').fill('euro');
  await button(page, 'EUR · Euro').click();
  await button(page, 'Finish setup').click();
  await expect(shown(page, /No classes yet/)).toBeVisible();

  expect(await heard).toMatch(/^wss:/);
  expect(await page.context().cookies()).toMatchObject([{ secure: true, httpOnly: true, sameSite: 'Strict' }]);
  await page.reload();
  await button(page, 'Add class').first().click();
  await field(page, 'Class name').fill('Bees');
  await field(page, 'Class name').press('Enter');
  await expect(shown(page, 'Bees')).toBeVisible();
  expect(product.output()).not.toMatch(/token|marta|Little Oaks/i);
}

test.describe('with a certificate', () => {
  test.use({ settings: certificate.settings });

  test('everything works over https and wss', ({ page, product }) =>
    useSecurely(page, product.url, product, certificate.settings));
});

test('behind a declared proxy everything works over https and wss, and sign-up is closed', async ({ page }) => {
  const proxy = await startProxy(() => new URL(product.url));
  const product = await startProduct({ TRUST_PROXY: '127.0.0.1' });
  try {
    const data = { name: 'Stranger', email: 'stranger@example.com', password: PASSWORD };
    expect((await page.request.post(`${proxy.url}/api/auth/accounts`, { data })).status()).toBe(403);
    await useSecurely(page, proxy.url, product, {});
  } finally {
    proxy.close();
    await product.remove();
  }
});
