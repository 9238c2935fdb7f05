import { isWritten, type NewPost, type PostChange } from '@rollbook/core/newsfeed/schema';
import { clashSchema } from '@rollbook/core/shared/merge-edit';
import { storedFaultOf } from '@/src/backlog/outbox';
import type { Device } from '@/src/services/queue/device';
import { syncFaults } from '@/src/services/queue/faults';
import { createLane, type Delivery } from '@/src/services/queue/lane';
import type { ApiError } from '../../../services/api-error';
import type { LocalFile } from '../../media/local-file';
import { entrySchema, failureSchema, type Entry, type QueuedPost, type Unsent } from './entry';

/** The world outside the queue. A failed call rejects with an `ApiError`. */
export interface PostTransport {
  /** Gives the id of the stored media. */
  upload: (file: LocalFile, onProgress: (share: number) => void, signal: AbortSignal) => Promise<string>;
  publish: (post: NewPost) => Promise<unknown>;
  edit: (id: string, change: PostChange) => Promise<unknown>;
  remove: (id: string) => Promise<unknown>;
  isReachable: () => Promise<boolean>;
  /** Whether to try again after that many failures in a row. */
  mayRetry: (error: unknown, failures: number) => boolean;
  /** Awaited before a sent post leaves the queue, so that its card never blinks out. */
  showSent: () => Promise<unknown>;
  dropFile: (file: LocalFile) => Promise<unknown>;
}

