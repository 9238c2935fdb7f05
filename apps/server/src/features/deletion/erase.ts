import { chunks, unique } from '@rollbook/core/shared/collections';
import { sql, type RawBuilder } from 'kysely';
import { anonymizeInvoices } from '#features/billing/anonymize';
import { removeAlbumsForNobody } from '#features/gallery/service';
import { releaseMedia } from '#features/media/attachments';
import { removeMedia } from '#features/media/sweep';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import { refreshDevices } from './devices';
import { removeMentions } from './mentions';
import type { Hidden, RequestRow } from './store';

/*
 * Every step is a short transaction and can be repeated, so an erasure that was cut off simply starts again.
 * Foreign keys remove whatever belongs to a person. The large tables are emptied first only to keep that step short.
 */

type Eraser = (app: App, request: RequestRow, hidden: Hidden) => Promise<void>;

const ROWS_PER_WRITE = 500;
const CHILDREN_PER_WRITE = 2;

/** Deletes the rows that refer to an id, or with `keep` empties the reference, a few at a time. */
async function drain<Table extends keyof Tables>(
  { database }: App,
  [table, column]: [Table, keyof Tables[Table] & string],
  id: string,
  keep = false,
) {
  const [rows, reference] = [sql.table(table), sql.ref(column)];
  const place = sql.raw(database.engine === 'sqlite' ? 'rowid' : 'ctid');
  const action: RawBuilder<unknown> = keep ? sql`update ${rows} set ${reference} = null` : sql`delete from ${rows}`;
  const some = sql`select ${place} from ${rows} where ${reference} = ${id} limit ${ROWS_PER_WRITE}`;
  const step = sql`${action} where ${place} in (${some})`;
  while ((await database.transaction(({ unscoped }) => step.execute(unscoped))).numAffectedRows);
}

/** A file store that is down fails the erasure here, while the rows that name the files still exist. */
async function removeFiles(app: App, column: 'userId' | 'parentId' | 'institutionId', id: string, only?: 'released') {
  const files = app.database.unscoped.selectFrom('media').select(['id', 'storageKey']).where(column, '=', id);
  for (const file of await (only ? files.where('state', '=', only) : files).execute()) await removeMedia(app, file);
}

async function removePosts(db: WriteScope, posts: ReturnType<typeof postIds>) {
  const files = await db.from('postMedia').select('mediaId').where('postId', 'in', posts).execute();
  await releaseMedia(
    db,
    files.map(({ mediaId }) => mediaId),
  );
  await db.delete('posts').where('id', 'in', posts).execute();
}

const postIds = (db: Scope) => db.from('posts').select('posts.id');

const eraseAccount: Eraser = async (app, { subjectId: userId }, hidden) => {
  const { database } = app;
  const memberships = database.unscoped.selectFrom('members').select('institutionId').where('userId', '=', userId);
  const institutionIds = unique((await memberships.execute()).map((each) => each.institutionId));
  await removeFiles(app, 'userId', userId);
  await drain(app, ['messages', 'userId'], userId);
  await drain(app, ['attendanceEdits', 'userId'], userId);
  await drain(app, ['marks', 'userId'], userId, true);
  await drain(app, ['attendanceHistory', 'userId'], userId, true);
  await drain(app, ['absenceRequests', 'decidedBy'], userId, true);
  await drain(app, ['invoiceLog', 'userId'], userId, true);
  for (const institutionId of institutionIds) {
    await database.write(institutionId, (db) => removePosts(db, postIds(db).where('authorId', '=', userId)));
    await removeFiles(app, 'institutionId', institutionId, 'released');
    await anonymizeInvoices(database, institutionId, { people: [hidden] });
    await removeMentions(database, institutionId, hidden, userId);
    await database.write(institutionId, async (db) => {
      await db.delete('members').where('userId', '=', userId).execute();
      await refreshDevices(db);
    });
  }
  await database.transaction(({ unscoped }) => unscoped.deleteFrom('users').where('id', '=', userId).execute());
};

const eraseParent: Eraser = async (app, { institutionId, subjectId: id }, hidden) => {
  if (!institutionId) return;
  const { database } = app;
  await removeFiles(app, 'parentId', id);
  await anonymizeInvoices(database, institutionId, { parentIds: [id], people: [hidden], familyIds: hidden.familyIds });
  await removeMentions(database, institutionId, hidden, id);
  await database.write(institutionId, async (db) => {
    // Her requests are part of the child's attendance and stay, without her words.
    await db.update('absenceRequests').set({ note: null }).where('parentId', '=', id).execute();
    await db.delete('parents').where('id', '=', id).execute();
    await refreshDevices(db);
  });
};

const eraseChild: Eraser = async (app, { institutionId, subjectId: id }, hidden) => {
  if (!institutionId) return;
  const { database } = app;
  await anonymizeInvoices(database, institutionId, { childIds: [id], people: [hidden], familyIds: hidden.familyIds });
  await removeMentions(database, institutionId, hidden, id);
  await database.write(institutionId, async (db) => {
    await refreshDevices(db);
    const attached = await db
      .from('conversations')
      .innerJoin('messages', 'messages.conversationId', 'conversations.id')
      .select('mediaId')
      .where('childId', '=', id)
      .execute();
    await releaseMedia(
      db,
      attached.flatMap(({ mediaId }) => mediaId ?? []),
    );
    const chosen = db.from('postChildren').select('itemId');
    const others = chosen.where('itemId', '=', sql.ref<string>('posts.id')).where('childId', '<>', id);
    const hers = postIds(db).where('id', 'in', chosen.where('childId', '=', id));
    await removePosts(
      db,
      hers.where((eb) => eb.not(eb.exists(others))),
    );
    await db.delete('children').where('id', '=', id).execute();
    await removeAlbumsForNobody(db);
  });
  await removeFiles(app, 'institutionId', institutionId, 'released');
};

/** Its invoices stay, anonymized. So do the accounts of its other staff, which are their own to delete. */
const eraseInstitution: Eraser = async (app, { subjectId: id }) => {
  const { database } = app;
  const reader = database.read(id);
  if (!(await database.unscoped.selectFrom('institutions').select('id').where('id', '=', id).executeTakeFirst()))
    return;
  await anonymizeInvoices(database, id, 'all');
  await removeFiles(app, 'institutionId', id);
  for (const some of chunks(await reader.from('children').select('id').execute(), CHILDREN_PER_WRITE)) {
    const ids = some.map((child) => child.id);
    await database.write(id, (db) => db.delete('children').where('id', 'in', ids).execute());
  }
  for (const { userId } of await reader.from('members').select('userId').execute()) {
    const edits = reader.from('attendanceEdits').select('id').where('userId', '=', userId).limit(ROWS_PER_WRITE);
    const step = (db: WriteScope) => db.delete('attendanceEdits').where('userId', '=', userId).where('id', 'in', edits);
    while ((await database.write(id, (db) => step(db).executeTakeFirst())).numDeletedRows);
  }
  for (const table of ['outbox', 'posts', 'parents', 'events', 'classes'] as const)
    await drain(app, [table, 'institutionId'], id);
  for (const location of await reader.from('locations').select('id').execute())
    await drain(app, ['invoices', 'locationId'], location.id, true);
  await database.transaction(({ unscoped }) => unscoped.deleteFrom('institutions').where('id', '=', id).execute());
};

export const ERASERS: Record<RequestRow['kind'], Eraser> = {
  account: eraseAccount,
  parent: eraseParent,
  child: eraseChild,
  institution: eraseInstitution,
};
