import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { chunks, groupBy } from '@rollbook/core/shared/collections';
import { sql } from 'kysely';
import type { Database } from '#platform/database/database';
import type { Scope } from '#platform/database/scope';
import type { Subject, TypedText } from '#platform/erasure';
import { pagesOf } from '#platform/paging';
import { staffOf } from './subject';
import { queuedMessagesOf, readTexts, replaceTexts, type TextColumn } from './unscoped';

const QUEUED_MAIL: TypedText = {
  table: 'outbox',
  by: 'id',
  owners: 'queuedMail',
  json: { column: 'payload', like: '%' },
};
const TYPED_KEYS = new Set(['collectedBy', 'note', 'subject', 'text']);
const TEXTS_PER_READ = 2000;
const TEXTS_PER_TURN = 200;

async function* ownersOf(db: Scope, owners: TypedText['owners']): AsyncGenerator<{ id: string }[]> {
  if (owners === 'staff') yield staffOf(db).select('users.id').distinct().execute();
  else if (owners === 'queuedMail') yield queuedMessagesOf(db);
  else yield* pagesOf(db.scan(owners).select(sql.ref<string>('id').as('id')));
}

/** Most owners have no text at all, so a read asks for many of them, and for fewer once that brings too much. */
async function* textsOf(db: Scope, place: TextColumn, ownerIds: string[]) {
  for (let done = 0, count = ownerIds.length; done < ownerIds.length; await yieldToRequests()) {
    const most = count > 1 ? TEXTS_PER_READ : undefined;
    const rows = await readTexts(db, place, ownerIds.slice(done, done + count), most);
    if (rows.length === most) {
      count = Math.ceil(count / 4);
      continue;
    }
    done += count;
    for (const some of chunks(rows, TEXTS_PER_TURN)) yield some;
  }
}

/** Redacts the typed text in JSON, and drops the items that are about the subject. Unchanged JSON comes back as it is. */
function redactJson({ id, redact }: Subject, json: string, rowOwnerId: string) {
  let isChanged = false;
  const aboutSubject = `"childId":"${id}"`;
  const namesSubject = json.includes(id);
  function walk(value: unknown, ownerId: string, key?: string): unknown {
    if (typeof value === 'string') {
      const redacted = key && TYPED_KEYS.has(key) ? redact(value, ownerId) : value;
      isChanged ||= redacted !== value;
      return redacted;
    }
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) {
      const kept = namesSubject ? value.filter((item) => !JSON.stringify(item).includes(aboutSubject)) : value;
      isChanged ||= kept.length < value.length;
      return kept.map((item) => walk(item, ownerId));
    }
    // A part that names a child belongs to that child.
    const owner = 'childId' in value ? String(value.childId) : ownerId;
    return Object.fromEntries(Object.entries(value).map(([name, inner]) => [name, walk(inner, owner, name)]));
  }
  const redacted = walk(JSON.parse(json), rowOwnerId);
  return isChanged ? JSON.stringify(redacted) : json;
}

async function redactColumn(database: Database, subject: Subject, place: TextColumn, ownerIds: string[]) {
  for await (const rows of textsOf(database.read(subject.institutionId), place, ownerIds)) {
    const changes = rows.flatMap(({ id, value }) => {
      const redacted = place.like ? redactJson(subject, value, id) : subject.redact(value, id);
      return redacted === value ? [] : { id, value, redacted };
    });
    await (changes.length > 0 ? replaceTexts(database, place, changes) : yieldToRequests());
  }
}

const columnsOf = ({ table, by, text = [], json }: TypedText): TextColumn[] =>
  json ? [{ table, by, ...json }] : text.map((column) => ({ table, by, column }));

/**
 * Takes a person's full name, email and phone out of what others wrote, and what is about a child out of stored edit
 * outcomes. It holds the database for one small read or write at a time.
 */
export async function removeMentions(database: Database, texts: TypedText[], subject: Subject) {
  for (const [owners, places] of groupBy([...texts, QUEUED_MAIL], (text) => text.owners)) {
    for await (const page of ownersOf(database.read(subject.institutionId), owners)) {
      const ownerIds = page.map(({ id }) => id);
      for (const place of places.flatMap(columnsOf)) await redactColumn(database, subject, place, ownerIds);
    }
  }
}
