import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { redactor, type Person } from '@rollbook/core/billing/redact';
import { fullName } from '@rollbook/core/children/names';
import { chunks } from '@rollbook/core/shared/collections';
import { sql } from 'kysely';
import type { Database } from '#platform/database/database';
import type { Scope } from '#platform/database/scope';
import type { OwnedTable, Tables } from '#platform/database/tables';

/** Columns of typed text, read a few owners at a time through the index on `by`. */
type Place = {
  [Table in keyof Tables]: {
    table: Table;
    by: keyof Tables[Table] & string;
    owners: OwnedTable | 'staff' | 'queuedMail';
    ownersPerRead: number;
    text?: (keyof Tables[Table] & string)[];
    /** JSON with typed text in it. Only rows that match `like`, once the spaces that PostgreSQL adds are gone, are read. */
    json?: { column: keyof Tables[Table] & string; like: string };
  };
}[keyof Tables];

const ofChild = { by: 'childId', owners: 'children', ownersPerRead: 10 } as const;
const ofClass = { by: 'classId', owners: 'classes', ownersPerRead: 1 } as const;
const ofStaff = { by: 'userId', owners: 'staff', ownersPerRead: 1 } as const;
const byId = { by: 'id', ownersPerRead: 500 } as const;

const PLACES: Place[] = [
  { ...ofChild, table: 'marks', text: ['note'] },
  { ...ofChild, table: 'attendanceHistory', json: { column: 'change', like: '%"note":"%' } },
  { ...ofStaff, table: 'attendanceEdits', json: { column: 'outcome', like: '%' } },
  { ...ofChild, table: 'absenceRequests', text: ['note', 'decisionNote'] },
  { ...ofChild, table: 'grades', text: ['comment'] },
  { ...ofClass, table: 'posts', text: ['body'] },
  { ...ofClass, table: 'albums', text: ['title'] },
  { ...ofClass, table: 'assessments', text: ['name'] },
  { ...ofClass, table: 'slots', text: ['subject'] },
  { table: 'messages', by: 'conversationId', owners: 'conversations', ownersPerRead: 10, text: ['body'] },
  { ...byId, table: 'events', owners: 'events', text: ['title', 'place', 'description'] },
  { ...byId, table: 'closures', owners: 'closures', text: ['name'] },
  { ...byId, table: 'media', owners: 'media', text: ['name'] },
  { ...byId, table: 'outbox', owners: 'queuedMail', json: { column: 'payload', like: '%' } },
];

const TYPED_KEYS = new Set(['note', 'subject', 'text']);

const staffOf = (db: Scope) => db.from('members').innerJoin('users', 'users.id', 'members.userId');

function ownersOf(db: Scope, owners: Place['owners']): Promise<{ id: string }[]> {
  if (owners === 'staff') return staffOf(db).select('users.id').distinct().execute();
  if (owners !== 'queuedMail') return db.from(owners).select(sql.ref<string>('id').as('id')).execute();
  const queued = db.unscoped.selectFrom('outbox').select('id').where('status', '=', 'queued');
  return queued.where('institutionId', '=', db.institutionId).execute();
}

/** Names are matched with their endings, so Jan Novák would take his sister Jana Nováková along. Her name is spared. */
async function redactorSparingOthers(db: Scope, person: Person) {
  const { fullNames } = redactor([person]);
  const others = [
    ...(await db.from('children').select(['firstName', 'lastName']).execute()).map(fullName),
    ...(await db.from('parents').select('name').execute()).map(({ name }) => name),
    ...(await staffOf(db).select('name').execute()).map(({ name }) => name),
  ];
  const alike = others.filter((name) => !person.name.includes(name) && fullNames(name) !== name);
  const sparing = (text: string, [name, ...rest]: string[]): string =>
    name === undefined
      ? fullNames(text)
      : text
          .split(name)
          .map((part) => sparing(part, rest))
          .join(name);
  return (text: string) => sparing(text, alike);
}

/**
 * Takes a person's full name, email and phone out of what others wrote, and what is about a child out of stored edit
 * outcomes. It holds the database for one small read or write at a time.
 */
export async function removeMentions(database: Database, institutionId: string, person: Person, subjectId: string) {
  const db = database.read(institutionId);
  const redact = await redactorSparingOthers(db, person);
  const redactJson = (json: string) =>
    JSON.stringify(JSON.parse(json), (key, value: unknown) => {
      if (Array.isArray(value))
        return value.filter((item) => !JSON.stringify(item).includes(`"childId":"${subjectId}"`));
      return typeof value === 'string' && TYPED_KEYS.has(key) ? redact(value) : value;
    });

  for (const { table, by, owners, ownersPerRead, text = [], json } of PLACES) {
    const columns = json ? [json] : text.map((column) => ({ column, like: '_%' }));
    const [rows, owner] = [sql.table(table), sql.ref(by)];
    for (const some of chunks(await ownersOf(db, owners), ownersPerRead)) {
      for (const { column, like } of columns) {
        const cell = sql.ref(column);
        const written = await sql<{ id: string; value: string }>`
          select distinct ${owner} as id, ${cell} as value from ${rows}
          where ${owner} in (${sql.join(some.map(({ id }) => id))}) and replace(${cell}, ': ', ':') like ${like}`.execute(
          db.unscoped,
        );
        const changes = written.rows
          .map((row) => ({ ...row, redacted: json ? redactJson(row.value) : redact(row.value) }))
          .filter(({ value, redacted }) => redacted !== (json ? JSON.stringify(JSON.parse(value)) : value));
        if (changes.length > 0)
          await database.transaction(async ({ unscoped }) => {
            for (const { id, value, redacted } of changes)
              await sql`update ${rows} set ${cell} = ${redacted} where ${owner} = ${id} and ${cell} = ${value}`.execute(
                unscoped,
              );
          });
      }
      await yieldToRequests();
    }
  }
}
