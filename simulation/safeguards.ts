import type { Transport } from '../apps/staff/src/features/attendance/sync/engine/transport';
import { ApiError } from '../apps/staff/src/services/api-error';
import type { Device, Disk } from '../apps/staff/src/services/queue/device';
import type { School } from './school';
import { CACHE } from './tablet';

interface Parts {
  device: Device;
  transport: Transport;
  userId: string;
}

/** Defeats one safeguard from outside, by wrapping what the engine is given or the server. */
export interface Breakage {
  parts?: (parts: Parts, world) => Partial<Parts>;
  server?: (serve: () => Promise<any>, school: School) => Promise<any>;
}

const onDisk = (wrap: (disk: Disk, userId: string, world) => Partial<Disk>): Breakage => ({
  parts: ({ device, userId }, world) => ({
    device: { ...device, disk: { ...device.disk, ...wrap(device.disk, userId, world) } },
  }),
});

const onSend = (wrap: (edit, send: Transport['sendEdit'], world) => Promise<unknown>): Breakage => ({
  parts: ({ transport }, world) => ({
    transport: { ...transport, sendEdit: (edit) => wrap(edit, transport.sendEdit, world) },
  }),
});

const takenAsFinal = (status: number) =>
  onSend((edit, send) =>
    send(edit).catch((error) => {
      throw error.status === status ? new ApiError(422, { id: edit.id, code: 'refused' }) : error;
    }),
  );

const emptyReply = (id: string) => ({
  id,
  conflicts: [],
  refused: [],
  records: [],
  marks: [],
  requests: [],
  versions: {},
});

/** Each safeguard, how to defeat it, and the violations by which the oracle must notice. */
export const SAFEGUARDS: Record<string, Breakage & { caughtAs: RegExp }> = {
  'an edit is on disk before it is Pending': {
    caughtAs: /vanished|out of order/,
    ...onDisk((disk, _, { time }) => ({
      set: async (key, text) => void time.after(200, () => void disk.set(key, text).catch(() => undefined)),
    })),
  },
  'the oldest edit goes first': {
    caughtAs: /out of order/,
    ...onDisk((disk, userId) => ({
      async keys() {
        const keys = await disk.keys();
        const queued = keys.filter((key) => key.startsWith(`queue/${userId}`)).sort();
        return keys.filter((key) => !queued.slice(0, -1).includes(key));
      },
    })),
  },
  'one tab sends at a time': {
    caughtAs: /two senders/,
    parts: ({ device }) => ({ device: { ...device, lock: (_, work) => work() } }),
  },
  'the server remembers each edit': {
    caughtAs: /applied twice/,
    server: (serve, school) => school.rows('delete from "attendanceEdits"').then(serve),
  },
  'a mark carries its base': {
    caughtAs: /overwritten unseen/,
    ...onSend((edit, send) => send({ ...edit, marks: edit.marks?.map((mark) => ({ ...mark, base: 2 ** 50 })) })),
  },
  "a device's own chain is no conflict": {
    caughtAs: /wrong value/,
    ...onSend((edit, send, { time }) => send({ ...edit, deviceId: time.newId() })),
  },
  "only our reply with the edit's id is final": {
    caughtAs: /vanished|out of order/,
    ...onSend((edit, send) => send(edit).then((reply) => (typeof reply === 'string' ? emptyReply(edit.id) : reply))),
  },
  'a 401 pauses the queue': { caughtAs: /vanished|out of order/, ...takenAsFinal(401) },
  'a 5xx is tried again': { caughtAs: /vanished|out of order/, ...takenAsFinal(500) },
  'a refusal does not block the queue': {
    caughtAs: /vanished|not told|stuck/,
    ...onSend((edit, send) => send(edit).catch(() => Promise.reject(new ApiError(0, { code: 'offline' })))),
  },
  'the reply is stored before the edit goes': {
    caughtAs: /went back in time/,
    ...onSend((edit, send) => send(edit).then((reply: any) => (reply.id ? { ...reply, versions: {} } : reply))),
  },
  'a slow read never replaces a newer copy': {
    caughtAs: /went back in time/,
    parts: ({ transport }, { school }) => ({
      transport: {
        ...transport,
        async readRegister(classId, range) {
          const register: any = await transport.readRegister(classId, range);
          const [{ version }] = await school.rows(`select version from classes where id = '${classId}'`);
          return register.marks ? { ...register, version } : register;
        },
      },
    }),
  },
  'registers are read again': {
    caughtAs: /differs from the server/,
    parts({ transport }) {
      const asked = new Set<string>();
      function readRegister(classId, range) {
        if (asked.has(classId + range.from)) return new Promise(() => {});
        asked.add(classId + range.from);
        return transport.readRegister(classId, range);
      }
      return { transport: { ...transport, readRegister } };
    },
  },
  'notices are stored': {
    caughtAs: /not told/,
    ...onDisk((disk) => ({ set: async (key, text) => (key.startsWith('notices/') ? undefined : disk.set(key, text)) })),
  },
  'each user has a separate queue': {
    caughtAs: /another's edit/,
    ...onDisk((disk, userId) => {
      const shared = (key: string) => key.replace(`queue/${userId}`, 'queue/anyone');
      return {
        keys: async () => (await disk.keys()).map((key) => key.replace('queue/anyone', `queue/${userId}`)),
        get: (key) => disk.get(shared(key)),
        set: (key, text) => disk.set(shared(key), text),
        remove: (key) => disk.remove(shared(key)),
      };
    }),
  },
  'full storage drops cache first': {
    caughtAs: /kept cache over an edit/,
    ...onDisk((disk) => ({ keys: async () => (await disk.keys()).filter((key) => !key.startsWith(CACHE)) })),
  },
  'sign-out and withdrawn access wipe the cache': {
    caughtAs: /cache left behind/,
    ...onDisk((disk) => ({ remove: async (key) => (key.startsWith(CACHE) ? undefined : disk.remove(key)) })),
  },
};
