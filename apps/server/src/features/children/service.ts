import { firstBookings } from '@rollbook/core/children/bookings';
import {
  childFaults,
  MAX_CONTACTS,
  type ChildChange,
  type ContactInput,
  type NewChild,
} from '@rollbook/core/children/schema';
import { withStart } from '@rollbook/core/enrolments/rules';
import type { Language } from '@rollbook/core/locales/languages';
import { chunks } from '@rollbook/core/shared/collections';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { mergeEdit } from '@rollbook/core/shared/merge-edit';
import { v7 as risingId } from 'uuid';
import { requireActiveClass } from '#features/classes/access';
import { loadTodays } from '#features/classes/queries';
import { touchClasses } from '#features/classes/versions';
import { enrolmentsOf } from '#features/enrolments/queries';
import type { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { bookDays } from './bookings';
import { contactRows, refuseClashes, replaceContacts, resolveContacts } from './contacts';
import { refuseDouble } from './doubles';
import { changeEnrolments } from './enrolments';
import { loadChild } from './queries';

declare module '#platform/database/changes' {
  interface Changes {
    /** These contacts were taken off a child. `invoicesTo` is the parent who takes over their open invoices, or `ask`. */
    contactsRemoved: { childId: string; parentIds: string[]; invoicesTo: string | null; userId: string; now: Date };
  }
}

/** The classes whose registers show these parents. */
async function classesOfParents(db: WriteScope, parentIds: string[]) {
  const classIds: string[] = [];
  for (const ids of chunks(parentIds, 500)) {
    const rows = await db
      .from('childParents')
      .innerJoin('enrolments', 'enrolments.childId', 'childParents.childId')
      .select('classId')
      .distinct()
      .where('parentId', 'in', ids)
      .execute();
    classIds.push(...rows.map((row) => row.classId));
  }
  return classIds;
}

/** Stores any number of checked children with their enrolments and contacts. It invites nobody. */
export async function addChildren(db: WriteScope, drafts: (NewChild & { startsOn: LocalDate })[], language: Language) {
  await db.lock('institutions', db.institutionId);
  const contacts = drafts.flatMap((draft) => draft.parents);
  const { idOf, clashes, newParentIds, completedIds } = await resolveContacts(db, contacts, language);
  await touchClasses(db, [...drafts.map((draft) => draft.classId), ...(await classesOfParents(db, completedIds))]);
  // Rising ids put a batch on a few pages of each index. With random ones, an import spends most of its time committing.
  const children = drafts.map((draft) => ({ ...draft, id: draft.id ?? risingId() }));
  await db.insert(
    'children',
    children.map(({ id, classId, firstName, lastName, birthDate, bookedDays = null, careNote = null }) => ({
      id,
      classId,
      firstName,
      lastName,
      birthDate,
      bookings: JSON.stringify(firstBookings(bookedDays)),
      careNote,
    })),
  );
  await db.insert(
    'enrolments',
    children.map(({ id, classId, startsOn }) => ({ childId: id, classId, from: startsOn, to: null })),
  );
  await db.insert(
    'childParents',
    children.flatMap(({ id, parents }) =>
      contactRows(
        id,
        parents.map((contact) => idOf.get(contact)),
      ),
    ),
  );
  db.publish({ type: 'workspace.changed' });
  return { childIds: children.map((child) => child.id), newParentIds, clashes };
}

/** `invoicesTo` with a parent's id for its position. Merging with a colleague's edit may have moved that contact. */
function newPayer({ invoicesTo = null, parents }: ChildChange, merged: ContactInput[], ids: (string | undefined)[]) {
  if (typeof invoicesTo !== 'number') return invoicesTo;
  const chosen = parents[invoicesTo];
  const id = ids[merged.findIndex((contact) => contact === chosen || (contact.id && contact.id === chosen?.id))];
  if (!id) throw faults.badValue({ field: 'invoicesTo' });
  return id;
}

/** Answers the ids of the parents to invite. */
export async function changeChild(db: WriteScope, caller: Staff, id: string, change: ChildChange, now: Date) {
  await db.lock('institutions', db.institutionId);
  const child = await loadChild(db, id);
  const enrolments = await enrolmentsOf(db, [id]);
  const edit = mergeEdit({ ...child, startsOn: enrolments[0]?.from }, change, { parents: 'records' });
  const { classId = child.classId, careNote = child.careNote, bookedDays = child.bookedDays } = edit;
  const { firstName, lastName, birthDate, startsOn, parents } = edit;
  if (classId !== child.classId) throw childFaults.classChangesByMove({ field: 'classId' });
  if (parents.length > MAX_CONTACTS) throw childFaults.tooManyContacts();
  await db.update('children').set({ firstName, lastName, birthDate, careNote }).where('id', '=', id).execute();

  const { parentIds, invited, changed } = await replaceContacts(db, child, parents, caller.language);
  const removed = child.parentIds.filter((parentId) => !parentIds.includes(parentId));
  if (removed.length > 0) {
    const invoicesTo = newPayer(change, parents, parentIds);
    await db.announce('contactsRemoved', { childId: id, parentIds: removed, invoicesTo, userId: caller.userId, now });
  }

  await touchClasses(db, [
    classId,
    ...enrolments.map((each) => each.classId),
    ...(await classesOfParents(db, changed)),
  ]);
  if (startsOn && startsOn !== enrolments[0]?.from) {
    if (enrolments.length === 0) await requireActiveClass(db, caller, classId, now);
    const before = enrolments[0]?.from ?? startsOn;
    const from = before < startsOn ? before : startsOn;
    await changeEnrolments(db, { childIds: [id], from }, (held) => withStart(held, classId, startsOn), now);
  }
  if (String(bookedDays) !== String(child.bookedDays)) {
    const todayIn = await loadTodays(db, [classId], now);
    await bookDays(db, { childIds: [id], bookedDays, from: todayIn(classId) }, now);
  }
  return invited;
}

/** Answers the ids of the parents to invite. An id that is already stored is a repeat, and edits that child. */
export async function addChild(db: WriteScope, caller: Staff, draft: NewChild & { id: string }, now: Date) {
  await db.lock('institutions', db.institutionId);
  const { today } = await requireActiveClass(db, caller, draft.classId, now);
  if (await db.isStored('children', draft.id)) return changeChild(db, caller, draft.id, draft, now);
  if (draft.warnOfDouble) await refuseDouble(db, draft);
  const added = await addChildren(db, [{ ...draft, startsOn: draft.startsOn ?? today }], caller.language);
  refuseClashes(draft.parents, added.clashes);
  return added.newParentIds;
}
