import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ExportChild, ExportDay } from '@rollbook/core/attendance/export/days';
import { isOpen } from '@rollbook/core/attendance/records';
import { isBooked } from '@rollbook/core/children/bookings';
import { sortedByName } from '@rollbook/core/children/names';
import { dateIn, eachDay, isWithin, type DateRange, type LocalDate } from '@rollbook/core/shared/dates';
import type { Formats } from '@rollbook/core/shared/format';
import { isAmong } from '#platform/database/batches';
import type { Scope } from '#platform/database/scope';
import { loadChildRows } from '../records/queries';
import { visitsOf } from '../records/rows';
import { loadEnrolmentCalendars } from '../requests/extent';
import type { Subject } from './subject';

/** Each class's name, with its location's time zone and today. */
async function loadClasses(db: Scope, classIds: string[], now: Date) {
  const rows = await db
    .from('classes')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['classes.id', 'classes.name', 'timeZone'])
    .where(isAmong(db, 'classes.id', JSON.stringify(classIds)))
    .execute();
  return new Map<string | undefined, { name: string; timeZone: string; today: LocalDate }>(
    rows.map(({ id, ...group }) => [id, { ...group, today: dateIn(group.timeZone, now) }]),
  );
}

/** The subject's children by name, each with the days up to today. It reads one child at a time, so other requests go on. */
export async function* exportedChildren(
  db: Scope,
  { childIds, classIds }: Subject,
  period: DateRange,
  formats: Formats,
  now: Date,
): AsyncGenerator<ExportChild> {
  const classes = await loadClasses(db, classIds, now);
  const children = await db
    .from('children')
    .select(['id', 'firstName', 'lastName', 'birthDate'])
    .where(isAmong(db, 'id', JSON.stringify(childIds)))
    .where('hidden', '=', 0)
    .execute();
  const dates = eachDay(period);

  for (const child of sortedByName(children, formats)) {
    await letOthersRun();
    const enrolments = await loadEnrolmentCalendars(db, [child.id], period);
    const rows = (await loadChildRows(db, [child.id], period)).filter((row) => !row.inLesson && row.status);
    const records = new Map(rows.map((row) => [row.date, row]));
    const days = dates.flatMap((date): ExportDay[] => {
      const record = records.get(date);
      const enrolment = enrolments.find((each) => isWithin(date, each));
      const group = classes.get((record ?? enrolment)?.classId);
      if (!group || date > group.today) return [];
      const day = { date, className: group.name, timeZone: group.timeZone };
      if (record?.status) {
        const { status, reason, approval } = record;
        return [{ ...day, standing: { status, reason, approval }, visits: visitsOf(record) }];
      }
      const expected = enrolment && isOpen(enrolment, date) && isBooked(enrolment.bookings ?? [], date);
      return expected ? [{ ...day, standing: null, visits: [] }] : [];
    });
    if (days.length > 0) yield { ...child, days };
  }
}
