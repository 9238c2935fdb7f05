import { randomUUID } from 'node:crypto';
import type { ContactInput, Parent } from '@rollbook/core/children/schema';
import { chunks, unique } from '@rollbook/core/shared/collections';
import type { Language } from '@rollbook/core/shared/strings';
import { caseless } from '@rollbook/core/shared/text';
import { replaceLinks } from '#features/parents/links';
import type { NewRow, WriteScope } from '#platform/database/scope';
import { childrenOfParents } from './queries';

type Details = Pick<ContactInput, 'name' | 'email' | 'phone'>;
type Row = Required<NewRow<'parents'>>;

const WAYS = ['email', 'phone'] as const;

/** Two contacts are one person when the name matches, and so does the email or the phone. */
const keysOf = (contact: Details) =>
  WAYS.flatMap((way) => (contact[way] ? [`${contact[way]} ${caseless(contact.name)}`] : []));

/** The stored parents who may be among these contacts. One with no child left is forgotten. */
async function findKnown(db: WriteScope, contacts: Details[]) {
  const rows = new Map<string, Row>();
  for (const way of WAYS) {
    for (const values of chunks(unique(contacts.flatMap((contact) => contact[way] ?? [])), 500)) {
      const matches = await db
        .from('parents')
        .selectAll('parents')
        // Repeats the scope in a form that lets SQLite use the index on institution and address.
        .where('parents.institutionId', '=', db.institutionId)
        .where(way, 'in', values)
        .innerJoin('childParents', 'childParents.parentId', 'parents.id')
        .execute();
      for (const row of matches) rows.set(row.id, row);
    }
  }
  const known = new Map([...rows.values()].flatMap((row) => keysOf(row).map((key) => [key, row] as const)));
  return {
    known,
    find: (contact: Details) =>
      keysOf(contact)
        .map((key) => known.get(key))
        .find(Boolean),
  };
}

/**
 * Gives each contact a parent id, so that siblings share their parents. A match takes on an email or phone that it
 * lacked, and keeps those that it had. Phones must be E.164 already.
 */
export async function resolveContacts(db: WriteScope, contacts: ContactInput[], language: Language) {
  const { known, find } = await findKnown(db, contacts);
  const added = new Set<Row>();
  const completed = new Set<Row>();
  const invited = new Set<string>();
  const idOf = new Map<ContactInput, string>();
  for (const contact of contacts) {
    let parent = find(contact);
    if (!parent) {
      const { name, email, phone } = contact;
      const unlinked = { inviteStatus: 'pending', linkHash: null, linkMakerId: null } as const;
      parent = { id: randomUUID(), name, email, phone, language: contact.language ?? language, ...unlinked };
      added.add(parent);
      invited.add(parent.id);
    }
    for (const way of WAYS) {
      if (parent[way] || !contact[way]) continue;
      parent[way] = contact[way];
      if (!added.has(parent)) completed.add(parent);
      if (way === 'email' && !parent.linkHash) invited.add(parent.id);
    }
    for (const key of keysOf(parent)) known.set(key, parent);
    idOf.set(contact, parent.id);
  }
  await db.insert('parents', [...added]);
  for (const { id, email, phone } of completed)
    await db.update('parents').set({ email, phone }).where('id', '=', id).execute();
  return { idOf, newParentIds: [...invited], completedIds: [...completed].map((parent) => parent.id) };
}

/** One row for each distinct parent of a child, in the order given. */
export const contactRows = (childId: string, parentIds: (string | undefined)[]) =>
  unique(parentIds.filter((id) => id !== undefined)).map((parentId, position) => ({ childId, parentId, position }));

async function endLink(db: WriteScope, id: string) {
  await replaceLinks(db, [{ id, hash: null }], null);
  await db.update('parents').set({ inviteStatus: 'pending' }).where('id', '=', id).execute();
}

/** Edits a parent for all her children, and answers whether she needs an invite. */
async function editParent(
  db: WriteScope,
  held: Parent,
  { name, email, phone, language = held.language }: ContactInput,
) {
  const edited = { name, email, phone, language };
  const stored = await db
    .update('parents')
    .set(edited)
    .where('id', '=', held.id)
    .returning('linkHash')
    .executeTakeFirst();
  // Her link may have gone to the old address. An address that she did not have before changes nothing.
  const readdressed = WAYS.some((way) => held[way] !== null && held[way] !== edited[way]);
  if (readdressed) await endLink(db, held.id);
  return readdressed || (email !== held.email && !stored?.linkHash);
}

/** Makes `contacts` the child's contacts in place of `held`. Answers whom to invite, and whose details may have changed. */
export async function replaceContacts(
  db: WriteScope,
  child: { id: string; parents: Parent[] },
  contacts: ContactInput[],
  language: Language,
) {
  const { find } = await findKnown(db, contacts);
  const edited = new Map<ContactInput, string>();
  const invited: string[] = [];
  for (const contact of contacts) {
    const held = child.parents.find((parent) => parent.id === contact.id);
    if (!held) continue;
    // A corrected spelling can show her to be a sibling's contact, whom she then joins.
    const stillHerself = keysOf(contact).some((key) => keysOf(held).includes(key));
    if (!stillHerself && find(contact)) continue;
    edited.set(contact, held.id);
    if (await editParent(db, held, contact)) invited.push(held.id);
  }
  const others = contacts.filter((contact) => !edited.has(contact));
  const { idOf, newParentIds, completedIds } = await resolveContacts(db, others, language);

  await db.delete('childParents').where('childId', '=', child.id).execute();
  await db.insert(
    'childParents',
    contactRows(
      child.id,
      contacts.map((contact) => edited.get(contact) ?? idOf.get(contact)),
    ),
  );
  for (const { id } of child.parents) if ((await childrenOfParents(db, [id])).length === 0) await endLink(db, id);
  return { invited: unique([...invited, ...newParentIds]), changed: [...edited.values(), ...completedIds] };
}
