import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** Stands where Sentry would, and keeps every request whole. */
export async function startSentryReceiver() {
  const state = { status: 200, headers: {}, requests: [] };
  const server = createServer(async (request, response) => {
    state.requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    response.writeHead(state.status, state.headers).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(state, {
    dsn: `http://public-key@127.0.0.1:${(server.address() as AddressInfo).port}/sentry/42`,
    events: () => state.requests.map(({ body }) => JSON.parse(body.split('\n')[2])),
    close: () => void server.close().closeAllConnections(),
  });
}
