import pLimit from 'p-limit';
import { keep, keysUnder, parseStored, type Device } from '@/src/services/queue/device';
import { outcomeSchema, type Entry, type KnownConflict, type Outcome } from './stored';

export interface ConflictNotice {
  id: string;
  entry: Entry;
  conflict: KnownConflict;
}

export interface NotSaved {
  id: string;
  /** Null for a stored edit that this release cannot read. */
  entry: Entry | null;
  childId: string | null;
  /** A fault code. */
  code: string;
}

const noticeId = ({ entry }: Outcome, { childId }: { childId: string | null }) => `${entry.id}/${childId ?? ''}`;

interface Options {
  device: Device;
  userId: string;
  /** An outcome that found no room at first is now on disk, or dismissed. */
  onSettled: (editId: string) => Promise<void>;
  onChange: () => void;
}

/** Conflicts and "Not saved" rows, one key an edit, kept until each is dismissed. */
export function createNotices({ device, userId, onSettled, onChange }: Options) {
  const { disk } = device;
  const prefix = `notices/${userId}/`;
  const turn = pLimit(1);
  const unwritten = new Map<string, Outcome>();
  let stored = new Map<string, Outcome>();
  let contents = { conflicts: [] as ConflictNotice[], notSaved: [] as NotSaved[] };

  function publish() {
    const outcomes = [...new Map([...stored, ...unwritten]).values()].sort((a, b) =>
      a.entry.at < b.entry.at ? 1 : -1,
    );
    contents = {
      conflicts: outcomes.flatMap((each) =>
        each.conflicts.map((conflict) => ({ id: noticeId(each, conflict), entry: each.entry, conflict })),
      ),
      notSaved: outcomes.flatMap((each) =>
        each.refused.map((refusal) => ({ id: noticeId(each, refusal), entry: each.entry, ...refusal })),
      ),
    };
    onChange();
  }

  async function write(outcome: Outcome) {
    const editId = outcome.entry.id;
    try {
      await keep(device, prefix + editId, JSON.stringify(outcome));
    } catch {
      unwritten.set(editId, outcome);
      return false;
    }
    stored.set(editId, outcome);
    unwritten.delete(editId);
    return true;
  }

  async function load() {
    const found = new Map<string, Outcome>();
    for (const key of await keysUnder(disk, prefix)) {
      const outcome = parseStored((await disk.get(key)) ?? '', outcomeSchema);
      if (outcome) found.set(outcome.entry.id, outcome);
    }
    if (found.size === 0 && stored.size === 0) return;
    stored = found;
    publish();
  }

  /** Resolves with whether the outcome is on disk. It is shown either way. */
  const add = (outcome: Outcome) => turn(() => write(outcome).finally(publish));

  async function remove(ids: ReadonlySet<string>) {
    const settled: string[] = [];
    for (const [editId, outcome] of new Map([...stored, ...unwritten])) {
      const stays = (row: { childId: string | null }) => !ids.has(noticeId(outcome, row));
      if (outcome.conflicts.every(stays) && outcome.refused.every(stays)) continue;
      const rest = { ...outcome, conflicts: outcome.conflicts.filter(stays), refused: outcome.refused.filter(stays) };
      if (rest.conflicts.length + rest.refused.length > 0) {
        if (await write(rest)) settled.push(editId);
        continue;
      }
      await disk.remove(prefix + editId);
      stored.delete(editId);
      unwritten.delete(editId);
      settled.push(editId);
    }
    publish();
    return settled;
  }

  return {
    prefix,
    add,
    contents: () => contents,
    isStored: (editId: string) => stored.has(editId),
    load: () => turn(load),

    async dismiss(ids: string[]) {
      for (const editId of await turn(() => remove(new Set(ids)))) await onSettled(editId);
    },

    /** Stores what found no room before. */
    async flush() {
      for (const editId of [...unwritten.keys()]) {
        const written = await turn(async () => {
          const outcome = unwritten.get(editId);
          return outcome !== undefined && write(outcome);
        });
        if (written) await onSettled(editId);
      }
    },
  };
}
