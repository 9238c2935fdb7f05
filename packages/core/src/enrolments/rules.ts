import { childFaults, type Enrolment, type Move } from '../children/schema';
import { addDays, latest, type LocalDate } from '../shared/dates';

// A child's enrolments are kept in order of time and never overlap.

const endingBefore = (enrolments: readonly Enrolment[], from: LocalDate, eve = addDays(from, -1)) =>
  enrolments
    .filter((each) => each.from < from)
    .map((each) => ({ ...each, to: each.to !== null && each.to < eve ? each.to : eve }));

/** Joins neighbours in the same class that have no day between them. */
const joined = (enrolments: Enrolment[]) =>
  enrolments.reduce<Enrolment[]>((done, next) => {
    const last = done.at(-1);
    const continues = last?.classId === next.classId && last.to === addDays(next.from, -1);
    return continues ? [...done.slice(0, -1), { ...last, to: next.to }] : [...done, next];
  }, []);

/**
 * Earlier days stand. From `from` on, the child has left, or spends every enrolled day in the new class, so a planned
 * leaving stands. Bringing a child back enrols the child with no end, and so does moving one who has left already.
 */
export function withMove(
  enrolments: readonly Enrolment[],
  { classId, from, bringBack }: Omit<Move, 'childIds'>,
  today: LocalDate,
): Enrolment[] {
  const earlier = endingBefore(enrolments, from);
  if (classId === null) return earlier;
  const later = enrolments.filter(({ to }) => to === null || to >= from);
  const hasLeft = later.length === 0 && enrolments.every(({ to }) => to !== null && to < today);
  // Neither way brings the child's very first day forward.
  const comingBack = { from: earlier.length > 0 ? from : (enrolments[0]?.from ?? from), to: null };
  const periods = bringBack || hasLeft ? [comingBack] : later;
  return joined([...earlier, ...periods.map((each) => ({ classId, from: latest([each.from, from]), to: each.to }))]);
}

/** Corrects the first day. A child who never started begins in `classId`. */
export function withStart(enrolments: readonly Enrolment[], classId: string, from: LocalDate): Enrolment[] {
  const [first = { classId, to: null }, ...later] = enrolments;
  if (first.to !== null && from > first.to) throw childFaults.startsAfterEnd({ field: 'startsOn' });
  return [{ ...first, from }, ...later];
}
