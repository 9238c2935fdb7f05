import { randomUUID } from 'node:crypto';
import type { ContactInput } from '@rollbook/core/children/schema';
import { chunks } from '@rollbook/core/shared/collections';
import type { Language } from '@rollbook/core/shared/strings';
import { caseless } from '@rollbook/core/shared/text';
import type { NewRow, WriteScope } from '#platform/database/scope';

type Details = Pick<ContactInput, 'name' | 'email' | 'phone'>;

/** Two contacts are one person when the name matches, and so does the email or the phone. */
const keysOf = ({ name, email, phone }: Details) =>
  [email, phone].flatMap((way) => (way ? [`${way} ${caseless(name)}`] : []));

async function findKnown(db: WriteScope, contacts: Details[]) {
  const known = new Map<string, string>();
  for (const column of ['email', 'phone'] as const) {
    for (const values of chunks(
      contacts.flatMap((contact) => contact[column] ?? []),
      500,
    )) {
      const rows = await db
        .from('parents')
        .select(['id', 'name', 'email', 'phone'])
        .where(column, 'in', values)
        .execute();
      for (const row of rows) for (const key of keysOf(row)) known.set(key, row.id);
    }
  }
  return known;
}

/** Gives each contact a parent id, so that siblings share their parents. Phones must be E.164 already. */
export async function resolveContacts(db: WriteScope, contacts: ContactInput[], language: Language) {
  const known = await findKnown(db, contacts);
  const added: NewRow<'parents'>[] = [];
  const idOf = new Map<ContactInput, string>();
  for (const contact of contacts) {
    const keys = keysOf(contact);
    let id = keys.map((key) => known.get(key)).find(Boolean);
    if (!id) {
      id = randomUUID();
      const { name, email, phone } = contact;
      added.push({
        id,
        name,
        email,
        phone,
        language: contact.language ?? language,
        inviteStatus: 'pending',
        linkHash: null,
        linkMakerId: null,
      });
    }
    for (const key of keys) known.set(key, id);
    idOf.set(contact, id);
  }
  await db.insert('parents', added);
  return { idOf, newParentIds: added.map((parent) => parent.id) };
}
