import type { Conflict, DayEdit, Decision, Refusal } from './edit-schema';
import { isLive } from './records';
import type { AbsenceRequest, Mark, MarkValue } from './schema';

/** One class, date and slot, as an edit finds it. The collections are keyed by child id. */
export interface Day {
  enrolled: ReadonlySet<string>;
  /** The class that holds a child's record of the whole day, if there is one. */
  heldBy: (childId: string) => string | undefined;
  marks: ReadonlyMap<string, Mark>;
  liveRequests: ReadonlyMap<string, Pick<AbsenceRequest, 'id' | 'reason' | 'note'>>;
}

export interface Author {
  userId: string;
  /** The stamp for a changed mark. The server's rises; a device replaying its queue keeps the one that it saw. */
  nextStamp: (previous: number | undefined) => number;
}

export interface DayOutcome {
  /** `confirmed` writes change no value: they only put a filled mark out of its Undo's reach. */
  writes: { before: Mark | undefined; after: Mark; confirmed: boolean }[];
  /** `byName` is null here; the server looks it up from the mark that stayed. */
  conflicts: Conflict[];
  refused: Refusal[];
}

export const CLEARED: MarkValue = { status: null, reason: null, note: null };
const PRESENT: MarkValue = { status: 'present', reason: null, note: null };

export const valueOf = ({ status, reason, note }: MarkValue): MarkValue =>
  status === null ? CLEARED : { status, reason: status === 'absent' ? reason : null, note };

export const sameValue = (a: MarkValue, b: MarkValue) =>
  a.status === b.status && a.reason === b.reason && a.note === b.note;

const heldBy = (mark: Mark) => ({
  childId: mark.childId,
  theirs: valueOf(mark),
  stamp: mark.stamp,
  byName: null,
  at: new Date(mark.stamp).toISOString(),
});

/** The children whom an edit names. An Undo names its fill instead. */
export function childrenNamedBy(edit: Exclude<DayEdit, { kind: 'undoFill' }>): string[] {
  if (edit.kind === 'mark') return edit.marks.map((mark) => mark.childId);
  return edit.kind === 'fill' ? edit.childIds : [edit.childId];
}

/** What an edit does to a day. The server stores the outcome; a device shows it until the server has answered. */
export function applyDayEdit(day: Day, edit: DayEdit, author: Author): DayOutcome {
  const outcome: DayOutcome = { writes: [], conflicts: [], refused: [] };

  function admits(childId: string): boolean {
    if (day.enrolled.has(childId) || day.heldBy(childId) === edit.classId) return true;
    if (edit.slotId && day.marks.get(childId)?.status) return true;
    outcome.refused.push({ childId, code: 'notEnrolled' });
    return false;
  }

  function write(childId: string, value: MarkValue, fillId: string | null = null) {
    const before = day.marks.get(childId);
    const after: Mark = {
      status: value.status,
      reason: value.reason,
      note: value.note,
      childId,
      classId: edit.slotId ? edit.classId : (day.heldBy(childId) ?? edit.classId),
      date: edit.date,
      slotId: edit.slotId,
      wentHome: value.status === 'present' && (before?.wentHome ?? false),
      stamp: author.nextStamp(before?.stamp),
      userId: author.userId,
      deviceId: edit.deviceId,
      fillId,
    };
    outcome.writes.push({ before, after, confirmed: false });
  }

  function confirm(held: Mark | undefined) {
    if (held?.fillId && held.fillId !== edit.id) {
      outcome.writes.push({ before: held, after: { ...held, fillId: null }, confirmed: true });
    }
  }

  function mark(input: Extract<DayEdit, { kind: 'mark' }>['marks'][number]) {
    const { childId, base, seenRequestId } = input;
    const mine = valueOf(input);
    const held = day.marks.get(childId);
    if (sameValue(mine, held ?? CLEARED)) return confirm(held);
    const ownChain = held?.userId === author.userId && held.deviceId === edit.deviceId;
    if (held && !ownChain && held.stamp > (base ?? -1)) {
      return void outcome.conflicts.push({ kind: 'lost', mine, ...heldBy(held) });
    }
    write(childId, mine);
    const request = day.liveRequests.get(childId);
    if (request && mine.status && seenRequestId !== undefined && seenRequestId !== request.id) {
      outcome.conflicts.push({ kind: 'metRequest', childId, mine, requestId: request.id, reason: request.reason });
    }
  }

  function fill(childId: string) {
    const held = day.marks.get(childId);
    const request = day.liveRequests.get(childId);
    if (held?.status === 'present') confirm(held);
    else if (held?.status) outcome.conflicts.push({ kind: 'skipped', mine: PRESENT, ...heldBy(held) });
    else if (request) {
      const theirs: MarkValue = { status: 'absent', reason: request.reason, note: request.note };
      const stamp = held?.stamp ?? null;
      outcome.conflicts.push({ kind: 'skipped', childId, mine: PRESENT, theirs, stamp, byName: null, at: null });
    } else write(childId, PRESENT, edit.id);
  }

  // Going home is no dispute about attendance, so it keeps the mark's stamp and the last one to arrive stands.
  function setWentHome(childId: string, wentHome: boolean) {
    const held = day.marks.get(childId);
    if (held?.status !== 'present') outcome.refused.push({ childId, code: 'notPresent' });
    else if (held.wentHome !== wentHome) {
      outcome.writes.push({ before: held, after: { ...held, wentHome, fillId: null }, confirmed: false });
    }
  }

  switch (edit.kind) {
    case 'mark':
      for (const input of edit.marks) if (admits(input.childId)) mark(input);
      break;
    case 'fill':
      for (const childId of edit.childIds) if (admits(childId)) fill(childId);
      break;
    case 'undoFill':
      for (const held of day.marks.values()) if (held.fillId === edit.fillId) write(held.childId, CLEARED);
      break;
    case 'wentHome':
      if (admits(edit.childId)) setWentHome(edit.childId, edit.wentHome);
  }
  return outcome;
}

export type DecisionOutcome =
  | { result: 'changed' | 'unchanged' }
  | { result: 'conflict'; conflict: Conflict }
  | { result: 'refused'; refusal: Refusal };

export const findOverlap = <Other extends Pick<AbsenceRequest, 'id' | 'childId' | 'approval' | 'days'>>(
  request: Pick<AbsenceRequest, 'id' | 'childId' | 'days'>,
  others: readonly Other[],
): Other | undefined =>
  others.find(
    (other) =>
      other.id !== request.id &&
      other.childId === request.childId &&
      isLive(other) &&
      other.days.some((day) => request.days.includes(day)),
  );

/** The first decision stands. Only someone who has seen it may change it. */
export function applyDecision(
  request: AbsenceRequest,
  others: readonly AbsenceRequest[],
  edit: Decision,
): DecisionOutcome {
  const { childId, approval } = request;
  if (approval === 'withdrawn') return { result: 'refused', refusal: { childId, code: 'requestWithdrawn' } };
  if (approval === edit.approval) return { result: 'unchanged' };
  if (approval !== edit.seen && approval !== 'requested') {
    const who = { byName: request.decidedByName, at: request.decidedAt };
    return {
      result: 'conflict',
      conflict: { kind: 'decided', childId, requestId: request.id, mine: edit.approval, theirs: approval, ...who },
    };
  }
  if (edit.approval === 'approved' && findOverlap(request, others)) {
    return { result: 'refused', refusal: { childId, code: 'requestOverlaps' } };
  }
  return { result: 'changed' };
}
