import { addDays, type LocalDate } from '../shared/dates';
import { childFaults, type Enrolment } from './schema';

// A child's enrolments are kept in order of time and never overlap.

/**
 * Earlier days stand, and whatever held from `from` on gives way to the class, or to nothing for a child who leaves.
 * A move never brings the child's very first day forward.
 */
export function withMove(enrolments: readonly Enrolment[], classId: string | null, from: LocalDate): Enrolment[] {
  const eve = addDays(from, -1);
  const earlier = enrolments
    .filter((each) => each.from < from)
    .map((each) => ({ ...each, to: each.to !== null && each.to < eve ? each.to : eve }));
  if (classId === null) return earlier;
  const last = earlier.at(-1);
  if (last?.classId === classId && last.to === eve) return [...earlier.slice(0, -1), { ...last, to: null }];
  if (!last) return [{ classId, from: enrolments[0]?.from ?? from, to: null }];
  return [...earlier, { classId, from, to: null }];
}

/** Corrects the first day. A child who never started begins in `classId`. */
export function withStart(enrolments: readonly Enrolment[], classId: string, from: LocalDate): Enrolment[] {
  const [first = { classId, to: null }, ...later] = enrolments;
  if (first.to !== null && from > first.to) throw childFaults.startsAfterEnd({ field: 'startsOn' });
  return [{ ...first, from }, ...later];
}
