import { editSchema, isDayEdit, type Edit } from '@rollbook/core/attendance/edit-schema';
import type { Register } from '@rollbook/core/attendance/schema';
import type { Wanted } from '@rollbook/core/attendance/sync/api';
import { unique } from '@rollbook/core/shared/collections';
import { latest, type DateRange } from '@rollbook/core/shared/dates';
import { parseInput } from '@rollbook/core/shared/fields';
import pLimit from 'p-limit';
import { ApiError } from '@/src/services/api-error';
import { keep, type Device } from '@/src/services/queue/device';
import { syncFaults } from '@/src/services/queue/faults';
import { createLane, type Delivery } from '@/src/services/queue/lane';
import { entryFor, keysOf, type EditDraft } from './entry';
import { createNoticeFilter, isReplacedBy, isSettledIn } from './notice-rules';
import { createNotices, type NotSaved } from './notices';
import { createRegisters } from './registers';
import { entrySchema, type Copy, type Entry, type SyncReply } from './stored';
import { createBatcher, exchange, type Transport } from './transport';
import { replay, shareParts, type RegisterView } from './view';

interface Options {
  device: Device;
  transport: Transport;
  userId: string;
  onChange: () => void;
}

export type Engine = ReturnType<typeof createEngine>;
export type Snapshot = ReturnType<Engine['snapshot']>;

const DEVICE_KEY = 'deviceId';

/** An id that cannot be stored still serves until the app closes. */
const identify = (device: Device) =>
  device.lock(DEVICE_KEY, async () => {
    const known = await device.disk.get(DEVICE_KEY).catch(() => null);
    const id = known ?? device.newId();
    if (!known) await keep(device, DEVICE_KEY, id).catch(() => undefined);
    return id;
  });

const startsWith = <Item>(items: readonly Item[], first: readonly Item[]) =>
  first.every((item, index) => item === items[index]);

