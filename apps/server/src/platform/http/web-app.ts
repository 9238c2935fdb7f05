import { join, sep } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { DIST } from '../config';

const root = join(DIST, 'web');
const hashed = [join(root, '_expo') + sep, join(root, 'assets') + sep];

/** Serves the built web app. Any path that is no file is one of its screens. */
export async function serveWebApp(server: FastifyInstance) {
  await server.register(helmet, {
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  await server.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const immutable = hashed.some((folder) => path.startsWith(folder));
      response.setHeader('cache-control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  server.setNotFoundHandler((request, reply) =>
    /^[^?]*\.\w+(\?|$)/.test(request.url) ? reply.code(404).send() : reply.code(200).sendFile('index.html'),
  );
}
