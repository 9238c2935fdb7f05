import { email as emailSchema } from '@rollbook/core/shared/fields';
import { makeLink } from '#features/accounts/links';
import { makeResetLink } from '#features/accounts/reset';
import { findUser } from '#features/accounts/users';
import type { App } from '#platform/app';
import { OperatorError, type Config } from '#platform/config';
import type { Transaction } from '#platform/database/scope';
import { createServer } from '../server';

async function signUpLink(db: Transaction, app: App) {
  const { url } = await makeLink(db, app, { purpose: 'signUp' });
  return `This link creates one account. It works for 2 days:\n${url}`;
}

async function resetLink(db: Transaction, app: App, typed: string) {
  const email = emailSchema.safeParse(typed).data;
  const user = email && (await findUser(db, email));
  if (!user) throw new OperatorError(`No account has the address ${typed}. For a sign-up link, leave the address out.`);
  const { url } = await makeResetLink(db, app, user.id);
  return `This link sets a new password for ${email}. It works once, for 24 hours:\n${url}`;
}

/** Prints a sign-up link, or a password reset link for an address. The server may be running or not. */
export async function link(config: Config, email?: string) {
  const server = await createServer(config);
  const { app } = server;
  try {
    console.log(await app.database.transaction((db) => (email ? resetLink(db, app, email) : signUpLink(db, app))));
  } finally {
    await server.close();
  }
}
