import assert from 'node:assert/strict';
import { accountsApi } from '@rollbook/core/accounts/api';
import { pathOf, type Endpoint, type Output } from '@rollbook/core/shared/endpoint';

/** Calls the API over HTTP. With a refresh token it renews its access token as the app does, so tests may move the clock. */
export function client(url, tokens: { accessToken?: string; refreshToken?: string; userId?: string } = {}) {
  async function send(endpoint, { params, query = {}, body, headers }: Record<string, any> = {}) {
    const search = new URLSearchParams(Object.entries<string>(query).filter(([, value]) => value !== undefined));
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${pathOf(endpoint, params)}?${search}`, {
      method: endpoint.method,
      body: json ? JSON.stringify(body) : body,
      headers: {
        ...(json && { 'content-type': 'application/json' }),
        ...(tokens.accessToken && { authorization: `Bearer ${tokens.accessToken}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const answer: any = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: answer };
  }

  /** Any outcome, as `{ status, headers, body }`. A success must match the endpoint's schema, with nothing added. */
  async function attempt(endpoint, input?) {
    let answer = await send(endpoint, input);
    if (answer.status === 401 && tokens.refreshToken && endpoint.access !== 'public') {
      const renewed = await send(accountsApi.refresh, { body: { refreshToken: tokens.refreshToken } });
      if (renewed.status === 200) {
        tokens.accessToken = renewed.body.accessToken;
        answer = await send(endpoint, input);
      }
    }
    if (answer.status === 200 && endpoint.response) assert.deepEqual(answer.body, endpoint.response.parse(answer.body));
    return answer;
  }

  /** The body of a call that must succeed. */
  async function call<E extends Endpoint>(endpoint: E, input?): Promise<Output<E>> {
    const { status, body } = await attempt(endpoint, input);
    assert.ok(status < 300, `${endpoint.method} ${endpoint.path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { tokens, attempt, call };
}
