import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { redactor, type Person } from '@rollbook/core/billing/redact';
import { fullName } from '@rollbook/core/children/names';
import { chunks } from '@rollbook/core/shared/collections';
import { sql } from 'kysely';
import type { Database } from '#platform/database/database';
import type { Scope } from '#platform/database/scope';
import { BY_ID, type Subject, type TypedText } from '#platform/erasure';
import { queuedMessagesOf, readTexts, replaceTexts } from './unscoped';

const QUEUED_MAIL: TypedText = {
  ...BY_ID,
  table: 'outbox',
  owners: 'queuedMail',
  json: { column: 'payload', like: '%' },
};
const TYPED_KEYS = new Set(['note', 'subject', 'text']);

const staffOf = (db: Scope) => db.from('members').innerJoin('users', 'users.id', 'members.userId');

function ownersOf(db: Scope, owners: TypedText['owners']): Promise<{ id: string }[]> {
  if (owners === 'staff') return staffOf(db).select('users.id').distinct().execute();
  if (owners !== 'queuedMail') return db.from(owners).select(sql.ref<string>('id').as('id')).execute();
  return queuedMessagesOf(db);
}

/** Names are matched with their endings, so Jan Novák would take Jana Nováková along. Other people's names are spared. */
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
export async function removeMentions(database: Database, texts: TypedText[], subject: Subject) {
  const { id: subjectId, institutionId, hidden: person } = subject;
  const db = database.read(institutionId);
  const redact = await redactorSparingOthers(db, person);
  const redactJson = (json: string) =>
    JSON.stringify(JSON.parse(json), (key, value: unknown) => {
      if (Array.isArray(value))
        return value.filter((item) => !JSON.stringify(item).includes(`"childId":"${subjectId}"`));
      return typeof value === 'string' && TYPED_KEYS.has(key) ? redact(value) : value;
    });

  for (const { table, by, owners, ownersPerRead, text = [], json } of [...texts, QUEUED_MAIL]) {
    const columns = json ? [json] : text.map((column) => ({ column, like: '_%' }));
    for (const some of chunks(await ownersOf(db, owners), ownersPerRead)) {
      for (const { column, like } of columns) {
        const written = await readTexts(
          db,
          { table, by, column },
          some.map(({ id }) => id),
          like,
        );
        const changes = written
          .map((row) => ({ ...row, redacted: json ? redactJson(row.value) : redact(row.value) }))
          .filter(({ value, redacted }) => redacted !== (json ? JSON.stringify(JSON.parse(value)) : value));
        if (changes.length > 0) await replaceTexts(database, { table, by, column }, changes);
      }
      await yieldToRequests();
    }
  }
}
