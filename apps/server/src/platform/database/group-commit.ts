import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery, type Kysely } from 'kysely';
import type { Tables } from './tables';

/** A group closes after this long, so that reads never wait much longer for the connection. */
const LONGEST_GROUP_MS = 15;

const BEGIN = CompiledQuery.raw('savepoint work');
const UNDO = CompiledQuery.raw('rollback to work');
const END = CompiledQuery.raw('release work');

type Work = (transaction: Kysely<Tables>) => Promise<unknown>;
type Waiting = { work: Work; resolve: (value: never) => void; reject: (error: unknown) => void };

/**
 * Transactions for SQLite, where most of a write's cost is the commit. Those that arrive together run one after another,
 * each in a savepoint of its own, and share one commit. None is answered before that commit is on disk.
 */
export function groupCommits(db: Kysely<Tables>) {
  const queue: Waiting[] = [];
  let running = false;

  /** Gives the answer to send once the group has committed. */
  async function attempt(transaction: Kysely<Tables>, { work, resolve, reject }: Waiting) {
    await transaction.executeQuery(BEGIN);
    const answer = await work(transaction).then(
      (value) => () => resolve(value as never),
      async (error: unknown) => {
        // Some errors, such as a full disk, end the whole transaction. Then the whole group fails with that error.
        await transaction.executeQuery(UNDO).catch(() => Promise.reject(error as Error));
        return () => reject(error);
      },
    );
    await transaction.executeQuery(END);
    return answer;
  }

  async function commitGroup(first: Waiting) {
    const group = [first];
    try {
      const answers = await db.transaction().execute(async (transaction) => {
        if (queue.length === 0)
          return [await first.work(transaction).then((value) => () => first.resolve(value as never))];
        const closes = performance.now() + LONGEST_GROUP_MS;
        const done = [];
        for (const waiting of group) {
          done.push(await attempt(transaction, waiting));
          if (performance.now() < closes) group.push(...queue.splice(0, 1));
        }
        return done;
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  async function run() {
    running = true;
    for (let first = queue.shift(); first; first = queue.shift()) {
      await nextTurn();
      await commitGroup(first);
    }
    running = false;
  }

  return <Result>(work: (transaction: Kysely<Tables>) => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      queue.push({ work, resolve, reject });
      if (!running) void run();
    });
}
