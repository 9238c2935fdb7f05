import { valueOf } from '@rollbook/core/attendance/edits';
import type { MarkValue, Reason } from '@rollbook/core/attendance/schema';
import { submitEdit, type EditDraft } from '@/src/features/sync/hooks';
import { isUnfinished, setDraft, useDrafts, type Draft } from './drafts';
import { feelRefusal, feelTap } from './haptics';
import type { RegisterStore, Row } from './store';

/** Absent was tapped, and neither a mark nor a request gives a reason. */
export const needsReason = (row: Row, draft: Draft | undefined) =>
  Boolean(draft?.absent) && row.standing?.status !== 'absent';

/** Whom "Mark the rest present" fills: no mark, no live request and no unfinished Absent. */
export const restOf = (rows: Record<string, Row>, drafts: Record<string, Draft>) =>
  Object.values(rows).filter((row) => !row.standing && !drafts[row.key]?.absent);

/** Every edit carries the day that was on screen at the tap. */
function dayOnScreen(store: RegisterStore) {
  const { date, slotId } = store.getState();
  return { classId: store.classId, date, slotId };
}

/** Gives the edit's id, or undefined if the device could not store it. Sync then lists it as "Not saved". */
function submit(edit: EditDraft): Promise<string | void> {
  feelTap();
  return submitEdit(edit).catch(feelRefusal);
}

/** What can be done to one row. Make it at the tap: it reads the row as it is then. */
export function actOn(store: RegisterStore, childId: string) {
  const row = store.getState().rows[childId];
  if (!row) return undefined;
  const { key, mark, request, standing } = row;
  const day = dayOnScreen(store);
  const draft = useDrafts.getState().drafts[key];
  const typed = draft?.note?.trim();
  const noteFor = (status: MarkValue['status']) => (typed ?? (mark?.status === status ? mark.note : null)) || null;
  const settled = draft && { ...day, note: draft.note };

  /** Stores a value and leaves the row as `after`. If storing fails, what was typed comes back. */
  function write(value: MarkValue, after: Draft | undefined) {
    setDraft(key, after);
    const held = valueOf(mark ?? { status: null, reason: null, note: null });
    const same = held.status === value.status && held.reason === value.reason && held.note === value.note;
    if (same && !mark?.fillId) return;
    const marks = [{ childId, ...value, base: mark?.stamp ?? null, seenRequestId: request?.id ?? null }];
    void submit({ kind: 'mark', ...day, marks }).then((editId) => editId || setDraft(key, draft));
  }

  const keepStanding = (after: Draft | undefined) =>
    standing &&
    write({ status: standing.status, reason: mark?.reason ?? standing.reason, note: noteFor(standing.status) }, after);

  function save() {
    if (!needsReason(row as Row, draft)) return standing ? keepStanding(undefined) : setDraft(key, undefined);
    feelRefusal();
    setDraft(key, { ...day, ...draft, refused: true });
  }

  /** Closing keeps what was typed, and never hides an unfinished Absent. */
  const close = () => (draft && isUnfinished(draft) ? save() : setDraft(key, undefined));

  return {
    save,
    close,
    toggle: () => (draft ? close() : setDraft(key, day)),
    present: () => write({ status: 'present', reason: null, note: noteFor('present') }, undefined),
    absent() {
      feelTap();
      setDraft(key, { ...day, ...draft, absent: standing?.status !== 'absent' });
    },
    choose: (reason: Reason) => write({ status: 'absent', reason, note: noteFor('absent') }, settled),
    type: (note: string) => setDraft(key, { ...day, ...draft, note, noteUnsent: true }),
    leaveNote: () => draft?.noteUnsent && !needsReason(row, draft) && keepStanding(settled),
    clear: () => write({ status: null, reason: null, note: null }, undefined),
    cancel: () => setDraft(key, undefined),
    setWentHome(wentHome: boolean) {
      close();
      void submit({ kind: 'wentHome', ...day, childId, wentHome });
    },
  };
}

export async function markRestPresent(store: RegisterStore) {
  const { rows } = store.getState();
  const { drafts } = useDrafts.getState();
  const childIds = restOf(rows, drafts).map((row) => row.child.id);
  if (childIds.length === 0) return;
  for (const row of Object.values(rows)) {
    if (drafts[row.key] && !needsReason(row, drafts[row.key])) actOn(store, row.child.id)?.close();
  }
  const fillId = await submit({ kind: 'fill', ...dayOnScreen(store), childIds });
  if (fillId) store.setState({ fillId });
}

export async function undoFill(store: RegisterStore) {
  const { fillId } = store.getState();
  if (fillId && (await submit({ kind: 'undoFill', ...dayOnScreen(store), fillId }))) {
    store.setState({ fillId: null });
  }
}
