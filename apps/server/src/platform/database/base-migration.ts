import { sql, type Kysely } from 'kysely';
import { index, mentions, ownedTable, partOf, primary, required, type Migration } from './migrations';

async function createAccounts(db: Kysely<unknown>) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('passwordHash', 'text')
    .addColumn('language', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('refreshHash', 'text', (column) => column.notNull().unique())
    .addColumn('expiresAt', 'text', required)
    .execute();
  await index(db, 'sessions', ['userId']).execute();
  await db.schema
    .createTable('accessTokens')
    .addColumn('hash', 'text', primary)
    .addColumn('sessionId', 'text', partOf('sessions'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await index(db, 'accessTokens', ['sessionId']).execute();
}

async function createInstitutions(db: Kysely<unknown>) {
  await db.schema
    .createTable('institutions')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('enabledModules', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await ownedTable(db, 'locations')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('country', 'text')
    .addColumn('openWeekdays', 'text', required)
    .addColumn('earlierWeekdays', 'text', (column) => column.notNull().defaultTo('[]'))
    .execute();
  await index(db, 'locations', ['institutionId']).execute();
  await ownedTable(db, 'closures')
    .addColumn('id', 'text', primary)
    .addColumn('locationId', 'text', partOf('locations'))
    .addColumn('from', 'text', required)
    .addColumn('to', 'text', required)
    .addColumn('name', 'text', required)
    .execute();
  await index(db, 'closures', ['locationId', 'to']).execute();
  await ownedTable(db, 'members')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', mentions('users'))
    .addColumn('email', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('locationIds', 'text', required)
    .addColumn('status', 'text', required)
    .execute();
  await index(db, 'members', ['userId']).unique().where(sql.ref('status'), '=', 'active').execute();
  await index(db, 'members', ['institutionId', 'email']).unique().where(sql.ref('status'), '<>', 'removed').execute();
  await db.schema
    .createTable('links')
    .addColumn('hash', 'text', primary)
    .addColumn('purpose', 'text', required)
    .addColumn('memberId', 'text', (column) => column.references('members.id').onDelete('cascade'))
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('makerMemberId', 'text', (column) => column.references('members.id').onDelete('cascade'))
    .addColumn('expiresAt', 'text', required)
    .execute();
}

async function createClasses(db: Kysely<unknown>) {
  await ownedTable(db, 'classes')
    .addColumn('id', 'text', primary)
    .addColumn('locationId', 'text', partOf('locations'))
    .addColumn('name', 'text', required)
    .addColumn('archived', 'integer', required)
    .addColumn('version', 'integer', required)
    .execute();
  await index(db, 'classes', ['institutionId', 'locationId']).execute();
  await ownedTable(db, 'classTeachers')
    .addColumn('classId', 'text', partOf('classes'))
    .addColumn('memberId', 'text', partOf('members'))
    .addPrimaryKeyConstraint('classTeachers_key', ['classId', 'memberId'])
    .execute();
  await index(db, 'classTeachers', ['memberId']).execute();
  await ownedTable(db, 'slots')
    .addColumn('id', 'text', primary)
    .addColumn('classId', 'text', partOf('classes'))
    .addColumn('weekday', 'integer', required)
    .addColumn('startTime', 'text', required)
    .addColumn('endTime', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('teacherId', 'text', mentions('members'))
    .addColumn('remoteUrl', 'text')
    .addColumn('removed', 'integer', required)
    .execute();
  await index(db, 'slots', ['classId']).execute();
  await index(db, 'slots', ['teacherId', 'weekday']).execute();
}

async function createFamilies(db: Kysely<unknown>) {
  await ownedTable(db, 'children')
    .addColumn('id', 'text', primary)
    .addColumn('classId', 'text', partOf('classes'))
    .addColumn('firstName', 'text', required)
    .addColumn('lastName', 'text', required)
    .addColumn('birthDate', 'text', required)
    .execute();
  await index(db, 'children', ['institutionId', 'birthDate']).execute();
  await index(db, 'children', ['classId', 'id']).execute();
  await ownedTable(db, 'enrolments')
    .addColumn('childId', 'text', partOf('children'))
    .addColumn('classId', 'text', partOf('classes'))
    .addColumn('from', 'text', required)
    .addColumn('to', 'text')
    .addPrimaryKeyConstraint('enrolments_key', ['childId', 'from'])
    .execute();
  await index(db, 'enrolments', ['classId', 'from', 'to', 'childId', 'institutionId']).execute();
  await ownedTable(db, 'parents')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('email', 'text')
    .addColumn('phone', 'text')
    .addColumn('language', 'text', required)
    .addColumn('inviteStatus', 'text', required)
    .addColumn('linkHash', 'text', (column) => column.unique())
    .addColumn('linkMakerId', 'text', mentions('members'))
    .execute();
  await index(db, 'parents', ['institutionId', 'email']).execute();
  await index(db, 'parents', ['institutionId', 'phone']).execute();
  await ownedTable(db, 'childParents')
    .addColumn('childId', 'text', partOf('children'))
    .addColumn('parentId', 'text', partOf('parents'))
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('childParents_key', ['childId', 'parentId'])
    .execute();
  await index(db, 'childParents', ['parentId']).execute();
}

async function createOutbox(db: Kysely<unknown>) {
  await db.schema
    .createTable('outbox')
    .addColumn('id', 'text', primary)
    .addColumn('institutionId', 'text', (column) => column.references('institutions.id').onDelete('cascade'))
    .addColumn('channel', 'text', required)
    .addColumn('topic', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('recipient', 'text', required)
    .addColumn('payload', 'text')
    .addColumn('status', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('dueAt', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await index(db, 'outbox', ['status', 'channel', 'dueAt']).execute();
  await index(db, 'outbox', ['subjectId']).execute();
}

export const baseMigration: Migration = async (db) => {
  for (const create of [createAccounts, createInstitutions, createClasses, createFamilies, createOutbox])
    await create(db);
};
