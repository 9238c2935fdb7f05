import { setImmediate } from 'node:timers/promises';
import { places } from '@rollbook/core/contacts/places';
import { translator } from '@rollbook/core/locales/translator';
import { chunks, groupBy } from '@rollbook/core/shared/collections';
import { dateIn, type LocalDate } from '@rollbook/core/shared/dates';
import { formatsFor } from '@rollbook/core/shared/format';
import type { ModuleName } from '@rollbook/core/shared/modules';
import { sql } from 'kysely';
import { mailParents, type ParentMail } from '#features/contacts/mail';
import { familiesAt } from '#features/contacts/queries';
import { familiesWithAlbums } from '#features/gallery/news';
import { familiesWithPosts } from '#features/newsfeed/news';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Job } from '#platform/jobs';
import { canMail } from '#platform/outbox/mail';
import { after, DAY } from '#platform/time';
import { closureLine, familyClosures } from './closures';
import { allLocations } from './unscoped';

/** On the location's clock. What is posted later goes into the next day's mail. */
const MAIL_TIME = '17:00';
const PARENTS_PER_TRANSACTION = 100;
/** After a long outage, or when SMTP is set up late, older news is left out. */
const LONGEST_LOOK_BACK = 7 * DAY;

interface Period {
  since: string;
  until: string;
}

/** Gives the mail for one parent, or nothing when the family has no news in the period. */
async function newsIn(db: Scope, period: Period, today: LocalDate) {
  const modules = JSON.parse((await db.institution()).enabledModules) as ModuleName[];
  const countsOf = (rows: { parentId: string; count: number }[]) =>
    new Map(rows.map((row) => [row.parentId, row.count]));
  const postCounts = countsOf(modules.includes('newsfeed') ? await familiesWithPosts(db, period) : []);
  const albumCounts = countsOf(modules.includes('gallery') ? await familiesWithAlbums(db, period) : []);
  const noticed = db
    .from('closureNotices')
    .select('closureId')
    .where('mailedAtOnce', '=', 0)
    .where('noticedAt', '>', period.since)
    .where('noticedAt', '<=', period.until);
  const closuresOf = groupBy(
    await familyClosures(db, today).where('closures.id', 'in', noticed).execute(),
    (closure) => closure.parentId,
  );

  return (parentId: string): ParentMail | [] => {
    const [posts, albums, closures] = [postCounts.get(parentId), albumCounts.get(parentId), closuresOf.get(parentId)];
    if (!posts && !albums && !closures) return [];
    return {
      parentId,
      topic: 'dailyNews',
      place: posts ? places.news : albums ? places.albums : places.today,
      write(language, { institution }) {
        const t = translator('dailyMail', language);
        const lines = [
          posts ? t('posts', { total: posts }) : [],
          albums ? t('albums', { total: albums }) : [],
          closures?.map((closure) => closureLine(closure, language)) ?? [],
        ];
        return { subject: t('subject', { institution }), text: `${lines.flat().join('\n')}\n\n${t('optOut')}` };
      },
    };
  };
}

/** Takes today's turn for these parents, and answers those whose turn no other server has taken. */
async function claim(db: WriteScope, parentIds: string[], turn: { mailedOn: LocalDate; mailedUntil: string }) {
  const claimed = await db
    .insertInto(
      'parentSettings',
      parentIds.map((parentId) => ({ parentId, ...turn })),
    )
    .onConflict((conflict) =>
      conflict
        .column('parentId')
        .doUpdateSet(turn)
        .where(sql<boolean>`coalesce("parentSettings"."mailedOn", '') < ${turn.mailedOn}`),
    )
    .returning(['parentId', 'dailyMail', 'revoked'])
    .execute();
  return claimed.filter((parent) => parent.dailyMail && !parent.revoked).map((parent) => parent.parentId);
}

async function mailLocation(app: App, db: Scope, locationId: string, today: LocalDate, now: Date) {
  const due = await familiesAt(db, locationId, today)
    .leftJoin('parentSettings', 'parentSettings.parentId', 'childParents.parentId')
    .select(['childParents.parentId', 'mailedUntil'])
    .distinct()
    .where((eb) => eb('mailedOn', 'is', null).or('mailedOn', '<', today))
    .orderBy('childParents.parentId')
    .execute();
  const [until, longAgo] = [now.toISOString(), after(now, -LONGEST_LOOK_BACK)];
  const sinceOf = ({ mailedUntil }: (typeof due)[number]) =>
    mailedUntil === null ? after(now, -DAY) : mailedUntil < longAgo ? longAgo : mailedUntil;
  // Nearly all parents were last mailed at the same instant, so the news is looked up only a few times.
  for (const [since, parents] of groupBy(due, sinceOf)) {
    const mailTo = await newsIn(db, { since, until }, today);
    for (const some of chunks(parents, PARENTS_PER_TRANSACTION)) {
      const parentIds = some.map((parent) => parent.parentId);
      await app.database.write(db.institutionId, async (writing) => {
        const readers = await claim(writing, parentIds, { mailedOn: today, mailedUntil: until });
        await mailParents(writing, app, readers.flatMap(mailTo));
      });
      await setImmediate();
    }
  }
}

/** Tells each parent once a day that there are new posts, albums or closures. */
export const dailyMailJob: Job = {
  name: 'dailyMail',
  schedule: '*/10 * * * *',
  async run(app) {
    if (!canMail(app) || !app.clockWatch.isTrusted()) return;
    const now = app.clock();
    for (const { id, institutionId, timeZone } of await allLocations(app.database)) {
      if (formatsFor('en').instant(now, 'time', timeZone) < MAIL_TIME) continue;
      await mailLocation(app, app.database.read(institutionId), id, dateIn(timeZone, now), now);
    }
  },
};
