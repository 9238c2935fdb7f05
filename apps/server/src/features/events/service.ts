import { randomUUID } from 'node:crypto';
import { classFaults } from '@rollbook/core/classes/schema';
import { joinMoment, takesAnswers } from '@rollbook/core/events/rules';
import {
  eventFaults,
  type EventChange,
  type EventInput,
  type FollowUp,
  type Occasion,
  type SchoolEvent,
} from '@rollbook/core/events/schema';
import { chunks, unique } from '@rollbook/core/shared/collections';
import { faults } from '@rollbook/core/shared/faults';
import { mergeEdit } from '@rollbook/core/shared/merge-edit';
import { visibleClasses } from '#features/classes/access';
import type { WriteScope } from '#platform/database/scope';
import { after, HOUR } from '#platform/time';
import { forgetCancellation, noteCancellation } from './cancellations';
import { mailGuests } from './mail';
import { loadEventDetail, loadGuests, requireEvent, toOccasion, type Guest, type Reading } from './queries';
import { storedTimes } from './times';

declare module '#platform/database/changes' {
  interface Changes {
    /** An event was made or edited. `authorId` is a user. */
    eventSaved: {
      eventId: string;
      title: string;
      classIds: string[];
      addedClassIds: string[];
      authorId: string;
      now: Date;
    };
  }
}

interface Call extends Reading {
  db: WriteScope;
}

/** Checks the audience and the times. A class that was archived since it was invited may stay. */
async function checked({ db, caller }: Call, input: EventInput, invited: string[] = []) {
  const classIds = unique(input.classIds);
  const classes = await visibleClasses(db, caller)
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['classes.id', 'archived', 'timeZone'])
    .where('classes.id', 'in', classIds)
    .execute();
  if (classes.length < classIds.length) throw faults.forbidden();
  if (classes.some(({ id, archived }) => archived && !invited.includes(id)))
    throw classFaults.classArchived({ field: 'classIds' });
  const [timeZone, another] = unique(classes.map((each) => each.timeZone));
  if (!timeZone || another) throw eventFaults.mixedTimeZones({ field: 'classIds' });
  const { title, place, description } = input;
  return { classIds, row: { title, place, description, ...storedTimes(input, timeZone) } };
}

async function lockOwnEvent({ db, caller }: Call, id: string): Promise<SchoolEvent> {
  await db.lock('events', id);
  const event = await requireEvent(db, caller, id);
  if (!event.editable) throw faults.forbidden();
  return event;
}

/** Makes these the event's classes. Each that was not among the `earlier` ones gets a post in its newsfeed. */
async function setClasses(
  { db, caller, now }: Call,
  eventId: string,
  title: string,
  classIds: string[],
  earlier: string[] = [],
) {
  await db.delete('eventClasses').where('eventId', '=', eventId).execute();
  await db.insert(
    'eventClasses',
    classIds.map((classId) => ({ eventId, classId })),
  );
  const addedClassIds = classIds.filter((classId) => !earlier.includes(classId));
  await db.announce('eventSaved', { eventId, title, classIds, addedClassIds, authorId: caller.userId, now });
}

export async function createEvent(call: Call, { id = randomUUID(), ...input }: EventInput & { id?: string }) {
  const { app, db, now } = call;
  const { classIds, row } = await checked(call, input);
  const created = await db
    .insertInto('events', [{ id, ...row }])
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  // A retry whose first answer was lost. The form may have been changed in between.
  if (!created) return updateEvent(call, id, input);
  await setClasses(call, id, row.title, classIds);
  await mailGuests(db, app, 'invitation', toOccasion({ id, ...row }), await loadGuests(db, id, now), now);
  return loadEventDetail(call, id);
}

const without = (guests: Guest[], others: Guest[]) => {
  const ids = new Set(others.map((guest) => guest.id));
  return guests.filter((guest) => !ids.has(guest.id));
};

