import { attendanceApi } from '@rollbook/core/attendance/api';
import type { Transport } from '../apps/staff/src/features/attendance/sync/engine/transport';
import { ApiError } from '../apps/staff/src/services/api-error';
import type { Tab } from './tablet';
import type { World } from './world';

const TIMEOUT_MS = 20_000;
const FAULTS = ['dropRequest', 'dropReply', 'lateRequest', 'lateReply', 'portal', 'proxy', '401', '429', '500'];

/** A tab's way to the server, which loses, delays and forges messages while the world is faulty. */
export function connect(world: World, tab: Tab): Transport {
  const { time, school, oracle } = world;

  function exchange(serve: () => Promise<{ status: number; body: any }>, id?: string) {
    return new Promise<unknown>((resolve, reject) => {
      const fail = (status: number, body) => tab.alive && reject(new ApiError(status, body));
      const answer = ({ status, body }) => (status === 200 ? tab.alive && resolve(body) : fail(status, body));
      const fault = tab.tablet.offline ? 'offline' : world.strikes('network') && time.pick(FAULTS);
      const delay = (late: boolean) => time.upTo(late ? 2 * TIMEOUT_MS : 300);
      const soon = (run: () => void) => void time.after(delay(false), run);
      if (fault) world.count(fault);

      if (fault === 'offline') return soon(() => fail(0, { code: 'offline' }));
      if (fault === 'portal') return soon(() => answer({ status: 200, body: '<html>Welcome to Wi-Fi</html>' }));
      if (fault === 'proxy') return soon(() => fail(403, { code: 'blocked' }));
      if (Number(fault)) return soon(() => fail(Number(fault), { id, code: 'serverError' }));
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

  return {
    readRegister: (classId, query) =>
      exchange(() => school.call(tab.user, attendanceApi.register, { params: { classId }, query })),

    async sendEdit(edit) {
      oracle.sending(tab, edit.id);
      const body = JSON.parse(JSON.stringify(edit));
      const serve = () => oracle.serve(edit.id, () => school.call(tab.user, attendanceApi.edit, { body }));
      try {
        const reply = await exchange(() => world.broken.server?.(serve, school) ?? serve(), edit.id);
        oracle.received(tab, edit.id, reply);
        return reply;
      } finally {
        tab.sending = false;
      }
    },
  };
}
