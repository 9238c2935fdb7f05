import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ActivityReport } from '@rollbook/core/reports/api';
import { monthsIn, weeksIn } from '@rollbook/core/reports/periods';
import { addDays, eachDay, type LocalDate } from '@rollbook/core/shared/dates';
import { sql } from 'kysely';
import { invitees } from '#features/events/queries';
import type { Scope } from '#platform/database/scope';
import type { Coverage } from './coverage';

const classesOf = (db: Scope, { locationIds }: Coverage) =>
  db.from('classes').select('classes.id').where('locationId', 'in', locationIds);

// In both queries the bounds on the instant change no answer. They let its index skip the rest of history.

const countPosts = (db: Scope, coverage: Coverage) =>
  db
    .from('posts')
    .select((eb) => ['date', eb.fn.countAll<number>().as('count')])
    .where('classId', 'in', classesOf(db, coverage))
    .where((eb) => eb.between('date', coverage.from, coverage.to))
    .where((eb) => eb.between('createdAt', addDays(coverage.from, -1), addDays(coverage.to, 2)))
    .groupBy('date')
    .execute();

function countAnswers(db: Scope, coverage: Coverage, now: Date) {
  const events = db
    .from('events')
    .select('events.id')
    .where((eb) => eb.between('firstDay', coverage.from, coverage.to))
    .where((eb) => eb.between('start', addDays(coverage.from, -1), addDays(coverage.to, 2)));
  const guests = invitees(db, now)
    .innerJoin('classes', 'classes.id', 'eventClasses.classId')
    .where('eventClasses.eventId', 'in', events)
    .where('classes.locationId', 'in', coverage.locationIds);
  return guests
    .leftJoin('rsvps', (join) =>
      join.onRef('rsvps.eventId', '=', 'eventClasses.eventId').onRef('rsvps.parentId', '=', 'childParents.parentId'),
    )
    .select(['answer', sql<number>`count(distinct "eventClasses"."eventId" || "childParents"."parentId")`.as('count')])
    .groupBy('answer')
    .execute();
}

export async function activityReport(
  db: Scope,
  { locationIds, ...period }: Coverage,
  now: Date,
): Promise<ActivityReport> {
  const postsOn = new Map<LocalDate, number>();
  const answers = { yes: 0, no: 0, noAnswer: 0 };
  for (const month of monthsIn(period)) {
    const coverage = { locationIds, ...month };
    for (const { date, count } of await countPosts(db, coverage)) postsOn.set(date, count);
    for (const { answer, count } of await countAnswers(db, coverage, now)) answers[answer ?? 'noAnswer'] += count;
    await letOthersRun();
  }
  const weeks = weeksIn(period).map((week) => ({
    ...week,
    posts: eachDay(week).reduce((sum, day) => sum + (postsOn.get(day) ?? 0), 0),
  }));
  const answered = answers.yes + answers.no;
  const invited = answered + answers.noAnswer;
  return { ...period, weeks, rsvps: { ...answers, rate: invited === 0 ? null : answered / invited } };
}
