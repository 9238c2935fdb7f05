import { setImmediate as letOthersRun } from 'node:timers/promises';
import { rateOf, type Counts } from '@rollbook/core/attendance/records';
import { MAX_REPORT_DAYS, type AttendanceReport } from '@rollbook/core/reports/api';
import { chunks, groupBy } from '@rollbook/core/shared/collections';
import { dateIn, daysBetween, monthOf, type DateRange } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import pLimit from 'p-limit';
import { countRecords } from '#features/attendance/records/queries';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';

/** A statement over this many days of classes holds SQLite's one thread for a few milliseconds. */
const CLASS_DAYS_PER_STATEMENT = 1300;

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

const allClasses = prepared((db) =>
  db
    .from('classes')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['classes.id', 'classes.name', 'locationId', 'archived', 'timeZone'])
    .orderBy('classes.name'),
);

/** One statement per turn of the event loop, however many reports are running. */
const inTurn = pLimit(1);

export async function attendanceReport(
  db: Scope,
  query: Partial<DateRange> & { locationId?: string },
  now: Date,
): Promise<AttendanceReport> {
  const classes = (await allClasses(db, {})).filter(
    ({ locationId }) => !query.locationId || locationId === query.locationId,
  );
  const total = noSums();
  const byClass = new Map<string, Sums>();

  for (const [to, ending] of groupBy(classes, ({ timeZone }) => query.to ?? dateIn(timeZone, now))) {
    const from = query.from ?? monthOf(to).from;
    if (daysBetween(from, to) >= MAX_REPORT_DAYS) throw faults.rangeTooLong({ field: 'from' });
    const classesAtOnce = Math.ceil(CLASS_DAYS_PER_STATEMENT / Math.max(1, daysBetween(from, to) + 1));
    for (const some of chunks(
      ending.map(({ id }) => id),
      classesAtOnce,
    )) {
      await inTurn(letOthersRun);
      for (const { classId, ...sums } of await countRecords(db, some, { from, to })) {
        byClass.set(classId, sums);
        for (const kind of ['days', 'lessons'] as const)
          for (const counted of ['present', 'absent', 'excluded'] as const) total[kind][counted] += sums[kind][counted];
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
