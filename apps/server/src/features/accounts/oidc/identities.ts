import type * as z from 'zod';
import { oidcFaults, type OidcCredential } from '@rollbook/core/accounts/oidc';
import { signUpSchema, type oidcSignInSchema } from '@rollbook/core/accounts/schema';
import type { FastifyRequest } from 'fastify';
import type { App } from '#platform/app';
import type { Transaction } from '#platform/database/scope';
import { acceptInvitation } from '../join';
import { readLink } from '../links';
import { countSignUp, createAccount, isSignUpOpen } from '../service';
import { startSession } from '../sessions';
import { identityFaults } from './faults';
import { finishAttempt } from './provider';

type Identity = { issuer: string; subject: string };

async function addIdentity(db: Transaction, identity: Identity, userId: string) {
  const added = await db.unscoped
    .insertInto('identities')
    .values({ ...identity, userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!added) throw oidcFaults.identityTaken();
}

export async function dropIdentity(db: Transaction, userId: string) {
  await db.unscoped.deleteFrom('identities').where('userId', '=', userId).execute();
}

/** A new account's name and email, held to the rules of the sign-up form. */
function personOf(claims: Record<string, unknown>, invitedEmail?: string | null) {
  // Many providers leave the claim out, and some send it as text.
  const isUnverified = String(claims.email_verified) === 'false';
  const email = (isUnverified ? undefined : signUpSchema.shape.email.safeParse(claims.email).data) ?? invitedEmail;
  if (!email) throw isUnverified ? identityFaults.identityEmailUnverified() : oidcFaults.identityWithoutEmail();
  const names = [claims.name, [claims.given_name, claims.family_name].join(' ')];
  const name = names.map((each) => signUpSchema.shape.name.safeParse(each).data).find(Boolean);
  return { email, name: name ?? email.slice(0, Math.min(email.indexOf('@'), 100)) };
}

export async function signInWithOidc(app: App, request: FastifyRequest, input: z.output<typeof oidcSignInSchema>) {
  const { inviteToken, language } = input;
  const { identity, readClaims } = await finishAttempt(app, input);
  const now = app.clock();
  const link = inviteToken ? await readLink(app.database, inviteToken, now) : undefined;

  const session = await app.database.transaction(async (db) => {
    // Writing the row makes this take turns with a password reset, which drops it.
    const known = await db.unscoped
      .updateTable('identities')
      .set(identity)
      .where((eb) => eb.and(identity))
      .returning('userId')
      .executeTakeFirst();
    if (!known) return undefined;
    const { email } = await db.unscoped
      .updateTable('users')
      .set((eb) => ({ language: language ?? eb.ref('language') }))
      .where('id', '=', known.userId)
      .returning('email')
      .executeTakeFirstOrThrow();
    if (inviteToken && link?.purpose === 'invite') await acceptInvitation(db, inviteToken, { ...known, email }, now);
    return startSession(db, known.userId, now);
  });
  if (session) return session;

  if (!link && !isSignUpOpen(app.config, request)) throw oidcFaults.identityUnknown();
  await countSignUp(app, request);
  const person = {
    ...personOf(await readClaims(), link?.invitedEmail),
    language: language ?? 'en',
    passwordHash: null,
  };
  return app.database.transaction(async (db) => {
    const userId = await createAccount(db, person, inviteToken, now);
    if (!userId) throw oidcFaults.identityEmailTaken();
    await addIdentity(db, identity, userId);
    return startSession(db, userId, now);
  });
}

/** An account has one identity, so this replaces any that it had, such as one of a former provider. */
export async function connectIdentity(app: App, userId: string, credential: OidcCredential) {
  const { identity } = await finishAttempt(app, credential);
  await app.database.transaction(async (db) => {
    await dropIdentity(db, userId);
    await addIdentity(db, identity, userId);
  });
}

export async function isConnected({ database, config }: App, userId: string) {
  const identity = await database.unscoped
    .selectFrom('identities')
    .select('issuer')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return !!identity && !!config.OIDC_ISSUER && new URL(identity.issuer).href === new URL(config.OIDC_ISSUER).href;
}
