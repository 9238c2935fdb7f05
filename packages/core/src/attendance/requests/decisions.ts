import type { Conflict, Decision, Refusal } from '../edit-schema';
import { isLive } from '../records';
import type { AbsenceRequest } from '../schema';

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
