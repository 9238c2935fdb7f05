import type { LocalDate } from '@rollbook/core/shared/dates';
import { sql, type Generated } from 'kysely';
import { index, mentions, ownedTable, partOf, primary, required, type Migration } from '#platform/database/migrations';
import type { Flag, Owned } from '#platform/database/tables';
import { partStrangers } from './parting-migration';

declare module '#platform/database/tables' {
  interface Tables {
    /** A parent's links beside the main one in `parents`. One in a mail expires, and one on a slip has a maker. */
    parentLinks: Owned & { hash: string; parentId: string; makerId: string | null; expiresAt: string | null };
    /** A parent without a row has the defaults. */
    parentSettings: Owned & {
      parentId: string;
      /** A manager revoked the parent's links, so no mail carries one until a manager gives out another. */
      revoked: Generated<Flag>;
      dailyMail: Generated<Flag>;
      /** When the parent last looked at the news and at the albums. */
      newsSeenAt: string | null;
      albumsSeenAt: string | null;
      /** The last day on which the daily mail was made, and the instant up to which it reported. */
      mailedOn: LocalDate | null;
      mailedUntil: string | null;
      /** The form that the parent's page has carried out and not yet confirmed. */
      untoldAction: string | null;
      /** The joined contact that the upgrade parted this one from, until a manager has been told. */
      partedFromId: string | null;
    };
    /** The dates of a closure as parents were told them. Unless it was mailed at once, the daily mail reports it. */
    closureNotices: Owned & {
      closureId: string;
      from: LocalDate;
      to: LocalDate;
      noticedAt: string;
      mailedAtOnce: Flag;
    };
  }
}

export const parentLinksMigration: Migration = async (db) => {
  await ownedTable(db, 'parentLinks')
    .addColumn('hash', 'text', primary)
    .addColumn('parentId', 'text', partOf('parents'))
    .addColumn('makerId', 'text', (column) => column.references('members.id').onDelete('cascade'))
    .addColumn('expiresAt', 'text')
    .execute();
  await index(db, 'parentLinks', ['parentId', 'expiresAt']).execute();
  await index(db, 'parentLinks', ['makerId']).where('makerId', 'is not', null).execute();
  await index(db, 'parentLinks', ['expiresAt']).execute();

  await ownedTable(db, 'parentSettings')
    .addColumn('parentId', 'text', (column) => partOf('parents')(column).primaryKey())
    .addColumn('revoked', 'integer', (column) => required(column).defaultTo(0))
    .addColumn('dailyMail', 'integer', (column) => required(column).defaultTo(1))
    .addColumn('newsSeenAt', 'text')
    .addColumn('albumsSeenAt', 'text')
    .addColumn('mailedOn', 'text')
    .addColumn('mailedUntil', 'text')
    .addColumn('untoldAction', 'text')
    .addColumn('partedFromId', 'text', mentions('parents'))
    .execute();
  await index(db, 'parentSettings', ['partedFromId']).where('partedFromId', 'is not', null).execute();
  // A parent who has used a link and has none now had it taken away, and mail must not hand it back.
  await sql`insert into "parentSettings" ("institutionId", "parentId", "revoked")
    select "institutionId", "id", 1 from "parents" where "linkHash" is null and "inviteStatus" = 'accepted'`.execute(
    db,
  );
  await partStrangers(db);

  await ownedTable(db, 'closureNotices')
    .addColumn('closureId', 'text', (column) => partOf('closures')(column).primaryKey())
    .addColumn('from', 'text', required)
    .addColumn('to', 'text', required)
    .addColumn('noticedAt', 'text', required)
    .addColumn('mailedAtOnce', 'integer', required)
    .execute();
  // The closures that exist already are no news.
  await sql`insert into "closureNotices" ("institutionId", "closureId", "from", "to", "noticedAt", "mailedAtOnce")
    select "institutionId", "id", "from", "to", '', 0 from "closures"`.execute(db);
};