interface Options {
  device: Device;
  transport: PostTransport;
  userId: string;
  onChange: () => void;
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

export type PostQueue = ReturnType<typeof createPostQueue>;

/** One user's unsent posts. A post that failed moves to a second lane, which only stores, so that later ones go on. */
export function createPostQueue({ device, transport, userId, onChange }: Options) {
  const shared = { device, userId, onChange, onDeliveredElsewhere: async () => void (await transport.showSent()) };
  const lane = createLane({ ...shared, name: 'posts', schema: entrySchema, deliver });
  const failures = createLane({
    ...shared,
    name: 'failed-posts',
    schema: failureSchema,
    deliver: () => Promise.resolve('pause'),
  });
  /** The post being sent. What it has uploaded is not uploaded again by a retry. */
  let current = { postId: '', failed: 0, mediaIds: [] as string[] };
  let upload: { postId: string; share: number; abort: AbortController } | undefined;
  let awaitsNetwork = false;
  let stopped = false;

  const entriesOf = (postId: string) => lane.contents().items.filter((entry) => entry.post.id === postId);
  const failuresOf = (postId: string) => failures.contents().items.filter(({ entry }) => entry.post.id === postId);

  /** By post, oldest first. */
  function unsent(): Map<string, Unsent> {
    const posts = new Map<string, Unsent>();
    for (const { entry, fault } of failures.contents().items) posts.set(entry.post.id, { entry, fault });
    for (const entry of lane.contents().items)
      posts.set(entry.post.id, { entry, progress: upload?.postId === entry.post.id ? upload.share : undefined });
    return posts;
  }

  async function uploadFiles({ post, files }: Entry) {
    const running = (upload = { postId: post.id, share: 0, abort: new AbortController() });
    function report(share: number) {
      const percent = Math.floor((100 * (current.mediaIds.length + share)) / files.length);
      if (percent / 100 === running.share) return;
      running.share = percent / 100;
      onChange();
    }
    try {
      for (const file of files.slice(current.mediaIds.length))
        current.mediaIds.push(await transport.upload(file, report, running.abort.signal));
    } finally {
      upload = undefined;
      onChange();
    }
  }

  /** The server may hold one of the earlier edits in `change`, which is no clash with a colleague. */
  async function sendChange(id: string, change: PostChange, seen: Record<string, unknown>[]) {
    // A field is sent with a value that it replaces, or the server would take it for untouched.
    const replaced = Object.entries(change).flatMap(([field, value]) =>
      seen.flatMap((each) => (isSame(each[field], value) ? [] : [[field, each[field]] as const])).slice(0, 1),
    );
    await transport.edit(id, { ...change, seen: Object.fromEntries(replaced) }).catch((error: ApiError) => {
      const clash = clashSchema.safeParse(error.body).data;
      const wasSeen = ([field, value]: [string, unknown]) => seen.some((each) => isSame(each[field], value));
      if (!clash || !Object.entries(clash.theirs).every(wasSeen)) throw error;
      return transport.edit(id, { ...change, seen: clash.seen });
    });
  }

  async function send({ post, publishes, change, seen = [], deletes }: Entry) {
    if (deletes) {
      return transport.remove(post.id).catch((error: ApiError) => {
        if (error.code !== 'notFound') throw error;
      });
    }
    if (publishes && isWritten(post.type))
      await transport.publish({ ...post, type: post.type, mediaIds: current.mediaIds });
    // The server may hold an earlier wording whose reply was lost, and answers a repeat with that.
    if (change) await sendChange(post.id, change, publishes ? [] : seen);
  }

  /** Takes the entries out of the lane, and with them the failures that they replace. */
  async function finish(entries: Entry[], outdated: { id: string }[]): Promise<Delivery> {
    current = { postId: '', failed: 0, mediaIds: [] };
    for (const entry of entries) await lane.release(entry.id);
    for (const { id } of outdated) await failures.release(id);
    return 'done';
  }

  async function afterError(error: Partial<ApiError>, entry: Entry, entries: Entry[]): Promise<Delivery> {
    const { status } = error;
    if (stopped || status === 401) return 'pause';
    if (entriesOf(entry.post.id).at(-1)?.id !== entry.id) return 'retry';
    awaitsNetwork = status === 0 && !(await transport.isReachable());
    if (awaitsNetwork) return 'retry';
    if (transport.mayRetry(error, ++current.failed)) return 'retry';
    const fault = storedFaultOf(error);
    const outdated = failuresOf(entry.post.id);
    await failures.append({ format: 1, id: device.newId(), entry, fault });
    return finish(entries, outdated);
  }

  /** A post goes in the turn of its first entry and in the state of its last, so a mended audience is never sent. */
  async function deliver(oldest: Entry): Promise<Delivery> {
    const postId = oldest.post.id;
    if (current.postId !== postId) current = { postId, failed: 0, mediaIds: [] };
    let entries = entriesOf(postId);
    let entry = entries.at(-1) ?? oldest;
    try {
      if (entry.publishes && !entry.deletes && entry.files.length > 0) await uploadFiles(entry);
      if (stopped) return 'pause';
      entries = entriesOf(postId);
      entry = entries.at(-1) ?? oldest;
      await send(entry);
    } catch (error) {
      return afterError(error as Partial<ApiError>, entry, entries);
    }
    await transport.showSent();
    await finish(entries, failuresOf(postId));
    if (!unsent().has(postId)) await dropFiles(entry);
    return 'done';
  }

  const dropFiles = ({ files }: Entry) => Promise.allSettled(files.map(transport.dropFile));

  async function append(entry: Omit<Entry, 'format' | 'id'>) {
    const earlier = failuresOf(entry.post.id);
    await lane.append({ ...entry, format: 1, id: device.newId() }).catch(() => {
      throw syncFaults.storageFull();
    });
    for (const { id } of earlier) await failures.release(id);
  }

  /** Each entry is the post's whole unsent state, so it carries on what the one before it had not yet done. */
  const amend = (post: QueuedPost, step: Partial<Entry>) => {
    const blank = { at: device.now().toISOString(), files: [], publishes: false, change: null, deletes: false };
    return append({ ...(unsent().get(post.id)?.entry ?? blank), post, ...step });
  };

  async function remove(post: QueuedPost) {
    await amend(post, { deletes: true });
    if (upload?.postId === post.id) upload.abort.abort();
  }

  const load = () => Promise.allSettled([failures.load(), lane.load()]).then(lane.wake);
  void load();

  return {
    unsent,
    remove,
    /** Resolves once the post is on disk. Its files must have been kept. */
    publish: (post: QueuedPost, files: LocalFile[]) => amend(post, { files, publishes: true }),
    /** Only what the person changed is sent, so that an old copy never undoes a colleague's change to the rest. */
    edit(post: QueuedPost, change: NonNullable<Entry['change']>) {
      const earlier = unsent().get(post.id)?.entry;
      const { body, url, wholeClass, childIds } = post;
      const seen = [...(earlier?.seen ?? []), { body, url, wholeClass, childIds: [...childIds].sort() }];
      return amend({ ...post, ...change }, { change: { ...earlier?.change, ...change }, seen });
    },

    /** After a clash, this overwrites the colleague's change. */
    async retry(postId: string) {
      const failed = unsent().get(postId);
      if (failed?.fault) await append(failed.fault.theirs ? { ...failed.entry, seen: [] } : failed.entry);
    },

    /** Gives up a failed entry. A new post is deleted too, as the server may have it and only the replies were lost. */
    async discard(postId: string) {
      const failed = unsent().get(postId);
      if (!failed?.fault) return;
      if (failed.entry.publishes && !failed.entry.deletes) return remove(failed.entry.post);
      for (const { id } of failuresOf(postId)) await failures.release(id);
      await dropFiles(failed.entry);
    },

    wake: lane.sendNow,
    resumed: lane.wake,
    /** A post that has failed for another cause keeps its wait. */
    reconnected: () => void (awaitsNetwork && lane.wake()),
    /** Call it with each key that another tab writes or removes. */
    storageChanged: (key: string) => void ((key.startsWith(lane.prefix) || key.startsWith(failures.prefix)) && load()),

    stop() {
      stopped = true;
      lane.stop();
      failures.stop();
      upload?.abort.abort();
    },
  };
}
