import { faults } from '@rollbook/core/shared/faults';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { App } from './app';
import { primary, required, type Migration } from './database/migrations';
import { prepared } from './database/prepared';
import { hashOf } from './secrets';
import { after } from './time';

declare module './database/tables' {
  interface Tables {
    /** `key` is a hash, so the table holds no email or network address in the clear. */
    rateLimits: { key: string; count: number; expiresAt: string };
  }
}

export const rateLimitsMigration: Migration = (db) =>
  db.schema
    .createTable('rateLimits')
    .addColumn('key', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

/** At most `most` attempts in the `per` milliseconds that follow the first. */
export interface Limit {
  name: string;
  most: number;
  per: number;
  /** What to throw past the limit, in place of the general 429. */
  refusal?: () => Error;
}

const keyOf = (limit: Limit, who: string) => hashOf(`${limit.name} ${who}`);

/** The client's network address. One IPv6 subscriber owns a whole /64, which therefore counts as one. */
export function addressOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/**
 * Counts one attempt, or an amount, for every server process, and throws 429 past the limit.
 * Call it outside any transaction, so that an attempt which fails still counts.
 */
export async function spend({ database, clock }: App, limit: Limit, who: string, amount = 1) {
  const now = clock();
  const expiresAt = after(now, limit.per);
  // As a transaction it shares its commit with others, so a rush of attempts does not wait for the disk one by one.
  const { count } = await database.transaction(({ unscoped }) =>
    unscoped
      .insertInto('rateLimits')
      .values({ key: keyOf(limit, who), count: amount, expiresAt })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((eb) => {
          const running = eb.case().when('rateLimits.expiresAt', '>', now.toISOString());
          return {
            count: running
              .then(eb('rateLimits.count', '+', amount))
              .else(amount)
              .end(),
            expiresAt: running.then(eb.ref('rateLimits.expiresAt')).else(expiresAt).end(),
          };
        }),
      )
      .returning('count')
      .executeTakeFirstOrThrow(),
  );
  if (count > limit.most) throw (limit.refusal ?? faults.tooManyRequests)();
}

const counterOf = prepared((db, args: { key: string }) =>
  db.unscoped.selectFrom('rateLimits').select(['count', 'expiresAt']).where('key', '=', args.key),
);

/** Throws the 429 that `spend` would, and writes nothing. */
export async function refuseIfSpent({ database, clock }: App, limit: Limit, who: string) {
  const [counter] = await counterOf(database, { key: keyOf(limit, who) });
  if (counter && counter.count >= limit.most && counter.expiresAt > clock().toISOString())
    throw (limit.refusal ?? faults.tooManyRequests)();
}

/** Takes back an attempt that proved honest. Counting first keeps parallel guesses from slipping under the limit. */
export async function refund({ database }: App, limit: Limit, who: string) {
  await database.transaction(({ unscoped }) =>
    unscoped
      .updateTable('rateLimits')
      .set((eb) => ({ count: eb('count', '-', 1) }))
      .where('key', '=', keyOf(limit, who))
      .where('count', '>', 0)
      .execute(),
  );
}
