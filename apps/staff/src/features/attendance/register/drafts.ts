import { id, localDate } from '@rollbook/core/shared/fields';
import * as z from 'zod';
import { create } from 'zustand';
import { readStored, removeStored, writeStored } from '@/src/services/storage';

/** An open row, with whatever in it is not a mark yet. */
const draftSchema = z.object({
  classId: id,
  date: localDate,
  slotId: id.nullable(),
  /** Absent was tapped and no reason has been chosen. */
  absent: z.boolean().optional(),
  /** The mark's stamp when Absent was tapped, so that a colleague's mark made since then is not overwritten unseen. */
  base: z.number().nullable().optional(),
  /** The reasons stay up while the chosen one is on its way to the disk. */
  showsReasons: z.boolean().optional(),
  note: z.string().optional(),
  /** The note differs from the stored one. */
  noteUnsent: z.boolean().optional(),
  /** Save was pressed with no reason. */
  refused: z.boolean().optional(),
});
export type Draft = z.output<typeof draftSchema>;

export const isUnfinished = (draft: Draft) => Boolean(draft.absent || draft.noteUnsent);

const storageKey = (userId: string) => `drafts/${userId}`;

/** Keyed by `pendingKey`. Like queued edits, unfinished drafts outlive a restart and are shown only to their user. */
export const useDrafts = create<{ userId?: string; drafts: Record<string, Draft> }>(() => ({ drafts: {} }));

export async function restoreDrafts(userId: string) {
  if (useDrafts.getState().userId === userId) return;
  useDrafts.setState({ userId, drafts: {} });
  const stored = await readStored(storageKey(userId), z.record(z.string(), draftSchema));
  useDrafts.setState((now) => (stored && now.userId === userId ? { drafts: { ...stored, ...now.drafts } } : now));
}

/** Undefined closes the row. */
export function setDraft(key: string, draft: Draft | undefined) {
  const { userId, drafts: before } = useDrafts.getState();
  const { [key]: old, ...others } = before;
  if (!userId || old === draft) return;
  const drafts = draft ? { ...others, [key]: draft } : others;
  useDrafts.setState({ drafts });
  const kept = Object.entries(drafts).filter(([, each]) => isUnfinished(each));
  // With storage full a draft still lives in memory.
  (kept.length > 0
    ? writeStored(storageKey(userId), Object.fromEntries(kept))
    : removeStored(storageKey(userId))
  ).catch(() => undefined);
}
