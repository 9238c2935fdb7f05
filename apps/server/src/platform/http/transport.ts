import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { createSecureContext, Server as TlsServer } from 'node:tls';
import { faults } from '@rollbook/core/shared/faults';
import { health } from '@rollbook/core/shared/health';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { isLoopback, OperatorError, type Config } from '../config';
import { HOUR } from '../time';
import { LONGEST_REQUEST, watchBody } from './bodies';

function readCertificate({ TLS_CERT, TLS_KEY }: Config) {
  if (!TLS_CERT || !TLS_KEY) return undefined;
  try {
    const pair = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new OperatorError(`TLS_CERT and TLS_KEY must name a matching pair of PEM files: ${(error as Error).message}`);
  }
}

/** Refuses settings under which data would cross a network in the clear. */
export function checkTransport(config: Config) {
  if (!readCertificate(config) && !config.TRUST_PROXY && !isLoopback(config.HOST)) {
    throw new OperatorError(
      `Rollbook serves plain HTTP on loopback only. To listen on ${config.HOST}, set TLS_CERT and TLS_KEY, or set TRUST_PROXY behind a proxy that does TLS.`,
    );
  }
  const address = config.PUBLIC_URL ? new URL(config.PUBLIC_URL) : undefined;
  if (address?.protocol === 'http:' && !isLoopback(address.hostname)) {
    throw new OperatorError(
      'PUBLIC_URL must begin with https. Set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a proxy that does TLS.',
    );
  }
}

/** `true` means one proxy. Trusting every hop would let a client choose the address that it is rate-limited by. */
function trustedProxies({ TRUST_PROXY }: Config) {
  const hops = TRUST_PROXY === 'true' ? 1 : Number(TRUST_PROXY);
  return hops > 0 ? (_: string, hop: number) => hop < hops : TRUST_PROXY;
}

/** True unless the request went over a network in the clear, on its way here or to the proxy. */
function isProtected(request: FastifyRequest): boolean {
  if (request.protocol === 'https') return true;
  const peer = request.socket.remoteAddress?.replace('::ffff:', '') ?? '';
  return isLoopback(peer) && request.headers['x-forwarded-proto'] !== 'http';
}

/** The HTTP or HTTPS server, with what every answer has in common. */
export function createHttp(config: Config): { http: FastifyInstance; publicUrl: () => string } {
  const certificate = readCertificate(config);
  // Addresses hold tokens and error details hold names, so the log gets neither.
  const err = (error: Error) => ({ type: error.name, message: error.message, stack: error.stack ?? '' });
  const http = Fastify({
    https: certificate ?? null,
    trustProxy: trustedProxies(config),
    logger: { level: 'warn', serializers: { err, req: ({ method }) => ({ method }) } },
    forceCloseConnections: 'idle',
    requestTimeout: LONGEST_REQUEST,
  }) as unknown as FastifyInstance;

  http.addHook('onRequest', (request, reply, done) => {
    watchBody(request);
    reply.header('x-content-type-options', 'nosniff').header('referrer-policy', 'no-referrer');
    if (request.protocol === 'https') reply.header('strict-transport-security', 'max-age=31536000');
    // A load balancer's check comes in the clear, and learns nothing.
    if (isProtected(request) || request.url === `/api${health.path}`) done();
    else void reply.code(403).send(faults.httpsRequired().body());
  });

  const { server } = http;
  if (server instanceof TlsServer) {
    const renewal = setInterval(() => {
      try {
        server.setSecureContext(readCertificate(config) ?? {});
      } catch (error) {
        http.log.error({ err: error }, 'The renewed certificate could not be read');
      }
    }, HOUR).unref();
    http.addHook('onClose', () => clearInterval(renewal));
  }

  const certified =
    certificate && /DNS:([^*,]+)(,|$)/.exec(new X509Certificate(certificate.cert).subjectAltName ?? '')?.[1];
  const bound = /^(0\.0\.0\.0|::)$/.test(config.HOST) ? (certified ?? 'localhost') : config.HOST;
  const host = bound.includes(':') ? `[${bound}]` : bound;
  const port = () => (http.server.address() as AddressInfo | null)?.port ?? config.PORT;
  return {
    http,
    publicUrl: () => new URL(config.PUBLIC_URL ?? `${certificate ? 'https' : 'http'}://${host}:${port()}`).origin,
  };
}
