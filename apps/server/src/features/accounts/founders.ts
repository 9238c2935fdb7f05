import type { Connection, Transaction } from '#platform/database/scope';
import { spendLink } from './links';

/** Uses up a sign-up link, which lets the account create one institution on a server that is otherwise closed. */
export async function acceptSignUpLink(db: Transaction, token: string, userId: string, now: Date) {
  await spendLink(db, token, 'signUp', now);
  await db.unscoped
    .insertInto('founders')
    .values({ userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Takes away the right that a sign-up link gave, and answers whether the account had it. */
export const spendFounding = async ({ unscoped }: Transaction, userId: string) =>
  Boolean(await unscoped.deleteFrom('founders').where('userId', '=', userId).returning('userId').executeTakeFirst());

const isFounder = async ({ unscoped }: Connection, userId: string) =>
  Boolean(await unscoped.selectFrom('founders').select('userId').where('userId', '=', userId).executeTakeFirst());

export async function loadStanding(database: Connection, userId: string, isSignUpOpen: boolean) {
  const removal = await database.unscoped
    .selectFrom('members')
    .innerJoin('institutions', 'institutions.id', 'members.institutionId')
    .select('institutions.name')
    .where('userId', '=', userId)
    .where('status', '=', 'removed')
    .executeTakeFirst();
  return {
    mayFound: isSignUpOpen || (await isFounder(database, userId)),
    removedFrom: removal?.name ?? null,
  };
}
