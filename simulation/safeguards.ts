import type { Transport } from '../apps/staff/src/features/attendance/sync/engine/transport';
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
  restored?: (school: School) => Promise<unknown>;
}

const onDisk = (wrap: (disk: Disk, userId: string, world) => Partial<Disk>): Breakage => ({
  parts: ({ device, userId }, world) => ({
    device: { ...device, disk: { ...device.disk, ...wrap(device.disk, userId, world) } },
  }),
});

const onSync = (wrap: (body, send: (body) => Promise<any>, world) => Promise<unknown>): Breakage => ({
  parts: ({ transport }, world) => ({ transport: { sync: (body) => wrap(body, transport.sync, world) } }),
});

const onEdit = (change: (edit, world) => object) =>
  onSync((body, send, world) => send({ ...body, edits: body.edits.map((edit) => change(edit, world)) }));

const onReply = (change: (reply, body, world) => unknown) =>
  onSync((body, send, world) => send(body).then((reply) => (reply.results ? change(reply, body, world) : reply)));

const madeUpReply = ({ edits, wanted }, refusal?: string) => ({
  results: edits.map(({ id }) => ({ id, conflicts: [], refused: [], refusal })),
  changes: wanted.map(() => ({ kind: 'unchanged' })),
});

const takenAsFinal = (status: number) =>
  onSync((body, send) =>
    send(body).catch((error) =>
      error.status === status && body.edits.length > 0 ? madeUpReply(body, 'refused') : Promise.reject(error),
    ),
  );

const beforeServing = (statement: string): Breakage => ({
  server: (serve, school) => school.rows(statement).then(serve),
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
    ...beforeServing('delete from "attendanceEdits"'),
  },
  'a mark carries its base': {
    caughtAs: /overwritten unseen/,
    ...onEdit((edit) => ({ ...edit, marks: edit.marks?.map((mark) => ({ ...mark, base: 2 ** 50 })) })),
  },
  "a device's own chain is no conflict": {
    caughtAs: /wrong value/,
    ...onEdit((edit, { time }) => ({ ...edit, deviceId: time.newId() })),
  },
  "only our reply with the edit's id is final": {
    caughtAs: /vanished|out of order/,
    ...onSync((body, send) =>
      send(body).then((reply) => (typeof reply === 'string' && body.edits.length > 0 ? madeUpReply(body) : reply)),
    ),
  },
  'a 401 pauses the queue': { caughtAs: /vanished|out of order/, ...takenAsFinal(401) },
  'a 5xx is tried again': { caughtAs: /vanished|out of order/, ...takenAsFinal(500) },
  'a refusal does not block the queue': {
    caughtAs: /vanished|not told|stuck/,
    ...onReply((reply) => (reply.results.some(({ refusal }) => refusal) ? {} : reply)),
  },
  'the reply is stored before the edit goes': {
    caughtAs: /went back in time/,
    ...onReply((reply, body) => (body.edits.length > 0 ? { ...reply, changes: madeUpReply(body).changes } : reply)),
  },
  'a slow read never replaces a newer copy': {
    caughtAs: /went back in time/,
    ...onReply(async (reply, { wanted }, { school }) => {
      const versions = new Map(
        (await school.rows('select id, version from classes')).map(({ id, version }) => [id, version]),
      );
      const pretending = (changes, index) => {
        const version = versions.get(wanted[index].classId);
        return { ...changes, version, register: changes.register && { ...changes.register, version } };
      };
      return { ...reply, changes: reply.changes.map(pretending) };
    }),
  },
  'registers are read again': {
    caughtAs: /differs from the server/,
    ...onSync(async (body, send) =>
      body.edits.length === 0 &&
      body.wanted.every(({ version }) => version) &&
      !body.wanted.some(({ heldFrom }) => heldFrom)
        ? madeUpReply(body)
        : send(body),
    ),
  },
  'a departure carries the time of its tap': {
    caughtAs: /roll call|wrong value|missing conflict/,
    ...onEdit((edit) => (edit.kind === 'wentHome' && edit.wentHome ? { ...edit, at: undefined } : edit)),
  },
  'a hand-over reaches the other class': {
    caughtAs: /not on the roll call/,
    ...onReply((reply) => {
      const withoutGuests = ({ register, ...changes }) => ({
        ...changes,
        register: register && { ...register, children: register.children.filter((child) => !child.guestFrom) },
      });
      return { ...reply, changes: reply.changes.map(withoutGuests) };
    }),
  },
  'a batch is applied in order': {
    caughtAs: /out of order/,
    ...onSync((body, send) => send({ ...body, edits: body.edits.toReversed() })),
  },
  'a batch that is too large is split': { caughtAs: /vanished|out of order/, ...takenAsFinal(413) },
  'a mark records the version that wrote it': {
    caughtAs: /differs from the server|went back in time/,
    ...beforeServing('update "attendanceRecords" set version = null'),
  },
  'any other change makes devices reload': {
    caughtAs: /differs from the server/,
    ...beforeServing('update classes set "reloadVersion" = 0'),
  },
  'a restore makes devices reload': {
    caughtAs: /differs from the server/,
    restored: (school) => school.rows('update classes set "reloadVersion" = 0'),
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
