import type { ChildDay } from '@rollbook/core/attendance/history/api';
import { countsOf, isOpen } from '@rollbook/core/attendance/records';
import { isBooked } from '@rollbook/core/children/bookings';
import { unique } from '@rollbook/core/shared/collections';
import { addDays, dateIn, eachDay, isWithin, utcDateOf, type DateRange } from '@rollbook/core/shared/dates';
import { visibleClasses } from '#features/classes/access';
import { loadChildEnrolments } from '#features/enrolments/queries';
import { weekdaysOf } from '#features/institution/queries';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { loadChildRows, withRequestNotes } from '../records/queries';
import { loadBookings } from '../register/bookings';

const YEAR_DAYS = 365;

/** Those of the classes that the caller may see, each with its location's today and its opening days in a period. */
async function loadClassDays(db: Scope, caller: Staff, classIds: string[], period: DateRange, now: Date) {
  if (classIds.length === 0) return new Map<string, never>();
  const classes = await visibleClasses(db, caller)
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['classes.id', 'locationId', 'timeZone', 'openWeekdays', 'earlierWeekdays'])
    .where('classes.id', 'in', classIds)
    .execute();
  const closures = await db
    .from('closures')
    .select(['locationId', 'from', 'to'])
    .where('locationId', 'in', db.from('classes').select('classes.locationId').where('classes.id', 'in', classIds))
    .where('from', '<=', period.to)
    .where('to', '>=', period.from)
    .execute();
  return new Map(
    classes.map((row) => [
      row.id,
      {
        ...weekdaysOf(row),
        closures: closures.filter((closure) => closure.locationId === row.locationId),
        today: dateIn(row.timeZone, now),
      },
    ]),
  );
}

const loadDayRecords = async (db: Scope, childId: string, period: DateRange) =>
  withRequestNotes(
    db,
    (await loadChildRows(db, [childId], period)).filter((row) => !row.inLesson),
  );

/** A day belongs to the class that holds its record, or else to the one that the child was enrolled in. */
export async function loadChildDays(db: Scope, caller: Staff, childId: string, period: DateRange, now: Date) {
  // A location's today is within a day of UTC's.
  const around = { from: addDays(utcDateOf(now), -YEAR_DAYS), to: addDays(utcDateOf(now), 1) };
  const recent = await loadDayRecords(db, childId, around);
  const records = await loadDayRecords(db, childId, period);
  const enrolments = await loadChildEnrolments(db, [childId], period);
  const classIds = unique([...recent, ...records, ...enrolments].map((each) => each.classId));
  const groups = await loadClassDays(db, caller, classIds, period, now);
  const bookings = (await loadBookings(db, [childId])).get(childId) ?? [];
  const byDate = new Map(records.map((record) => [record.date, record]));

  const days = eachDay(period).flatMap((date): ChildDay[] => {
    const record = byDate.get(date) ?? null;
    const classId = record?.classId ?? enrolments.find((each) => isWithin(date, each))?.classId;
    const group = classId && groups.get(classId);
    return group
      ? [
          {
            date,
            classId,
            closed: !isOpen(group, date),
            booked: isBooked(bookings, date),
            future: date > group.today,
            record,
          },
        ]
      : [];
  });
  const years = new Map([...groups].map(([id, { today }]) => [id, { from: addDays(today, 1 - YEAR_DAYS), to: today }]));
  const lastYear = countsOf(
    recent.filter(({ classId, date }) => {
      const year = years.get(classId);
      return year && isWithin(date, year);
    }),
  );
  return { days, lastYear };
}
