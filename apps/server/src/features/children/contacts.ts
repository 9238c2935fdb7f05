import type { childFaults, ContactInput, Parent } from '@rollbook/core/children/schema';
import type { Language } from '@rollbook/core/locales/languages';
import { unique } from '@rollbook/core/shared/collections';
import { faults } from '@rollbook/core/shared/faults';
import { caseless } from '@rollbook/core/shared/text';
import { replaceLinks } from '#features/contacts/links';
import type { NewRow, WriteScope } from '#platform/database/scope';
import { contactBook, keysOf, WAYS, type Person, type Way } from './contact-book';
import { childrenOfParents } from './queries';

interface Clash {
  contact: ContactInput;
  way: Way;
}
type Row = Required<NewRow<'parents'>>;

/**
 * Gives each contact a parent id, so that siblings share their parents. A match takes on an email or phone that it
 * lacked, and keeps those that it had: `clashes` lists what differed. Phones must be E.164 already.
 */
export async function resolveContacts(db: WriteScope, contacts: ContactInput[], language: Language) {
  const book = contactBook(db);
  await book.load(contacts);
  const added = new Map<Person, Language>();
  const completed = new Set<Person>();
  const invited = new Set<string>();
  const idOf = new Map<ContactInput, string>();
  const clashes: Clash[] = [];
  for (const contact of contacts) {
    const { person, isNew, gained, differing } = book.enter(contact);
    if (isNew) added.set(person, contact.language ?? language);
    if (gained.length > 0 && !added.has(person)) completed.add(person);
    if (isNew || (gained.includes('email') && !person.linkHash)) invited.add(person.id);
    clashes.push(...differing.map((way) => ({ contact, way })));
    idOf.set(contact, person.id);
  }
  await db.insert(
    'parents',
    [...added].map(([person, language]): Row => ({ ...person, language, inviteStatus: 'pending', linkMakerId: null })),
  );
  for (const { id, email, phone } of completed)
    await db.update('parents').set({ email, phone }).where('id', '=', id).execute();
  return { idOf, clashes, newParentIds: [...invited], completedIds: [...completed].map((parent) => parent.id) };
}

/** Refuses a form whose email or phone would be dropped in favour of the one that the same person already has. */
export function refuseClashes(contacts: ContactInput[], clashes: Clash[]) {
  if (clashes.length === 0) return;
  const fields = clashes.map(({ contact, way }): [string, keyof typeof childFaults] => [
    `parents.${contacts.indexOf(contact)}.${way}`,
    way === 'email' ? 'knownByOtherEmail' : 'knownByOtherPhone',
  ]);
  throw faults.invalid({ fields: Object.fromEntries(fields) });
}

/** One row for each distinct parent of a child, in the order given. */
export const contactRows = (childId: string, parentIds: (string | undefined)[]) =>
  unique(parentIds.filter((id) => id !== undefined)).map((parentId, position) => ({ childId, parentId, position }));

async function endLink(db: WriteScope, id: string) {
  await replaceLinks(db, [{ id, hash: null }], null);
  await db.update('parents').set({ inviteStatus: 'pending' }).where('id', '=', id).execute();
}

/** Edits a parent for all of the parent's children, and answers whether an invite is needed. */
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
  // The link may have gone to the old address. Filling in an empty address changes nothing.
  const readdressed = WAYS.some((way) => held[way] !== null && held[way] !== edited[way]);
  if (readdressed) await endLink(db, held.id);
  return readdressed || (email !== held.email && !stored?.linkHash);
}

/** Somebody typed over a contact is another person, who must not inherit that contact's other children, invoices and messages. */
const isSomebodyElse = (held: Parent, typed: ContactInput) =>
  caseless(held.name) !== caseless(typed.name) && !WAYS.some((way) => held[way] && held[way] === typed[way]);

/** Makes `contacts` the child's contacts in place of `held`. Answers their ids in order, whom to invite, and whose details may have changed. */
export async function replaceContacts(
  db: WriteScope,
  child: { id: string; parents: Parent[] },
  contacts: ContactInput[],
  language: Language,
) {
  const book = contactBook(db);
  await book.load(contacts);
  const edited = new Map<ContactInput, string>();
  const invited: string[] = [];
  for (const contact of contacts) {
    const held = child.parents.find((parent) => parent.id === contact.id);
    if (!held || isSomebodyElse(held, contact)) continue;
    // A corrected spelling can show this to be a sibling's contact, and the two are then joined.
    const isSamePerson = keysOf(contact).some((key) => keysOf(held).includes(key));
    if (!isSamePerson && book.find(contact)) continue;
    edited.set(contact, held.id);
    if (await editParent(db, held, contact)) invited.push(held.id);
  }
  const others = contacts.filter((contact) => !edited.has(contact));
  const { idOf, clashes, newParentIds, completedIds } = await resolveContacts(db, others, language);
  refuseClashes(contacts, clashes);

  await db.delete('childParents').where('childId', '=', child.id).execute();
  const parentIds = contacts.map((contact) => edited.get(contact) ?? idOf.get(contact));
  await db.insert('childParents', contactRows(child.id, parentIds));
  for (const { id } of child.parents) if ((await childrenOfParents(db, [id])).length === 0) await endLink(db, id);
  return { parentIds, invited: unique([...invited, ...newParentIds]), changed: [...edited.values(), ...completedIds] };
}
