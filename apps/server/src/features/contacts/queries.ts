import { fullName } from '@rollbook/core/children/names';
import type { LinkState, ListedContact, PartedContact } from '@rollbook/core/contacts/schema';
import { chunks, groupBy, unique } from '@rollbook/core/shared/collections';
import { dateIn, type LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { sql } from 'kysely';
import { enrolledFrom } from '#features/enrolments/queries';
import type { App } from '#platform/app';
import type { Scope } from '#platform/database/scope';
import { found } from '#platform/http/route';
import { canMail } from '#platform/outbox/mail';
import { mailStates } from '#platform/outbox/mail-state';
import { INVITE_TOPIC, PARENTS_PER_QUERY } from './links';

/** Answers each id once, or throws a 404 if any is unknown. */
export async function requireParents(db: Scope, parentIds: string[]) {
  const distinct = unique(parentIds);
  for (const ids of chunks(distinct, PARENTS_PER_QUERY)) {
    const known = await db.from('parents').select('id').where('id', 'in', ids).execute();
    if (known.length < ids.length) throw faults.notFound();
  }
  return distinct;
}

/** The enrolments at a location that hold today or begin later, once for each of the child's contacts. */
export const familiesAt = (db: Scope, locationId: string, today: LocalDate) =>
  enrolledFrom(db, today)
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('childParents', 'childParents.childId', 'enrolments.childId')
    .where('classes.locationId', '=', locationId);

function selectContacts(db: Scope, now: Date) {
  const working = db
    .from('parentLinks')
    .select('hash')
    .where('parentLinks.parentId', '=', sql.ref<string>('parents.id'))
    .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', now.toISOString()));
  return db
    .from('parents')
    .leftJoin('parentSettings', 'parentSettings.parentId', 'parents.id')
    .select(['parents.id', 'name', 'email', 'phone', 'language', 'inviteStatus', 'revoked'])
    .select(sql<number>`case when "linkHash" is not null or exists ${working} then 1 else 0 end`.as('active'));
}

export async function linkStateOf(db: Scope, app: App, parentId: string): Promise<LinkState> {
  const { active, inviteStatus, email } = found(
    await selectContacts(db, app.clock()).where('parents.id', '=', parentId).executeTakeFirst(),
  );
  const status = (await mailStates(db, INVITE_TOPIC, [parentId])).get(parentId);
  const cannotMail = !canMail(app) ? 'noMailServer' : email === null ? 'noAddress' : null;
  return { active: active === 1, inviteStatus, cannotMail, mail: active && status ? { status } : null };
}

/** The contacts of a location's children, each with those children and the state of the link. */
export async function listContacts(
  db: Scope,
  location: { id: string; timeZone: string },
  now: Date,
): Promise<ListedContact[]> {
  const families = familiesAt(db, location.id, dateIn(location.timeZone, now));
  const contacts = await selectContacts(db, now).where('parents.id', 'in', families.select('parentId')).execute();
  const enrolments = await families
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .select(['parentId', 'children.id', 'firstName', 'lastName', 'enrolments.classId', 'classes.name as className'])
    .orderBy('birthDate')
    .orderBy('children.id')
    .orderBy('enrolments.from')
    .execute();
  const byParent = groupBy(enrolments, (row) => row.parentId);
  const mails = await mailStates(db, INVITE_TOPIC, [...byParent.keys()]);
  return contacts.map(({ active, revoked, inviteStatus, ...contact }) => ({
    ...contact,
    link: revoked ? 'revoked' : !active ? 'none' : inviteStatus === 'accepted' ? 'opened' : 'notOpened',
    mail: (active && mails.get(contact.id)) || null,
    // A child with a planned move shows once, in the earlier class.
    children: (byParent.get(contact.id) ?? [])
      .filter((row, at, rows) => rows[at - 1]?.id !== row.id)
      .map((row) => ({ id: row.id, name: fullName(row), classId: row.classId, className: row.className })),
  }));
}

export async function listPartedContacts(db: Scope): Promise<PartedContact[]> {
  const rows = await db
    .from('parentSettings')
    .innerJoin('parents as joined', 'joined.id', 'parentSettings.partedFromId')
    .innerJoin('childParents', 'childParents.parentId', 'parentSettings.parentId')
    .innerJoin('children', 'children.id', 'childParents.childId')
    .select(['joined.id', 'email', 'phone', 'firstName', 'lastName'])
    .where('partedFromId', 'is not', null)
    .orderBy('lastName')
    .orderBy('firstName')
    .execute();
  const contacts = new Map<string, PartedContact>();
  for (const { id, email, phone, ...child } of rows) {
    const contact = contacts.get(id) ?? { id, email, phone, childNames: [] };
    contact.childNames.push(fullName(child));
    contacts.set(id, contact);
  }
  return [...contacts.values()];
}
