import type { EventPage } from '@rollbook/core/events/api';
import { takesAnswers } from '@rollbook/core/events/rules';
import { eventFaults, type Answer, type Invitation, type Occasion } from '@rollbook/core/events/schema';
import { translator } from '@rollbook/core/locales/translator';
import { dateIn } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { welcomeNewcomers } from '#features/media/audience';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { ParentCaller } from '#platform/http/callers';
import { listCancelled } from './cancellations';
import { invitees, pageOf, selectEvents, toOccasion } from './queries';
import { wallClockOf } from './times';

const invitationsOf = (db: Scope, parentId: string, now: Date) =>
  invitees(db, now).where('childParents.parentId', '=', parentId);

const eventsOf = (db: Scope, parentId: string, now: Date) =>
  selectEvents(db).where('events.id', 'in', invitationsOf(db, parentId, now).select('eventClasses.eventId'));

async function toInvitations(db: Scope, { parentId, language }: ParentCaller, items: Occasion[], now: Date) {
  if (items.length === 0) return [];
  const ids = items.map((event) => event.id);
  const changes = await db.from('events').select(['id', 'changedAt', 'earlierStart']).where('id', 'in', ids).execute();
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
  return items.map((event): Invitation => {
    const sentAt = reminders.find((each) => each.eventId === event.id)?.sentAt;
    const { changedAt, earlierStart } = changes.find((each) => each.id === event.id) ?? {};
    return {
      ...event,
      change: changedAt
        ? { at: changedAt, earlierStart: earlierStart ? wallClockOf(earlierStart, event.timeZone) : null }
        : null,
      answer: answers.find((each) => each.eventId === event.id)?.answer ?? null,
      open: takesAnswers(event, now),
      reminder: sentAt
        ? { body: translator('eventWords', language)('reminder', { title: event.title }), sentAt }
        : null,
    };
  });
}

export async function listInvitations(db: Scope, parent: ParentCaller, page: EventPage, now: Date) {
  const { items, next } = await pageOf(eventsOf(db, parent.parentId, now), page, now);
  const cancelled = page.when === 'past' || page.cursor ? [] : await listCancelled(db, parent.parentId, now);
  return { items: await toInvitations(db, parent, items, now), next, cancelled };
}

export async function findInvitation(db: Scope, parent: ParentCaller, eventId: string, now: Date) {
  const rows = await eventsOf(db, parent.parentId, now).where('events.id', '=', eventId).execute();
  return (await toInvitations(db, parent, rows.map(toOccasion), now)).at(0);
}

/** How many invitations still take an answer that the parent has not given. */
export async function countOpenInvitations(db: Scope, parentId: string, now: Date) {
  const unanswered = await invitationsOf(db, parentId, now)
    .select(['eventClasses.eventId', 'start', 'rsvpDeadline'])
    .distinct()
    .where('invitedTo.end', '>=', now.toISOString())
    .where('eventClasses.eventId', 'not in', db.from('rsvps').select('eventId').where('parentId', '=', parentId))
    .execute();
  return unanswered.filter((event) => takesAnswers(event, now)).length;
}

export async function answerInvitation(db: WriteScope, parentId: string, eventId: string, answer: Answer, now: Date) {
  await db.lock('events', eventId);
  const event = await invitationsOf(db, parentId, now)
    .select(['start', 'rsvpDeadline', 'timeZone'])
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
  const classIds = classes.map((each) => each.classId);
  await welcomeNewcomers(db, classIds, dateIn(event.timeZone, now));
  for (const classId of classIds) db.publish({ type: 'rsvp.changed', classId, eventId });
  return { eventId, parentId, ...given };
}
