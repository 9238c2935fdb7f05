import type { EventPage } from '@rollbook/core/events/api';
import { takesAnswers } from '@rollbook/core/events/rules';
import { eventFaults, type Answer, type Invitation } from '@rollbook/core/events/schema';
import { translator } from '@rollbook/core/locales/translator';
import { faults } from '@rollbook/core/shared/faults';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { ParentCaller } from '#platform/http/callers';
import { invitees, pageOf, selectEvents } from './queries';

const invitationsOf = (db: Scope, parentId: string) => invitees(db).where('childParents.parentId', '=', parentId);

export async function listInvitations(db: Scope, { parentId, language }: ParentCaller, page: EventPage, now: Date) {
  const events = selectEvents(db).where('events.id', 'in', invitationsOf(db, parentId).select('eventClasses.eventId'));
  const { items, next } = await pageOf(events, page, now);
  if (items.length === 0) return { items: [] };
  const ids = items.map((event) => event.id);
  const answers = await db
    .from('rsvps')
    .selectAll()
    .where('parentId', '=', parentId)
    .where('eventId', 'in', ids)
    .execute();
  const reminders = await db
    .from('eventReminders')
    .selectAll()
    .where('parentId', '=', parentId)
    .where('eventId', 'in', ids)
    .execute();
  const invitations = items.map((event): Invitation => {
    const sentAt = reminders.find((each) => each.eventId === event.id)?.sentAt;
    return {
      ...event,
      answer: answers.find((each) => each.eventId === event.id)?.answer ?? null,
      open: takesAnswers(event, now),
      reminder: sentAt
        ? { body: translator('eventWords', language)('reminder', { title: event.title }), sentAt }
        : null,
    };
  });
  return { items: invitations, next };
}

export async function answerInvitation(db: WriteScope, parentId: string, eventId: string, answer: Answer, now: Date) {
  await db.lock('events', eventId);
  const event = await invitationsOf(db, parentId)
    .select(['start', 'rsvpDeadline'])
    .where('eventClasses.eventId', '=', eventId)
    .executeTakeFirst();
  if (!event) throw faults.notFound();
  if (!takesAnswers(event, now)) throw eventFaults.answersClosed();

  const given = { answer, answeredAt: now.toISOString() };
  await db
    .insertInto('rsvps', [{ eventId, parentId, ...given }])
    .onConflict((conflict) => conflict.columns(['eventId', 'parentId']).doUpdateSet(given))
    .execute();
  const classes = await db.from('eventClasses').select('classId').where('eventId', '=', eventId).execute();
  for (const { classId } of classes) db.publish({ type: 'rsvp.changed', classId, eventId });
  return { eventId, parentId, ...given };
}
