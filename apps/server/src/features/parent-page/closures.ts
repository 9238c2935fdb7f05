import { places } from '@rollbook/core/contacts/places';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { addDays, dateIn, type DateRange, type LocalDate } from '@rollbook/core/shared/dates';
import { formatsFor } from '@rollbook/core/shared/format';
import { mailParents } from '#features/contacts/mail';
import { allEnrolments } from '#features/enrolments/queries';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import { flag } from '#platform/database/tables';

/** A closure that starts within this many days cannot wait for the daily mail. */
const SHORT_NOTICE_DAYS = 2;

type Closure = DateRange & { name: string };

/** The closures that last until a day or later, once for each contact and child who is enrolled during them. */
export const familyClosures = (db: Scope, today: LocalDate) =>
  allEnrolments(db)
    .innerJoin('childParents', 'childParents.childId', 'enrolments.childId')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('closures', 'closures.locationId', 'classes.locationId')
    .innerJoin('locations', 'locations.id', 'closures.locationId')
    .select(['parentId', 'closures.id', 'closures.from', 'closures.to', 'closures.name', 'locations.name as place'])
    .distinct()
    .where('closures.to', '>=', today)
    .whereRef('enrolments.from', '<=', 'closures.to')
    .where((eb) =>
      eb.or([
        eb('enrolments.to', 'is', null),
        eb('enrolments.to', '>=', eb.ref('closures.from')).and('enrolments.to', '>=', today),
      ]),
    )
    .orderBy('closures.from')
    .orderBy('closures.id');

/** "Closed on Friday 26 March" */
export const closedText = (closure: DateRange, language: Language) =>
  translator('parentToday', language)(closure.from === closure.to ? 'closedOn' : 'closedDuring', {
    dates: formatsFor(language).range(closure, 'long'),
  });

export const closureLine = (closure: Closure & { place: string }, language: Language) =>
  `${closedText(closure, language)} (${closure.name}, ${closure.place})`;

/** Notes a location's closures that are new or have new dates, and mails at once those at short notice. */
export async function announceClosures(db: WriteScope, app: App, locationId: string, now: Date) {
  await db.lock('locations', locationId);
  const location = await db.from('locations').select('timeZone').where('id', '=', locationId).executeTakeFirstOrThrow();
  const today = dateIn(location.timeZone, now);
  const closures = await db
    .from('closures')
    .leftJoin('closureNotices as known', 'known.closureId', 'closures.id')
    .select(['closures.id', 'closures.from', 'closures.to', 'known.from as knownFrom', 'known.to as knownTo'])
    .where('locationId', '=', locationId)
    .where('closures.to', '>=', today)
    .execute();
  for (const { id, from, to, knownFrom, knownTo } of closures) {
    if (from === knownFrom && to === knownTo) continue;
    const atOnce = from <= addDays(today, SHORT_NOTICE_DAYS);
    const notice = { from, to, noticedAt: now.toISOString(), mailedAtOnce: flag(atOnce) };
    await db
      .insertInto('closureNotices', [{ closureId: id, ...notice }])
      .onConflict((conflict) => conflict.column('closureId').doUpdateSet(notice))
      .execute();
    if (!atOnce) continue;
    const affected = await familyClosures(db, today).where('closures.id', '=', id).execute();
    const mails = affected.map((closure) => ({
      parentId: closure.parentId,
      topic: 'closure',
      place: places.today,
      write: (language: Language) => ({ subject: closedText(closure, language), text: closureLine(closure, language) }),
    }));
    await mailParents(db, app, mails);
  }
}
