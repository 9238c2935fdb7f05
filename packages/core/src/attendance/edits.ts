import type { Conflict, DayEdit, Refusal } from './edit-schema';
import type { AbsenceRequest, Mark, MarkValue } from './schema';
import {
  arrival,
  corrected,
  departed,
  isSeenAfter,
  lastSeen,
  NO_PRESENCE,
  presenceOf,
  seenInside,
  timeOn,
  type Moment,
  type Presence,
} from './visits';

/** One class, date and slot, as an edit finds it. The collections are keyed by child id. */
export interface Day {
  enrolled: ReadonlySet<string>;
  /** The class that holds a child's record of the whole day, if there is one. */
  heldBy: (childId: string) => string | undefined;
  /** The enrolled children who are not booked that day. */
  unbooked: ReadonlySet<string>;
  marks: ReadonlyMap<string, Mark>;
  /** The marks of the whole day, which are `marks` itself unless the edit is for a slot. */
  dayMarks: ReadonlyMap<string, Mark>;
  liveRequests: ReadonlyMap<string, Pick<AbsenceRequest, 'id' | 'reason' | 'note'>>;
}

export interface Author extends Moment {
  userId: string;
  /** The stamp for a changed mark. The server's rises; a device replaying its queue keeps the one that it saw. */
  nextStamp: (previous: number | undefined) => number;
}

export interface DayOutcome {
  /** `confirmed` writes change no value: they put a filled mark out of its Undo's reach, or note a sighting. */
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
  return 'childIds' in edit ? edit.childIds : [edit.childId];
}