/** One user's attendance on one device: cached registers, queued edits, and notices of what went otherwise. */
export function createEngine({ device, transport, userId, onChange }: Options) {
  const deviceId = identify(device);
  const submissions = pLimit(1);
  const views = new Map<string, { register: Register; entries: Entry[]; view: RegisterView }>();
  const shownNotices = createNoticeFilter();
  const batcher = createBatcher();
  let awaitsReply = false;
  let mustUpdate = false;
  let stopped = false;

  async function call(edits: Edit[], wanted: Wanted[]) {
    try {
      const reply = await exchange(transport, edits, wanted);
      mustUpdate = reply.changes.includes(null);
      return reply;
    } catch (error) {
      mustUpdate ||= (error as Partial<ApiError>).code === 'updateApp';
      throw error;
    }
  }

  const registers = createRegisters({
    device,
    userId,
    read: (wanted) => call([], wanted),
    awaitsReply: () => awaitsReply,
    onChange() {
      dismissSettled();
      onChange();
    },
  });
  const notices = createNotices({ device, userId, onSettled: (id): Promise<void> => lane.release(id), onChange });
  const lane = createLane({
    device,
    userId,
    name: 'attendance',
    schema: entrySchema,
    onChange,
    deliverSome(entries) {
      awaitsReply = true;
      return deliver(batcher.take(entries)).finally(() => {
        awaitsReply = false;
        registers.checkSoon();
      });
    },
    async onDeliveredElsewhere(entries) {
      await notices.load();
      // Dismissing needs the lane's turn, which this call holds, so waiting for it would never end.
      dismissOvertaken(entries).catch(() => undefined);
      const classIds = unique(entries.flatMap((entry) => entry.classId ?? []));
      await registers.reload(classIds);
      // That tab may have found no room for its copies.
      for (const classId of classIds) registers.hint(classId, Infinity);
    },
  });

  /** Stores the changes and the notices before the edits go, so that a kill at any point only repeats edits. */
  async function deliver(entries: Entry[]): Promise<Delivery[]> {
    await notices.flush();
    // Another tab may have stored a notice that one of these edits replaces.
    await notices.load();
    // Release 0.1.0 kept the time of the tap beside the edit.
    const edits = entries.map(({ edit, at }) => ({ at, ...edit }));
    let reply: SyncReply;
    try {
      reply = await registers.sendWith(new Set(entries.map(({ classId }) => classId)), (wanted) => call(edits, wanted));
    } catch (error) {
      const { status } = error as Partial<ApiError>;
      if (status === 413 && batcher.shrink(entries)) return [];
      return [status === 401 ? 'pause' : 'retry'];
    }
    const deliveries: Delivery[] = [];
    for (const [index, entry] of entries.entries()) {
      const result = reply.results[index];
      if (stopped || !result) return [...deliveries, 'pause'];
      deliveries.push(await takeResult(entry, result));
    }
    return deliveries;
  }

  async function takeResult(
    entry: Entry,
    { conflicts, refusal, ...result }: SyncReply['results'][number],
  ): Promise<Delivery> {
    await dismissOvertaken([entry]);
    // A kill came between storing its notice and deleting it, and the teacher may have answered part of the notice since.
    if (notices.isStored(entry.id)) return 'done';
    const refused = refusal ? [{ childId: null, code: refusal }] : result.refused;
    if (conflicts.length + refused.length === 0) return 'done';
    return (await notices.add({ format: 1, entry, conflicts, refused })) ? 'done' : 'hold';
  }

  async function dismiss(rows: { id: string }[]) {
    if (rows.length > 0) await notices.dismiss(rows.map(({ id }) => id));
  }

  /** A notice goes once the teacher's later edit of the same thing is delivered. */
  function dismissOvertaken(delivered: Entry[]) {
    const sentAfter = ({ id }: Entry) => delivered.slice(delivered.findIndex((entry) => entry.id === id) + 1);
    const { conflicts } = notices.contents();
    return dismiss(conflicts.filter((notice) => sentAfter(notice.entry).some((entry) => isReplacedBy(notice, entry))));
  }

  /** A notice goes once the colleague's mark has become what the teacher wanted. */
  function dismissSettled() {
    const settled = notices
      .contents()
      .conflicts.filter((notice) => registers.copies().some(({ register }) => isSettledIn(notice, register)));
    dismiss(settled).catch(() => undefined);
  }

  /** Every day of the copy that covers `range`. It is the same object for as long as nothing in it changes. */
  function viewOf(
    copy: Copy | undefined,
    queued: Entry[],
    classId: string,
    range: DateRange,
  ): RegisterView | undefined {
    const key = `${classId}/${range.from}/${range.to}`;
    if (!copy) return void views.delete(key);
    const entries = queued.filter((entry) => entry.classId === classId || 'requestId' in entry.edit);
    const last = views.get(key);
    // A tap replays only itself, however long the queue has grown.
    const soFar = last?.register === copy.register && startsWith(entries, last.entries) ? last : undefined;
    if (soFar?.entries.length === entries.length) return soFar.view;
    const { register } = copy;
    const start = soFar?.view ?? { ...register, to: latest([range.to, register.to]), pending: new Set<string>() };
    const next = shareParts(
      last?.view,
      replay(start, entries.slice(soFar?.entries.length), {
        userId,
        timeZone: registers.timeZoneOf(classId),
        now: device.now(),
      }),
    );
    views.set(key, { register, entries, view: next });
    return next;
  }

  /** All that screens may read, fixed at this moment. */
  function snapshot() {
    const { sourceFor, ...state } = registers.snapshot();
    const queue = lane.contents();
    return {
      ...state,
      mustUpdate,
      queue,
      sourceFor,
      view: (classId: string, range: DateRange) => viewOf(sourceFor(classId, range)?.copy, queue.items, classId, range),
      notices: shownNotices(notices.contents(), queue.items),
      isSending: lane.isSending(),
    };
  }

  function registerOf(edit: Edit) {
    if (edit.kind === 'ask') return copyOf(edit.classId);
    if (isDayEdit(edit))
      return snapshot().view(edit.classId, { from: edit.date, to: edit.date }) ?? copyOf(edit.classId);
    // The request may so far exist only in the queue.
    const now = snapshot();
    const held = registers.copies().flatMap(({ register }) => now.view(register.classId, register) ?? []);
    return held.find((register) => register.requests.some((request) => request.id === edit.requestId));
  }

  const copyOf = (classId: string) => registers.copies().find((copy) => copy.register.classId === classId)?.register;

  /** A row that the teacher has marked again no longer needs its "Not saved". */
  function dismissReplaced(entry: Entry, shown: NotSaved[]) {
    const keys = new Set(keysOf(entry));
    const replaced = shown.filter((row) => {
      const unsaved = row.entry?.edit.kind === entry.edit.kind ? keysOf(row.entry, row.childId) : [];
      return unsaved.length > 0 && unsaved.every((key) => keys.has(key));
    });
    dismiss(replaced).catch(() => undefined);
  }

  async function submit(draft: EditDraft, at: Date): Promise<string> {
    const shown = notices.contents().notSaved;
    const edit = parseInput(editSchema, {
      at: at.toISOString(),
      ...draft,
      id: device.newId(),
      deviceId: await deviceId,
      userId,
    });
    const entry = entryFor(edit, registerOf(edit), at);
    try {
      await lane.append(entry);
    } catch {
      await notices.add({ format: 1, entry, conflicts: [], refused: [{ childId: null, code: 'storageFull' }] });
      throw syncFaults.storageFull();
    }
    dismissReplaced(entry, shown);
    return edit.id;
  }

  function resume() {
    lane.wake();
    registers.refresh();
    notices.flush().catch(() => undefined);
  }

  const load = () => Promise.allSettled([notices.load(), lane.load()]).then(lane.wake);
  void load();

  return {
    userId,
    snapshot,
    resume,
    /** Tries again without waiting for any back-off. */
    retry() {
      lane.sendNow();
      registers.endWait();
      resume();
    },
    setClasses: registers.setClasses,
    hint: registers.hint,
    submit: (draft: EditDraft) => submissions(submit, draft, device.now()),
    refetch(classIds: string[]) {
      registers.endWait();
      registers.refresh((source) => classIds.includes(source.classId));
    },

    /** Keeps a range fetched and current until the returned function is called. */
    watch(classIds: readonly string[], range: DateRange) {
      const unwatch = registers.watch(classIds, range);
      return () => {
        unwatch();
        for (const classId of classIds) views.delete(`${classId}/${range.from}/${range.to}`);
      };
    },

    /** Takes the id of a notice, or the key of an unreadable edit. */
    dismiss: (id: string) => (lane.contents().unreadable.includes(id) ? lane.setAside(id) : notices.dismiss([id])),

    /** Call it with each key that another tab writes or removes. */
    async storageChanged(key: string) {
      if (key.startsWith(registers.prefix)) await registers.reload([key.slice(registers.prefix.length)]);
      else if (key.startsWith(notices.prefix)) await notices.load();
      // That tab may close before it has sent its edit.
      else if (key.startsWith(lane.prefix)) await lane.load().then(lane.wake);
    },

    /** Queued edits and notices stay on disk for the user's return. */
    stop({ wipeCache }: { wipeCache: boolean }) {
      stopped = true;
      lane.stop();
      return registers.stop(wipeCache);
    },
  };
}