function merged({ local: { start, end, rsvpDeadline }, ...event }: SchoolEvent, edit: EventChange): EventInput {
  const times = {
    start: joinMoment(start),
    end: joinMoment(end),
    rsvpDeadline: rsvpDeadline && joinMoment(rsvpDeadline),
  };
  const input = mergeEdit({ ...event, ...times }, edit, { classIds: 'set' });
  if (input.classIds.length === 0) throw faults.invalid({ fields: { classIds: 'chooseOne' } });
  return input;
}

async function cancelFor({ app, db, now }: Call, event: Occasion, guests: Guest[]) {
  await noteCancellation(db, event, guests, now);
  await mailGuests(db, app, 'cancellation', event, guests, now);
}

/** What the guests must hear of. Correcting an event to a time that is over moves nothing, and keeps its answers. */
function changeBetween(before: Occasion, event: Occasion, now: Date) {
  if (event.local.start.date !== before.local.start.date && event.end >= now.toISOString()) return 'move';
  return event.start !== before.start || event.end !== before.end || event.place !== before.place
    ? 'change'
    : undefined;
}

/** An answer was for the old day. A deadline that has passed goes too, or nobody could answer again. */
async function askAgain({ db, now }: Call, before: Occasion, event: Occasion) {
  const eventId = event.id;
  const rsvpDeadline = takesAnswers(event, now) ? event.rsvpDeadline : null;
  await db.delete('rsvps').where('eventId', '=', eventId).execute();
  await db.delete('eventReminders').where('eventId', '=', eventId).execute();
  await db.update('events').set({ earlierStart: before.start, rsvpDeadline }).where('id', '=', eventId).execute();
}

export async function updateEvent(call: Call, id: string, edit: EventChange) {
  const { app, db, now } = call;
  const before = await lockOwnEvent(call, id);
  const { classIds, row } = await checked(call, merged(before, edit), before.classIds);
  const earlierGuests = await loadGuests(db, id, now);
  const edited = toOccasion({ id, ...row });
  const change = changeBetween(before, edited, now);
  await db
    .update('events')
    .set({ ...row, changedAt: change && now.toISOString() })
    .where('id', '=', id)
    .execute();
  if (change === 'move') await askAgain(call, before, edited);
  await setClasses(call, id, row.title, classIds, before.classIds);

  const event = await loadEventDetail(call, id);
  const guests = await loadGuests(db, id, now);
  const newcomers = without(guests, earlierGuests);
  await forgetCancellation(db, id, newcomers);
  await mailGuests(db, app, 'invitation', event, newcomers, now);
  await cancelFor(call, before, without(earlierGuests, guests));
  if (change) await mailGuests(db, app, change, event, without(guests, newcomers), now);
  if (change === 'move') for (const classId of classIds) db.publish({ type: 'rsvp.changed', classId, eventId: id });
  return event;
}

export async function deleteEvent(call: Call, id: string) {
  const { db, now } = call;
  const event = await lockOwnEvent(call, id);
  await cancelFor(call, event, await loadGuests(db, id, now));
  await db.delete('events').where('id', '=', id).execute();
  for (const classId of event.classIds) db.publish({ type: 'post.changed', classId });
}

/** A parent is reminded at most once an hour, so that a double tap or two colleagues send one message. */
export async function remindNonResponders(call: Call, eventId: string): Promise<FollowUp> {
  const { app, db, now } = call;
  const event = await lockOwnEvent(call, eventId);
  if (!takesAnswers(event, now)) throw eventFaults.answersClosed();
  const silent = (await loadGuests(db, eventId, now)).filter((guest) => !guest.answer);
  const due = silent.filter(({ remindedAt }) => !remindedAt || remindedAt <= after(now, -HOUR));
  if (due.length === 0 && silent.length > 0) throw eventFaults.justReminded();

  const sentAt = now.toISOString();
  for (const guests of chunks(due, 500)) {
    await db
      .insertInto(
        'eventReminders',
        guests.map(({ id: parentId }) => ({ eventId, parentId, sentAt })),
      )
      .onConflict((conflict) => conflict.columns(['eventId', 'parentId']).doUpdateSet({ sentAt }))
      .execute();
  }
  return { sent: due.length, emailed: await mailGuests(db, app, 'reminder', event, due, now) };
}