/** What an edit does to a day. The server stores the outcome; a device shows it until the server has answered. */
export function applyDayEdit(day: Day, edit: DayEdit, author: Author): DayOutcome {
  const outcome: DayOutcome = { writes: [], conflicts: [], refused: [] };
  const tappedAt = edit.slotId ? null : timeOn(edit.date, edit.at, author);
  const refuse = (childId: string, code: string) => void outcome.refused.push({ childId, code });

  const isOwn = (childId: string) =>
    day.enrolled.has(childId) ||
    day.heldBy(childId) === edit.classId ||
    Boolean(edit.slotId && day.marks.get(childId)?.status);

  function write(childId: string, value: MarkValue, fillId: string | null = null) {
    const before = day.marks.get(childId);
    const presence =
      value.status !== 'present' ? NO_PRESENCE : before?.status === 'present' ? presenceOf(before) : arrival(tappedAt);
    const after: Mark = {
      childId,
      ...valueOf(value),
      ...presence,
      classId: edit.slotId ? edit.classId : (day.heldBy(childId) ?? edit.classId),
      date: edit.date,
      slotId: edit.slotId,
      stamp: author.nextStamp(before?.stamp),
      userId: author.userId,
      deviceId: edit.deviceId,
      fillId,
    };
    outcome.writes.push({ before, after, confirmed: false });
  }

  /** Coming and going is no dispute about attendance, so it keeps the mark's stamp. */
  function setPresence(held: Mark, presence: Presence) {
    const after = { ...held, ...presenceOf(presence), fillId: held.fillId === edit.id ? edit.id : null };
    const confirmed =
      after.wentHome === held.wentHome && after.visits === held.visits && after.handedTo === held.handedTo;
    if (!confirmed || after.fillId !== held.fillId || after.seenAt !== held.seenAt)
      outcome.writes.push({ before: held, after, confirmed });
  }

  /** A child who turns up again in the own class is no longer with the class that took over. */
  function sighted(held: Mark) {
    const presence = seenInside(held, tappedAt);
    const isBack = presence.visits.length > held.visits.length && isOwn(held.childId);
    setPresence(held, isBack ? { ...presence, handedTo: null, handedAt: null } : presence);
  }

  function mark(input: Extract<DayEdit, { kind: 'mark' }>['marks'][number]) {
    const { childId, base, seenRequestId } = input;
    const mine = valueOf(input);
    const held = day.marks.get(childId);
    const isSighting = held?.status === 'present' && mine.status === 'present' && !input.noteOnly && tappedAt !== null;
    if (sameValue(mine, held ?? CLEARED)) return held && (isSighting ? sighted(held) : setPresence(held, held));
    const ownChain = held?.userId === author.userId && held.deviceId === edit.deviceId;
    if (held && !ownChain && held.stamp > (base ?? -1)) {
      outcome.conflicts.push({ kind: 'lost', mine, ...heldBy(held) });
      return isSighting && sighted(held);
    }
    write(childId, mine);
    const written = outcome.writes.at(-1)?.after;
    if (isSighting && written) Object.assign(written, presenceOf(seenInside(written, tappedAt)));
    const request = day.liveRequests.get(childId);
    if (request && mine.status && seenRequestId !== undefined && seenRequestId !== request.id) {
      outcome.conflicts.push({ kind: 'metRequest', childId, mine, requestId: request.id, reason: request.reason });
    }
  }

  function fill(childId: string) {
    const held = day.marks.get(childId);
    const [forTheDay, request] = [day.dayMarks.get(childId), day.liveRequests.get(childId)];
    const skip = (theirs: MarkValue) =>
      outcome.conflicts.push({
        kind: 'skipped',
        childId,
        mine: PRESENT,
        theirs,
        stamp: held?.stamp ?? null,
        byName: null,
        at: null,
      });
    if (held?.status === 'present') return tappedAt ? sighted(held) : setPresence(held, held);
    if (held?.status) outcome.conflicts.push({ kind: 'skipped', mine: PRESENT, ...heldBy(held) });
    else if (forTheDay?.status === 'absent') skip(valueOf(forTheDay));
    else if (request) skip({ status: 'absent', reason: request.reason, note: request.note });
    else if (day.unbooked.has(childId) && !forTheDay?.status) skip(CLEARED);
    else write(childId, PRESENT, edit.id);
  }

  /** Ends or changes a stay, unless that would send home a child whom somebody has seen inside since the tap. */
  function endStay(held: Mark, presence: Presence) {
    if (!presence.wentHome || !isSeenAfter(held, tappedAt)) return setPresence(held, presence);
    outcome.conflicts.push({ kind: 'stillHere', childId: held.childId, at: lastSeen(held) });
  }

  function move(held: Mark, change: Extract<DayEdit, { kind: 'wentHome' | 'visit' | 'handOver' }>) {
    if (change.kind === 'wentHome') {
      return change.wentHome ? endStay(held, departed(held, tappedAt, change.collectedBy ?? null)) : sighted(held);
    }
    if (change.kind === 'visit') {
      const presence = corrected(held, change.index, change, edit.date, author);
      return typeof presence === 'string' ? refuse(held.childId, presence) : endStay(held, presence);
    }
    // Handing a child to a colleague is a sighting too.
    const presence = tappedAt && change.toClassId ? seenInside(held, tappedAt) : held;
    const handedAt = change.toClassId && (held.handedTo === change.toClassId ? held.handedAt : tappedAt);
    setPresence(held, { ...presence, handedTo: change.toClassId, handedAt });
  }

  if (edit.kind === 'undoFill') {
    for (const held of day.marks.values())
      if (held.fillId === edit.fillId && isOwn(held.childId)) write(held.childId, CLEARED);
    return outcome;
  }
  for (const [index, childId] of childrenNamedBy(edit).entries()) {
    const held = day.marks.get(childId);
    // A class that took a child over may record comings and goings and hand the child back, and nothing else.
    const isForGuests =
      edit.kind === 'wentHome' || edit.kind === 'visit' || (edit.kind === 'handOver' && edit.toClassId === null);
    if (!isOwn(childId) && !(isForGuests && held?.handedTo === edit.classId)) refuse(childId, 'notEnrolled');
    else if (edit.kind === 'mark') edit.marks.slice(index, index + 1).forEach(mark);
    else if (edit.kind === 'fill') fill(childId);
    else if (held?.status === 'present') move(held, edit);
    else refuse(childId, 'notPresent');
  }
  return outcome;
}
