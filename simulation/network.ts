import { attendanceApi } from '@rollbook/core/attendance/api';
import { syncApi } from '@rollbook/core/attendance/sync/api';
import { addDays } from '@rollbook/core/shared/dates';
import type { Transport } from '../apps/staff/src/features/attendance/sync/engine/transport';
import { ApiError } from '../apps/staff/src/services/api-error';
import type { Tab } from './tablet';
import type { World } from './world';

const TIMEOUT_MS = 20_000;
const FAULTS = ['dropRequest', 'dropReply', 'lateRequest', 'lateReply', 'portal', 'proxy', '401', '429', '500'];

const OLD_CONFLICTS = ['lost', 'skipped', 'metRequest', 'decided'];

/** Adds members that this release has never heard of, at every level. */
const fromLaterRelease = ({ status, body }) => ({
  status,
  body: JSON.parse(JSON.stringify(body), (_, value) =>
    value?.constructor === Object ? { ...value, novelty: 1 } : value,
  ),
});

/** A tab's way to the server, which loses, delays and forges messages while the world is faulty. */
export function connect(world: World, tab: Tab): Transport {
  const { time, school, oracle } = world;

  function exchange(serve: () => Promise<{ status: number; body: any }>, edits: number) {
    return new Promise<unknown>((resolve, reject) => {
      const fail = (status: number, body) => tab.alive && reject(new ApiError(status, body));
      const answer = ({ status, body }) => (status === 200 ? tab.alive && resolve(body) : fail(status, body));
      const fault = tab.tablet.offline ? 'offline' : world.strikes('network') && time.pick(FAULTS);
      const delay = (late: boolean) => time.upTo(late ? 2 * TIMEOUT_MS : 300);
      const soon = (run: () => void) => void time.after(delay(false), run);
      if (fault) world.count(fault);

      if (fault === 'offline') return soon(() => fail(0, { code: 'offline' }));
      if (edits > tab.tablet.mostEdits) {
        world.count('413');
        return soon(() => fail(413, { code: 'tooLarge' }));
      }
      if (fault === 'portal') return soon(() => answer({ status: 200, body: '<html>Welcome to Wi-Fi</html>' }));
      if (fault === 'proxy') return soon(() => fail(403, { code: 'blocked' }));
      if (Number(fault)) return soon(() => fail(Number(fault), { code: 'serverError' }));
      const cancelTimeout = time.after(TIMEOUT_MS, () => fail(0, { code: 'timeout' }));
      if (fault === 'dropRequest') return;

      time.after(delay(fault === 'lateRequest'), async () => {
        const reply = await serve();
        if (fault === 'dropReply') return;
        time.after(delay(fault === 'lateReply'), () => {
          cancelTimeout();
          answer(reply);
        });
      });
    });
  }

  /** Runs the real batch, and shows the oracle the database before and after each edit in it. */
  async function serveSync(body) {
    const states = [await oracle.readDatabase()];
    const afterWrite = async () => void states.push(await oracle.readDatabase());
    const answer = await school.call(tab.user, syncApi.sync, { body }, afterWrite);
    answer.body.results?.forEach((result, index) =>
      oracle.served(result, states[index] ?? states.at(-1), states[index + 1] ?? states.at(-1)),
    );
    return world.strikes('network') ? fromLaterRelease(answer) : answer;
  }

  /** The same through the routes that release 0.1.0 calls, whose app stops at a kind of conflict that it does not know. */
  async function serveOldApp({ edits, wanted }) {
    const results = [];
    for (const { at: _, ...edit } of edits) {
      const before = await oracle.readDatabase();
      const { status, body } = await school.call(tab.user, attendanceApi.edit, { body: edit });
      results.push(status === 200 ? body : { id: body.id, conflicts: [], refused: [], refusal: body.code });
      oracle.served(results.at(-1), before, await oracle.readDatabase());
      if (!results.at(-1).conflicts.every(({ kind }) => OLD_CONFLICTS.includes(kind)))
        oracle.fail('old app blocked', body);
    }
    const changes = [];
    for (const { classId, from, to = addDays(from, 44) } of wanted) {
      const { status, body } = await school.call(tab.user, attendanceApi.register, {
        params: { classId },
        query: { from, to },
      });
      changes.push(status === 200 ? { kind: 'full', register: body } : { kind: 'forbidden' });
    }
    return { status: 200, body: { results, changes } };
  }

  return {
    async sync(sent) {
      const body = JSON.parse(JSON.stringify(sent));
      const ids = body.edits.map(({ id }) => id);
      if (ids.length > 0) oracle.sending(tab, ids);
      if (ids.length > 1) world.count('batch');
      if (tab.tablet.isOld) world.count('oldApp');
      const serve = () => (tab.tablet.isOld ? serveOldApp(body) : serveSync(body));
      try {
        const reply: any = await exchange(() => world.broken.server?.(serve, school) ?? serve(), ids.length);
        for (const { kind } of reply.changes ?? []) world.count(kind);
        oracle.received(tab, ids, reply);
        return reply;
      } finally {
        if (ids.length > 0) tab.sending = false;
      }
    },
  };
}
