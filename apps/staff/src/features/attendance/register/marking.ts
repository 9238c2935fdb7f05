import { valueOf } from '@rollbook/core/attendance/edits';
import type { MarkValue, Reason, Visit } from '@rollbook/core/attendance/schema';
import { submitEdit, type EditDraft } from '../sync/hooks';
import { isUnfinished, setDraft, useDrafts, type Draft } from './drafts';
import { feelRefusal, feelTap } from './haptics';
import type { Row } from './sheet';
import type { RegisterStore } from './store';

/** Absent was tapped, or a note has no mark to go with, and neither a mark nor a request gives a reason. */
export const needsReason = ({ standing }: Row, draft: Draft | undefined) =>
  Boolean(standing ? standing.status === 'present' && draft?.absent : draft && isUnfinished(draft));

/** Whom "Mark the rest present" fills: those expected who have no mark, no live request and no unfinished Absent. */
export const restOf = (rows: Record<string, Row>, drafts: Record<string, Draft>) =>
  Object.values(rows).filter(
    (row) => row.expected && !row.standing && !row.absentForTheDay && !needsReason(row, drafts[row.key]),
  );

/** Every edit carries the day that was on screen at the tap. */
function dayOnScreen(store: RegisterStore) {
  const { date, slotId } = store.sheet();
  return { classId: store.classId, date, slotId };
}

/** Gives the edit's id, or undefined if the device could not store it. Sync then lists it as "Not saved". */
function submit(edit: EditDraft): Promise<string | void> {
  feelTap();
  return submitEdit(edit).catch(feelRefusal);
}

/** What can be done to one row. Make it at the tap: it reads the row as it is then. */
export function actOn(store: RegisterStore, childId: string) {
  const row = store.sheet().rows[childId];
  if (!row) return undefined;
  const { key, mark, request, standing } = row;
  const day = dayOnScreen(store);
  const draft = useDrafts.getState().drafts[key];
  const typed = draft?.note?.trim();
  const noteFor = (status: MarkValue['status']) => (typed ?? (mark?.status === status ? mark.note : null)) || null;
  const settled = draft && { ...day, note: draft.note, showsReasons: draft.showsReasons };
  const unfinished = needsReason(row, draft);
  const hasNewNote = draft?.noteUnsent && (typed || null) !== (mark?.note ?? null);

  /** Stores a value and leaves the row as `after`. If storing fails, what was typed comes back. */
  function write(value: MarkValue, after: Draft | undefined, noteOnly?: true) {
    setDraft(key, after);
    const hesitated = value.status === 'absent' && draft?.absent && draft.base !== undefined;
    const base = (hesitated ? draft.base : mark?.stamp) ?? null;
    const marks = [{ childId, ...value, base, noteOnly, seenRequestId: request?.id ?? null }];
    const tapped = { key, value };
    const losesNote = mark?.status === 'absent' && mark.note && value.status !== 'absent';
    store.setState({ tapped, replaced: losesNote ? { childId, key, value: valueOf(mark) } : null });
    void submit({ kind: 'mark', ...day, marks }).then((editId) => {
      if (store.getState().tapped === tapped) store.setState({ tapped: null });
      if (!editId) setDraft(key, draft);
    });
  }

  const keepStanding = (after: Draft | undefined) =>
    standing &&
    write(
      { status: standing.status, reason: mark?.reason ?? standing.reason, note: noteFor(standing.status) },
      after,
      true,
    );

  function open(next: Draft) {
    setDraft(key, next);
    store.reveal(childId);
  }

  function save() {
    if (unfinished) {
      feelRefusal();
      open({ ...day, ...draft, refused: true });
    } else if (standing && hasNewNote) keepStanding(undefined);
    else setDraft(key, undefined);
  }

  /** Closing keeps what was typed, and never hides an unfinished Absent. */
  const close = () => (unfinished || draft?.noteUnsent ? save() : setDraft(key, undefined));

  return {
    save,
    close,
    toggle: () => (draft ? close() : open(day)),
    present: () => write({ status: 'present', reason: null, note: noteFor('present') }, undefined),
    restore: (value: MarkValue) => write(value, undefined),
    absent() {
      feelTap();
      open({ ...day, ...draft, absent: standing?.status !== 'absent', base: mark?.stamp ?? null, showsReasons: true });
    },
    choose: (reason: Reason) => write({ status: 'absent', reason, note: noteFor('absent') }, settled),
    type: (note: string) => setDraft(key, { ...day, ...draft, note, noteUnsent: true }),
    leaveNote: () => draft?.noteUnsent && !unfinished && (hasNewNote ? keepStanding(settled) : setDraft(key, settled)),
    clear: () => write({ status: null, reason: null, note: null }, undefined),
    cancel: () => setDraft(key, undefined),
    setWentHome: (wentHome: boolean) => void submit({ kind: 'wentHome', ...day, childId, wentHome }),
    correctVisit: (index: number, change: Partial<Visit>) =>
      void submit({ kind: 'visit', ...day, childId, index, ...change }),
    /** Returns the child to the own class, whichever of the two classes asks. */
    endHandOver: () => void submit({ kind: 'handOver', ...day, childIds: [childId], toClassId: null }),
  };
}

export async function markRestPresent(store: RegisterStore) {
  const { rows } = store.sheet();
  const { drafts } = useDrafts.getState();
  const childIds = restOf(rows, drafts).map((row) => row.child.id);
  if (childIds.length === 0) return;
  for (const row of Object.values(rows)) {
    if (drafts[row.key] && !needsReason(row, drafts[row.key])) actOn(store, row.child.id)?.close();
  }
  const day = dayOnScreen(store);
  const id = await submit({ kind: 'fill', ...day, childIds });
  if (id) store.setState({ fill: { id, ...day } });
}

export async function undoFill(store: RegisterStore) {
  const fillId = store.getState().fill?.id;
  if (fillId && (await submit({ kind: 'undoFill', ...dayOnScreen(store), fillId }))) {
    store.setState({ fill: null });
  }
}

export const handOver = (store: RegisterStore, childIds: string[], toClassId: string) =>
  submit({ kind: 'handOver', ...dayOnScreen(store), childIds, toClassId });
