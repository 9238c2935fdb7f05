import type * as z from 'zod';
import { randomUUID } from 'node:crypto';
import { accountFaults, type passwordSignInSchema, type signUpSchema } from '@rollbook/core/accounts/schema';
import type { FastifyRequest } from 'fastify';
import type { App } from '#platform/app';
import { isLoopback, type Config } from '#platform/config';
import type { Transaction } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import { addressOf, refund, refuseIfSpent, spend } from '#platform/rate-limit';
import { acceptLink } from './join';
import { LIMITS } from './limits';
import { readLink } from './links';
import { hashPassword, passwordMatches } from './passwords';
import { startSession } from './sessions';
import { takingTurns } from './turns';
import { findUser } from './users';

const FORWARDING_HEADERS = [
  'forwarded',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
  'via',
];

/** True when nothing suggests that the server can be reached from another machine. */
const isPurelyLocal = (config: Config, request: FastifyRequest): boolean =>
  isLoopback(config.HOST) &&
  !config.PUBLIC_URL &&
  !config.TRUST_PROXY &&
  isLoopback(request.hostname) &&
  !FORWARDING_HEADERS.some((name) => name in request.headers);

export const isSignUpOpen = (config: Config, request: FastifyRequest): boolean =>
  config.OPEN_SIGNUP || isPurelyLocal(config, request);

export async function countSignUp(app: App, request: FastifyRequest) {
  if (!isPurelyLocal(app.config, request)) await spend(app, LIMITS.signUp, addressOf(request));
}

/** Adds an account and uses up its invitation or sign-up link. Gives its id, or nothing when the email is taken. */
export async function createAccount(
  db: Transaction,
  person: Omit<Tables['users'], 'id' | 'createdAt'>,
  linkToken: string | undefined,
  now: Date,
) {
  const user = await db.unscoped
    .insertInto('users')
    .values({ ...person, id: randomUUID(), createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (user && linkToken) await acceptLink(db, linkToken, { userId: user.id, email: person.email }, now);
  return user?.id;
}

export async function signUp(app: App, request: FastifyRequest, input: z.output<typeof signUpSchema>) {
  const { name, email, language, inviteToken } = input;
  const now = app.clock();
  if (inviteToken) await readLink(app.database, inviteToken, now);
  else if (!isSignUpOpen(app.config, request)) throw accountFaults.signUpClosed();
  await countSignUp(app, request);
  const passwordHash = await hashPassword(input.password);
  return app.database.transaction(async (db) => {
    const userId = await createAccount(db, { name, email, language, passwordHash }, inviteToken, now);
    if (!userId) throw accountFaults.emailTaken({ field: 'email' });
    return startSession(db, userId, now);
  });
}

/**
 * Node accepts one new connection in each turn of its loop. If every sign-in of a rush wrote its counters on arrival,
 * whoever connects after them would wait for all of those commits.
 */
const inTurn = takingTurns(3);

/** The account, if this is its password. Only a wrong password counts against the limits. */
export async function findByPassword(app: App, request: FastifyRequest, email: string, password: string) {
  const address = addressOf(request);
  // Narrowest first: a client that is shut out stops counting against the account's owner elsewhere.
  const counters = [
    [LIMITS.wrongPasswordHere, `${email} ${address}`],
    [LIMITS.wrongPasswordsFromAddress, address],
    [LIMITS.wrongPasswordsForAccount, email],
  ] as const;
  // Whoever is shut out takes no place in the queue.
  for (const [limit, who] of counters) await refuseIfSpent(app, limit, who);

  return inTurn(async () => {
    for (const [limit, who] of counters) await spend(app, limit, who);
    const user = await findUser(app.database, email);
    let isWrong = false;
    try {
      isWrong = !(await passwordMatches(password, user?.passwordHash));
      return isWrong ? undefined : user;
    } finally {
      if (!isWrong) for (const [limit, who] of counters) await refund(app, limit, who);
    }
  });
}

export async function signInWithPassword(
  app: App,
  request: FastifyRequest,
  { email, password, language }: z.output<typeof passwordSignInSchema>,
) {
  const user = await findByPassword(app, request, email, password);
  if (!user) throw accountFaults.wrongCredentials();
  return app.database.transaction(async (db) => {
    // A reset that committed while the password was being checked must not leave a session of the old one behind.
    const unchanged = await db.unscoped
      .updateTable('users')
      .set({ language: language ?? user.language })
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .returning('id')
      .executeTakeFirst();
    if (!unchanged) throw accountFaults.wrongCredentials();
    return startSession(db, user.id, app.clock());
  });
}
