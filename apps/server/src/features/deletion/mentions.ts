import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { chunks } from '@rollbook/core/shared/collections';
import { sql } from 'kysely';
import type { Database } from '#platform/database/database';
import type { Scope } from '#platform/database/scope';
import { BY_ID, type Subject, type TypedText } from '#platform/erasure';
import { staffOf } from './subject';
import { queuedMessagesOf, readTexts, replaceTexts } from './unscoped';

const QUEUED_MAIL: TypedText = {
  ...BY_ID,
  table: 'outbox',
  owners: 'queuedMail',
  json: { column: 'payload', like: '%' },
};
const TYPED_KEYS = new Set(['collectedBy', 'note', 'subject', 'text']);

function ownersOf(db: Scope, owners: TypedText['owners']): Promise<{ id: string }[]> {
  if (owners === 'staff') return staffOf(db).select('users.id').distinct().execute();
  if (owners !== 'queuedMail') return db.from(owners).select(sql.ref<string>('id').as('id')).execute();
  return queuedMessagesOf(db);
}

/**
 * Takes a person's full name, email and phone out of what others wrote, and what is about a child out of stored edit
 * outcomes. It holds the database for one small read or write at a time.
 */
export async function removeMentions(database: Database, texts: TypedText[], subject: Subject) {
  const { id: subjectId, institutionId, redact } = subject;
  const db = database.read(institutionId);

  /** A part of the JSON that names a child belongs to that child. */
  function redactValue(value: unknown, ownerId: string, key = ''): unknown {
    if (typeof value === 'string') return TYPED_KEYS.has(key) ? redact(value, ownerId) : value;
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) {
      const kept = value.filter((item) => !JSON.stringify(item).includes(`"childId":"${subjectId}"`));
      return kept.map((item) => redactValue(item, ownerId));
    }
    const owner = 'childId' in value ? String(value.childId) : ownerId;
    return Object.fromEntries(Object.entries(value).map(([name, inner]) => [name, redactValue(inner, owner, name)]));
  }
  const redactJson = (json: string, ownerId: string) => JSON.stringify(redactValue(JSON.parse(json), ownerId));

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
          .map((row) => ({ ...row, redacted: (json ? redactJson : redact)(row.value, row.id) }))
          .filter(({ value, redacted }) => redacted !== (json ? JSON.stringify(JSON.parse(value)) : value));
        if (changes.length > 0) await replaceTexts(database, { table, by, column }, changes);
      }
      await yieldToRequests();
    }
  }
}
