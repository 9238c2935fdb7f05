import { isRealName } from '@rollbook/core/children/names';
import type { Contact } from '@rollbook/core/children/schema';
import { chunks, unique } from '@rollbook/core/shared/collections';
import { caseless } from '@rollbook/core/shared/text';
import { v7 as risingId } from 'uuid';
import type { Scope } from '#platform/database/scope';

export const WAYS = ['email', 'phone'] as const;
export type Way = (typeof WAYS)[number];
type Details = Pick<Contact, 'name'> & Partial<Pick<Contact, Way>>;
export type Person = Contact & { linkHash: string | null };

function addressKeysOf(contact: Details) {
  const name = caseless(contact.name);
  return WAYS.flatMap((way) => (contact[way] ? [`${contact[way]} ${name}`] : []));
}

/** Two contacts are one person when a real name matches, and so does the email or the phone. An address alone joins nobody. */
export const keysOf = (contact: Details) => (isRealName(contact.name) ? addressKeysOf(contact) : []);

/** Works out which contacts are one person, among the stored parents and each other. It stores nothing. */
export function contactBook(db: Scope) {
  const byKey = new Map<string, Person>();
  const loaded = new Set<string>();
  const remember = (person: Person) => keysOf(person).forEach((key) => byKey.set(key, person));
  const find = (contact: Details) =>
    keysOf(contact)
      .map((key) => byKey.get(key))
      .find(Boolean);

  /** Reads the stored parents who may be among these contacts. One with no child left is forgotten. */
  async function load(contacts: Details[]) {
    for (const way of WAYS) {
      for (const values of chunks(unique(contacts.flatMap((contact) => contact[way] ?? [])), 500)) {
        const matches = await db
          .from('parents')
          .select(['parents.id', 'name', 'email', 'phone', 'linkHash'])
          // Repeats the scope in a form that lets SQLite use the index on institution and address.
          .where('parents.institutionId', '=', db.institutionId)
          .where(way, 'in', values)
          .innerJoin('childParents', 'childParents.parentId', 'parents.id')
          .execute();
        for (const person of matches) {
          if (!loaded.has(person.id)) remember(person);
          loaded.add(person.id);
        }
      }
    }
  }

  /** The person who this contact is. `gained` lists the details that the person lacked, and `differing` those that stay as stored. */
  function enter(contact: Details) {
    const known = find(contact);
    const person = known ?? { id: risingId(), name: contact.name, email: null, phone: null, linkHash: null };
    const gained = WAYS.filter((way) => contact[way] && !person[way]);
    for (const way of gained) person[way] = contact[way] ?? null;
    remember(person);
    const differing = WAYS.filter((way) => contact[way] && contact[way] !== person[way]);
    return { person, isNew: !known, gained, differing };
  }

  return { load, find, enter };
}

/** A contact who was taken off a child and entered again has left an earlier record, which no screen leads to. */
export async function earlierRecordsOf(db: Scope, parent: Contact) {
  const childless = await db
    .from('parents')
    .select(['id', 'name', 'email', 'phone'])
    .where((eb) => eb('email', '=', parent.email).or('phone', '=', parent.phone))
    .where('id', 'not in', db.from('childParents').select('parentId'))
    .execute();
  return childless.filter(
    (each) => each.id !== parent.id && addressKeysOf(each).some((key) => addressKeysOf(parent).includes(key)),
  );
}
