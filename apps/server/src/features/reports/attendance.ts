import { setImmediate as letOthersRun } from 'node:timers/promises';
import { countedAs, rateOf, standingOf, type Counts } from '@rollbook/core/attendance/records';
import { MAX_REPORT_DAYS, type AttendanceReport } from '@rollbook/core/reports/api';
import { chunks, groupBy } from '@rollbook/core/shared/collections';
import { dateIn, daysBetween, monthOf, type DateRange } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';
import { countGroups, type Group } from './counts';

/** A statement over this many marks holds SQLite's one thread for a few milliseconds. */
const MARKS_PER_STATEMENT = 30_000;
const SCHOOL_DAYS_A_WEEK = 5;

interface Sums {
  days: Counts;
  lessons: Counts;
}

const noSums = (): Sums => ({
  days: { present: 0, absent: 0, excluded: 0 },
  lessons: { present: 0, absent: 0, excluded: 0 },
});

const figuresOf = ({ days, lessons }: Sums) => ({
  ...days,
  rate: rateOf(days),
  lessons: { ...lessons, rate: rateOf(lessons) },
});

function addGroup(sums: Sums, group: Group) {
  const counts = group.inLesson ? sums.lessons : sums.days;
  const { approval, askedReason } = group;
  const request = approval && askedReason ? { approval, reason: askedReason, note: null } : undefined;
  for (const status of ['present', 'absent', null] as const) {
    const count = group[status ?? 'unmarked'];
    const mark = { status, reason: group.markReason, note: null };
    const standing = standingOf(mark, request);
    if (standing) counts[countedAs(standing)] += count;
    const countedAlready = request && standingOf(mark, undefined);
    if (countedAlready) counts[countedAs(countedAlready)] -= count;
  }
}

const allClasses = prepared((db) =>
  db
    .from('classes')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['classes.id', 'classes.name', 'locationId', 'archived', 'timeZone'])
    .orderBy('classes.name'),
);

const sizes = prepared((db) =>
  db.unscoped.selectNoFrom((eb) => [
    db.from('children').select(eb.fn.countAll<number>().as('count')).as('children'),
    db
      .from('classes')
      .innerJoin('slots', 'slots.classId', 'classes.id')
      .select(eb.fn.countAll<number>().as('count'))
      .as('slots'),
  ]),
);

let lastTurn: Promise<void> = Promise.resolve();

/** One statement per turn of the event loop, however many reports are running. */
const takeTurn = () => (lastTurn = lastTurn.then(() => letOthersRun()));

export async function attendanceReport(
  db: Scope,
  query: Partial<DateRange> & { locationId?: string },
  now: Date,
): Promise<AttendanceReport> {
  const all = await allClasses(db, {});
  const classes = all.filter(({ locationId }) => !query.locationId || locationId === query.locationId);
  const [size] = await sizes(db, {});
  const lessonsADay = (size?.slots ?? 0) / (SCHOOL_DAYS_A_WEEK * all.length);
  const marksPerClassAndDay = (Math.max(1, size?.children ?? 0) / all.length) * (1 + lessonsADay);

  const total = noSums();
  const byClass = new Map(classes.map(({ id }) => [id, noSums()]));
  for (const [to, ending] of groupBy(classes, ({ timeZone }) => query.to ?? dateIn(timeZone, now))) {
    const from = query.from ?? monthOf(to).from;
    if (daysBetween(from, to) >= MAX_REPORT_DAYS) throw faults.rangeTooLong({ field: 'from' });
    const classIds = new Set(ending.map(({ id }) => id));
    const classesAtOnce = Math.ceil(
      MARKS_PER_STATEMENT / (marksPerClassAndDay * Math.max(1, daysBetween(from, to) + 1)),
    );
    for (const homeIds of chunks(
      all.map(({ id }) => id),
      classesAtOnce,
    )) {
      await takeTurn();
      const counted = homeIds.filter((id) => classIds.has(id));
      for (const group of await countGroups(db, counted, homeIds, { from, to }, lessonsADay > 0)) {
        const sums = group.classId && classIds.has(group.classId) && byClass.get(group.classId);
        if (sums) for (const each of [sums, total]) addGroup(each, group);
      }
    }
  }

  const items = classes.map(({ id, name, locationId, archived }) => ({
    classId: id,
    className: name,
    locationId,
    archived: archived === 1,
    ...figuresOf(byClass.get(id) ?? noSums()),
  }));
  return { items, total: figuresOf(total) };
}
