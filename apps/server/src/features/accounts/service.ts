import { randomUUID } from 'node:crypto';
import { accountFaults, type signUpSchema } from '@rollbook/core/accounts/schema';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { App } from '#platform/app';
import { isLoopback, type Config } from '#platform/config';
import { spendLink } from './links';
import { hashPassword, passwordMatches } from './passwords';
import { startSession } from './sessions';

const FORWARDING_HEADERS = [
  'forwarded',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
  'via',
];

/** True when nothing suggests that the server can be reached from another machine. */
export const isPurelyLocal = (config: Config, request: FastifyRequest): boolean =>
  isLoopback(config.HOST) &&
  !config.PUBLIC_URL &&
  !config.TRUST_PROXY &&
  isLoopback(request.hostname) &&
  !FORWARDING_HEADERS.some((name) => name in request.headers);

export async function signUp(app: App, request: FastifyRequest, input: z.output<typeof signUpSchema>) {
  const { name, email, language, inviteToken } = input;
  if (!inviteToken && !app.config.OPEN_SIGNUP && !isPurelyLocal(app.config, request))
    throw accountFaults.signUpClosed();
  const passwordHash = await hashPassword(input.password);
  const now = app.clock();
  return app.database.transaction(async (db) => {
    const link = inviteToken ? await spendLink(db, inviteToken, ['invite', 'signUp'], now) : undefined;
    const user = await db.unscoped
      .insertInto('users')
      .values({ id: randomUUID(), name, email, language, passwordHash, createdAt: now.toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) throw accountFaults.emailTaken({ field: 'email' });
    if (link?.memberId)
      await db.unscoped
        .updateTable('members')
        .set({ userId: user.id, status: 'active' })
        .where('id', '=', link.memberId)
        .where('status', '=', 'invited')
        .execute();
    return startSession(db, user.id, now);
  });
}

export async function signIn(app: App, { email, password }: { email: string; password: string }) {
  const user = await app.database.unscoped
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await passwordMatches(password, user?.passwordHash)) || !user) throw accountFaults.wrongCredentials();
  return app.database.transaction((db) => startSession(db, user.id, app.clock()));
}
