import { editSchema, type Edit } from '@rollbook/core/attendance/edit-schema';
import { unique } from '@rollbook/core/shared/collections';
import type { DateRange } from '@rollbook/core/shared/dates';
import { parseInput } from '@rollbook/core/shared/fields';
import pLimit from 'p-limit';
import { keep, type Device } from '@/src/services/queue/device';
import { syncFaults } from '@/src/services/queue/faults';
import { createLane, type Delivery } from '@/src/services/queue/lane';
import type { Copy } from './copy';
import { entryFor, entrySchema, keysOf, type EditDraft, type Entry } from './entry';
import { createNotices, type NotSaved, type Outcome } from './notices';
import { createRegisters } from './registers';
import { answerTo, type Transport } from './transport';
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
  const views = new Map<string, { copy: Copy; entries: Entry[]; view: RegisterView }>();
  let awaitsReply = false;
  let stopped = false;

  const registers = createRegisters({ device, transport, userId, awaitsReply: () => awaitsReply, onChange });
  const notices = createNotices({ device, userId, onSettled: (id): Promise<void> => lane.release(id), onChange });
  const lane = createLane({
    device,
    userId,
    name: 'attendance',
    schema: entrySchema,
    onChange,
    async deliver(entry) {
      awaitsReply = true;
      return deliver(entry).finally(() => {
        awaitsReply = false;
        registers.checkSoon();
      });
    },
    async onDeliveredElsewhere(entries) {
      await notices.load();
      for (const classId of unique(entries.flatMap((entry) => entry.classId ?? []))) await registers.reload(classId);
    },
  });

  /** Stores what the reply says before the edit goes, so that a kill at any point only repeats the edit. */
  async function deliver(entry: Entry): Promise<Delivery> {
    await notices.flush();
    // A kill came between storing its notice and deleting it. Sent again, it might get a different answer.
    if (notices.isStored(entry.id)) return 'done';
    const answer = await answerTo(entry.edit, transport);
    if ('again' in answer) return answer.again;
    if ('reply' in answer) await registers.takeReply(answer.reply, entry.classId);
    if (stopped) return 'pause';
    const { conflicts, refused }: Pick<Outcome, 'conflicts' | 'refused'> =
      'reply' in answer ? answer.reply : { conflicts: [], refused: [{ childId: null, code: answer.refusal }] };
    if (conflicts.length + refused.length === 0) return 'done';
    if ('refusal' in answer) registers.refresh((source) => source.classId === entry.classId);
    return (await notices.add({ format: 1, entry, conflicts, refused })) ? 'done' : 'hold';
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
    const entries = queued.filter((entry) => entry.classId === classId || entry.edit.kind === 'decide');
    const last = views.get(key);
    // A tap replays only itself, however long the queue has grown.
    const soFar = last?.copy === copy && startsWith(entries, last.entries) ? last : undefined;
    if (soFar?.entries.length === entries.length) return soFar.view;
    const { register, syncedAt } = copy;
    const to = range.to > register.to ? range.to : register.to;
    const start = soFar?.view ?? { ...register, to, syncedAt, pending: new Set<string>() };
    const next = shareParts(last?.view, replay(start, entries.slice(soFar?.entries.length), userId));
    views.set(key, { copy, entries, view: next });
    return next;
  }

  /** All that screens may read, fixed at this moment. */
  function snapshot() {
    const sourceFor = registers.snapshot();
    const queue = lane.contents();
    return {
      queue,
      sourceFor,
      view: (classId: string, range: DateRange) => viewOf(sourceFor(classId, range)?.copy, queue.items, classId, range),
      notices: notices.contents(),
      isSending: lane.isSending(),
      lastSyncAt: registers.copies().reduce((last, { syncedAt }) => (syncedAt > last ? syncedAt : last), '') || null,
    };
  }

  function registerOf(edit: Edit) {
    if (edit.kind !== 'decide')
      return snapshot().view(edit.classId, { from: edit.date, to: edit.date }) ?? copyOf(edit.classId);
    const held = registers.copies().map((copy) => copy.register);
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
    if (replaced.length > 0) notices.dismiss(replaced.map((row) => row.id)).catch(() => undefined);
  }

  async function submit(draft: EditDraft): Promise<string> {
    const shown = notices.contents().notSaved;
    const edit = parseInput(editSchema, { ...draft, id: device.newId(), deviceId: await deviceId, userId });
    const entry = entryFor(edit, registerOf(edit), device.now());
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
    setClasses: registers.setClasses,
    hint: registers.hint,
    submit: (draft: EditDraft) => submissions(() => submit(draft)),
    refetch: (classIds: string[]) => registers.refresh((source) => classIds.includes(source.classId)),

    /** Keeps a range fetched and current until the returned function is called. */
    watch(classId: string, range: DateRange) {
      const unwatch = registers.watch(classId, range);
      return () => {
        unwatch();
        views.delete(`${classId}/${range.from}/${range.to}`);
      };
    },

    /** Takes the id of a notice, or the key of an unreadable edit. */
    dismiss: (id: string) => (lane.contents().unreadable.includes(id) ? lane.setAside(id) : notices.dismiss([id])),

    /** Call it with each key that another tab writes or removes. */
    async storageChanged(key: string) {
      if (key.startsWith(registers.prefix)) await registers.reload(key.slice(registers.prefix.length));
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
