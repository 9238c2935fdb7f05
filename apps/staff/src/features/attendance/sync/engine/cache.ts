import pLimit from 'p-limit';
import { keysUnder, parseStored, type Device } from '@/src/services/queue/device';
import { copySchema, type Copy } from './stored';

/** The copies on disk, one key a class. Tabs share them, so each change happens under a lock. */
export function createCache(device: Device, userId: string) {
  const { disk } = device;
  const everyones = `${device.cachePrefix}register/`;
  const prefix = `${everyones}${userId}/`;
  const turn = pLimit(1);
  const lastSeen = new Map<string, string>();

  return {
    prefix,
    exclusively: <Result>(work: () => Promise<Result>) => turn(() => device.lock(everyones, work)),

    /** The stored copy, unless this tab has seen it already. */
    async readIfNew(classId: string): Promise<Copy | undefined> {
      const text = await disk.get(prefix + classId).catch(() => null);
      if (text === null || text === lastSeen.get(classId)) return undefined;
      lastSeen.set(classId, text);
      return parseStored(text, copySchema);
    },

    /** What cannot be written is removed: the older copy would show a saved mark as missing. */
    async write(classId: string, text: string | undefined) {
      const remove = () => disk.remove(prefix + classId);
      if (text === undefined) return remove();
      lastSeen.set(classId, text);
      await disk.set(prefix + classId, text).catch(remove);
    },

    /** Removes this user's other classes, and with `others` whatever another user left behind. */
    async keepOnly(classIds: string[], others: boolean) {
      const wanted = new Set(classIds.map((classId) => prefix + classId));
      for (const key of await keysUnder(disk, others ? everyones : prefix)) {
        if (!wanted.has(key)) await disk.remove(key);
      }
    },
  };
}
