import { fullName } from '@rollbook/core/children/names';
import { keysOf } from '#features/children/contact-book';
import { childrenOfParents } from '#features/children/queries';
import { requireParent } from '#features/parents/links';
import type { WriteScope } from '#platform/database/scope';
import { found } from '#platform/http/route';
import { forgetMail, NO_NAME } from './hiding';
import { addRequest, openRequestFor } from './store';

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

async function forgetDecisionMail(db: WriteScope, column: 'childId' | 'parentId', id: string) {
  await forgetMail(db, idsOf(await db.from('absenceRequests').select('id').where(column, '=', id).execute()));
}

/** An emergency SMS has the parent as its subject, and its thread's id at the end of its topic. */
async function forgetSms(db: WriteScope, conversationId: string) {
  await db.unscoped
    .deleteFrom('outbox')
    .where('subjectId', 'in', db.from('emergencySms').select('parentId').where('conversationId', '=', conversationId))
    .where('topic', 'like', `%${conversationId}`)
    .execute();
}

/** Takes a parent off her children's contacts, and ends her link and all mail to her. */
async function hideParent(db: WriteScope, id: string, now: Date, locationId?: string) {
  const { name, email, phone } = await requireParent(db, id);
  const familyIds = (await childrenOfParents(db, [id])).map(({ childId }) => childId);
  await db.delete('childParents').where('parentId', '=', id).execute();
  await db
    .update('parents')
    .set({ name: NO_NAME, email: null, phone: null, linkHash: null, linkMakerId: null })
    .where('id', '=', id)
    .execute();
  await db.update('billingPlans').set({ parentId: null }).where('parentId', '=', id).execute();
  const entries = db.from('invoiceLog').innerJoin('invoices', 'invoices.id', 'invoiceLog.invoiceId');
  await forgetMail(db, [id, ...idsOf(await entries.select('invoiceLog.id').where('parentId', '=', id).execute())]);
  await forgetDecisionMail(db, 'parentId', id);
  const hidden = { name, email, phone, familyIds };
  return addRequest(db, { kind: 'parent', subjectId: id, institutionId: db.institutionId, locationId, hidden }, now);
}

/** A contact who was taken off a child and entered again has left an earlier record, which no screen leads to. */
async function earlierRecordsOf(db: WriteScope, id: string) {
  const parent = await requireParent(db, id);
  const childless = await db
    .from('parents')
    .select(['id', 'name', 'email', 'phone'])
    .where((eb) => eb('email', '=', parent.email).or('phone', '=', parent.phone))
    .where('id', 'not in', db.from('childParents').select('parentId'))
    .execute();
  return childless.filter((each) => each.id !== id && keysOf(each).some((key) => keysOf(parent).includes(key)));
}

/** Call it under the institution's lock. A repeat answers the first request. */
export async function requestForParent(db: WriteScope, id: string, now: Date, locationId?: string) {
  for (const record of await earlierRecordsOf(db, id)) await hideParent(db, record.id, now, locationId);
  return (await openRequestFor(db, id)) ?? hideParent(db, id, now, locationId);
}

/** Takes a child off every register and list. A contact is kept only for a child, so one with no other child goes too. */
export async function requestForChild(db: WriteScope, id: string, now: Date) {
  const child = found(
    await db
      .from('children')
      .innerJoin('classes', 'classes.id', 'children.classId')
      .select(['firstName', 'lastName', 'locationId'])
      .where('children.id', '=', id)
      .executeTakeFirst(),
  );
  const earlier = await openRequestFor(db, id);
  if (earlier) return earlier;

  const { locationId } = child;
  const contacts = await db.from('childParents').select('parentId as id').where('childId', '=', id).execute();
  const siblings = (await childrenOfParents(db, idsOf(contacts))).filter(({ childId }) => childId !== id);
  for (const contact of contacts)
    if (!siblings.some(({ parentId }) => parentId === contact.id))
      await requestForParent(db, contact.id, now, locationId);

  for (const table of ['childParents', 'enrolments', 'billingPlans'] as const)
    await db.delete(table).where('childId', '=', id).execute();
  await db.update('children').set({ firstName: NO_NAME, lastName: NO_NAME }).where('id', '=', id).execute();
  await forgetDecisionMail(db, 'childId', id);
  // A thread with no last message is in nobody's list.
  const threads = await db
    .update('conversations')
    .set({ lastMessageId: 0 })
    .where('childId', '=', id)
    .returning('id')
    .execute();
  for (const thread of threads) await forgetSms(db, thread.id);
  const hidden = { name: fullName(child), familyIds: siblings.map(({ childId }) => childId) };
  return addRequest(db, { kind: 'child', subjectId: id, institutionId: db.institutionId, locationId, hidden }, now);
}
