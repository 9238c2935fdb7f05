import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { redactor } from '@rollbook/core/shared/redact';
import { chunks } from '@rollbook/core/shared/collections';
import { caseless } from '@rollbook/core/shared/text';
import { sql } from 'kysely';
import { findByName } from '#features/billing/names';
import type { Database } from '#platform/database/database';
import type { Scope } from '#platform/database/scope';
import { BY_ID, peopleOf, type Hidden, type Subject, type TypedText } from '#platform/erasure';
import { queuedMessagesOf, readTexts, replaceTexts } from './unscoped';

const QUEUED_MAIL: TypedText = {
  ...BY_ID,
  table: 'outbox',
  owners: 'queuedMail',
  json: { column: 'payload', like: '%' },
};
const TYPED_KEYS = new Set(['collectedBy', 'note', 'subject', 'text']);

const staffOf = (db: Scope) => db.from('members').innerJoin('users', 'users.id', 'members.userId');

function ownersOf(db: Scope, owners: TypedText['owners']): Promise<{ id: string }[]> {
  if (owners === 'staff') return staffOf(db).select('users.id').distinct().execute();
  if (owners !== 'queuedMail') return db.from(owners).select(sql.ref<string>('id').as('id')).execute();
  return queuedMessagesOf(db);
}

/** Looks up whose names are like the subject's, so that a text about one of them is left alone. */
export async function describeSubject(db: Scope, id: string, hidden: Hidden): Promise<Subject> {
  const people = peopleOf(hidden);
  const { touches } = redactor(people);
  const { children, parents } = await findByName(db, touches);
  const staff = await staffOf(db).select(['users.id', 'name']).execute();
  const others = [...children, ...parents, ...staff.filter(({ name }) => touches(name))];
  const namesakes = others.filter(({ name }) => caseless(name) === caseless(hidden.name));
  return {
    id,
    institutionId: db.institutionId,
    hidden,
    redactor: redactor(people, { others: others.map(({ name }) => name) }),
    namesakeIds: namesakes.map((namesake) => namesake.id),
  };
}

/**
 * Takes a person's full name, email and phone out of what others wrote, and what is about a child out of stored edit
 * outcomes. It holds the database for one small read or write at a time.
 */
export async function removeMentions(database: Database, texts: TypedText[], subject: Subject) {
  const { id: subjectId, institutionId } = subject;
  const db = database.read(institutionId);
  const redact = subject.redactor.fullNames;
  const redactJson = (json: string) =>
    JSON.stringify(JSON.parse(json), (key, value: unknown) => {
      if (Array.isArray(value))
        return value.filter((item) => !JSON.stringify(item).includes(`"childId":"${subjectId}"`));
      return typeof value === 'string' && TYPED_KEYS.has(key) ? redact(value) : value;
    });

  const listed = new Map<TypedText['owners'], { id: string }[]>();
  for (const { table, by, owners, ownersPerRead, text = [], json } of [...texts, QUEUED_MAIL]) {
    const columns = json ? [json] : text.map((column) => ({ column, like: undefined }));
    const all = listed.get(owners) ?? (await ownersOf(db, owners));
    listed.set(owners, all);
    for (const some of chunks(all, ownersPerRead)) {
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
