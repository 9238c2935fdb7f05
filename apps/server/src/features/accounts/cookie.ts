import { COOKIE_SESSION_HEADER, type Tokens } from '@rollbook/core/accounts/schema';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SESSION_LIFETIME } from './sessions';

const COOKIE = 'rollbook_session';
const SCOPE = { path: '/api/auth', httpOnly: true, sameSite: 'strict' } as const;

/** A browser gets its refresh token in a cookie and never in the body. Other clients get it in the body. */
export function handOver(
  { request, reply }: { request: FastifyRequest; reply: FastifyReply },
  tokens: Required<Tokens>,
): Tokens {
  const { refreshToken, ...rest } = tokens;
  if (!request.headers[COOKIE_SESSION_HEADER] && cookieToken(request) !== refreshToken) return tokens;
  reply.header(
    'set-cookie',
    request.server.serializeCookie(COOKIE, refreshToken, {
      ...SCOPE,
      secure: request.protocol === 'https',
      maxAge: SESSION_LIFETIME / 1000,
    }),
  );
  return rest;
}

export const cookieToken = (request: FastifyRequest): string | undefined =>
  request.server.parseCookie(request.headers.cookie ?? '')[COOKIE];

export const dropCookie = (reply: FastifyReply) =>
  reply.header('set-cookie', reply.server.serializeCookie(COOKIE, '', { ...SCOPE, maxAge: 0 }));
