import { DAYS } from './school';

/** A broken promise. `kind` names the promise. */
export class Violation extends Error {
  constructor(
    readonly kind: string,
    detail: unknown,
  ) {
    super(`${kind}: ${JSON.stringify(detail)}`);
  }
}

export const cellOf = ({ childId, date }) => `${childId} ${date}`;
export const namedBy = (draft): string[] =>
  draft.marks?.map((mark) => mark.childId) ?? draft.childIds ?? (draft.childId ? [draft.childId] : []);
export const said = (mark) => (mark?.status ? `${mark.status} ${mark.reason ?? ''} ${mark.note ?? ''}` : 'not marked');

/**
 * What each edit must do, worked out from who saw what and who wrote last. It shares no code with the product's rules,
 * and never compares stamps: a stamp only names the write that a screen showed.
 */
export function createLedger(children) {
  const writes = new Map<string, { hand: string; editId: string; stamp: number; untouched: boolean }>();
  const judged = [];
  /** For each present child: the latest tap that saw the child inside, and the latest that saw the child leave. */
  const sightings = new Map<string, { inside: number; leaving: number }>();
  const isLastSeenInside = (cell: string) => sightings.get(cell)?.inside > sightings.get(cell)?.leaving;
  const placeToday = new Map<string, string>(children.map((child) => [child.id, child.classId]));
  const placeOn = (childId, date) =>
    date >= DAYS.today ? placeToday.get(childId) : children.find((child) => child.id === childId).classId;

  /** For one child: the value that must be stored afterwards, and what the teacher must be told. */
  function judgeChild(
    { draft, hand, time },
    childId: string,
    before,
  ): { value?: string; told?: string; home?: boolean } {
    const cell = cellOf({ childId, date: draft.date });
    const [held, last] = [before.marks.get(cell), writes.get(cell)];
    const inClass = placeOn(childId, draft.date) === draft.classId;
    if (draft.kind === 'undoFill')
      return inClass && last?.editId === draft.fillId && last.untouched ? { value: said(null) } : {};
    const isForGuest =
      held?.handedTo === draft.classId &&
      (draft.kind === 'wentHome' || (draft.kind === 'handOver' && !draft.toClassId));
    if (!inClass && !isForGuest) return { told: 'refused' };
    const request = before.requests.find(
      (each) => each.childId === childId && each.from === draft.date && each.approval !== 'rejected',
    );
    const touch = () => void (last && (last.untouched = false));

    const seen = sightings.get(cell);
    const sight = () => void (seen.inside = Math.max(seen.inside, time ?? -1));

    if ((draft.kind === 'wentHome' || draft.kind === 'handOver') && held?.status !== 'present')
      return { told: 'refused' };
    if (draft.kind === 'handOver') return (draft.toClassId && sight()) || (touch() ?? {});
    if (draft.kind === 'wentHome' && !draft.wentHome)
      return sight() ?? touch() ?? (time === undefined ? { home: false } : {});
    if (draft.kind === 'wentHome') {
      const isTooEarly = !held.wentHome && time < seen.inside;
      // A departure with no time counts as the latest, as it did before taps had times.
      seen.leaving = Math.max(seen.leaving, time ?? Infinity);
      return isTooEarly ? { told: 'stillHere', home: false } : (touch() ?? { home: true });
    }
    if (draft.kind === 'fill') {
      if (held?.status === 'present') return sight() ?? touch() ?? {};
      return held?.status || request ? { told: 'skipped' } : { value: said({ status: 'present' }) };
    }
    const mark = draft.marks.find((each) => each.childId === childId);
    const seesAgain = mark.status === 'present' && held?.status === 'present' && time !== undefined;
    if (seesAgain) void (sight(), touch());
    if (said(mark) === said(held)) return touch() ?? {};
    if (last && last.hand !== hand && last.stamp !== mark.base) return { told: 'lost' };
    const unseen = request && mark.status && ![request.id, undefined].includes(mark.seenRequestId);
    return { value: said(mark), told: unseen ? 'metRequest' : undefined };
  }

  function judgeDecision({ draft }, before, after) {
    const { approval, childId } = before.requests.find((each) => each.id === draft.requestId);
    const second = ![draft.approval, draft.seen, 'requested'].includes(approval);
    const stored = after.requests.find((each) => each.id === draft.requestId).approval;
    if (stored !== (second ? approval : draft.approval)) throw new Violation('wrong value', { draft, stored });
    return second ? [`decided ${childId}`] : [];
  }

  return {
    placeOn,
    isLastSeenInside,
    /** The values that edits after this one left in a cell. */
    valuesSince: (tap, cell: string) =>
      judged.slice(judged.indexOf(tap) + 1).flatMap(({ values }) => values.get(cell) ?? []),
    move: (childId: string, classId: string) => void placeToday.set(childId, classId),

    /** Checks an edit's first application. Returns what its author must be told. */
    judge(tap, before, after): string[] {
      const { draft, hand, id } = tap;
      if (draft.kind === 'decide') return judgeDecision(tap, before, after);
      const named = namedBy(draft);
      judged.push(Object.assign(tap, { values: new Map() }));
      const told = [];
      const changed = new Set<string>();
      for (const { id: childId } of children) {
        if (draft.kind !== 'undoFill' && !named.includes(childId)) continue;
        const cell = cellOf({ childId, date: draft.date });
        const verdict = judgeChild(tap, childId, before);
        const stored = after.marks.get(cell);
        if (verdict.told) told.push(`${verdict.told} ${childId}`);
        if (verdict.home !== undefined && verdict.home !== Boolean(stored.wentHome)) {
          throw new Violation('wrong value', { draft, stored });
        }
        if (!verdict.value) continue;
        if (said(stored) !== verdict.value) throw new Violation('wrong value', { draft, stored });
        writes.set(cell, { hand, editId: id, stamp: stored.stamp, untouched: true });
        changed.add(cell);
        if (stored.status !== 'present') sightings.delete(cell);
        else if (!sightings.has(cell)) sightings.set(cell, { inside: tap.time ?? -1, leaving: -1 });
        tap.values.set(cell, verdict.value);
      }
      for (const [cell, stored] of after.marks) {
        if (!changed.has(cell) && said(stored) !== said(before.marks.get(cell))) {
          throw new Violation('overwritten unseen', { draft, stored });
        }
      }
      for (const [cell, stored] of after.marks) {
        if (stored.wentHome && isLastSeenInside(cell)) throw new Violation('not on the roll call', { draft, stored });
      }
      return told;
    },
  };
}
