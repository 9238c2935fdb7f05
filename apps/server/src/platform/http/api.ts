import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import { faults } from '@rollbook/core/shared/faults';
import { health } from '@rollbook/core/shared/health';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { App } from '../app';
import { discardBody } from './bodies';
import { compressAnswers } from './compression';
import { openApiDocument } from './openapi';
import { faultFor, route, type Route } from './route';

export const healthRoute = route(health, async ({ app }) => {
  await sql`select 1`.execute(app.database.unscoped);
  if (!app.database.isListening()) throw new Error('The connection that listens for events is down');
  return { status: 'ok' as const };
});

/** Registers the routes, and answers every failure as `{ code, message, fields? }`. */
export async function serveApi(server: FastifyInstance, app: App, routes: Route[]) {
  await server.register(cookie, { hook: false });
  await server.register(multipart);
  await compressAnswers(server);

  // Many HTTP clients declare JSON on a request that has no body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : void parseJson(request, body, done),
  );

  server.all('/*', (_, reply) => reply.code(404).send(faults.notFound().body()));

  for (const { endpoint, handle, echo, bodyLimit } of routes) {
    server.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit,
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const answer = await handle({ app, now: app.clock(), request, reply });
        return answer === undefined && !reply.sent ? reply.code(204).send() : answer;
      },
      errorHandler(error, request, reply) {
        const fault = faultFor(error);
        if (fault.status >= 500) app.log.error({ err: error, route: endpoint.path }, 'A request failed');
        const answer = () =>
          void reply
            .code(fault.status)
            .type('application/json')
            .send({ ...echo?.(request), ...fault.body() });
        if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') void discardBody(request).then(answer);
        else answer();
      },
    });
  }

  let document: object | undefined;
  server.get('/openapi.json', () => (document ??= openApiDocument(routes.map((each) => each.endpoint))));
}
