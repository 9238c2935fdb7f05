import { randomUUID } from 'node:crypto';
import { classFaults } from '@rollbook/core/classes/schema';
import { takesAnswers } from '@rollbook/core/events/rules';
import { eventFaults, type EventInput, type FollowUp, type SchoolEvent } from '@rollbook/core/events/schema';
import { chunks, unique } from '@rollbook/core/shared/collections';
import { faults } from '@rollbook/core/shared/faults';
import { visibleClasses } from '#features/classes/access';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { after, HOUR } from '#platform/time';
import { mailGuests } from './mail';
import { loadEventDetail, loadGuests, requireEvent, toOccasion, type Guest } from './queries';
import { storedTimes } from './times';

declare module '#platform/database/changes' {
  interface Changes {
    /** An event was made or edited. `authorId` is a user. */
    eventSaved: { eventId: string; title: string; classIds: string[]; authorId: string; now: Date };
  }
}

interface Call {
  app: App;
  db: WriteScope;
  caller: Staff;
  now: Date;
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

/** Makes these the event's classes, each with a post in its newsfeed. */
async function setClasses({ db, caller, now }: Call, eventId: string, title: string, classIds: string[]) {
  await db.delete('eventClasses').where('eventId', '=', eventId).execute();
  await db.insert(
    'eventClasses',
    classIds.map((classId) => ({ eventId, classId })),
  );
  await db.announce('eventSaved', { eventId, title, classIds, authorId: caller.userId, now });
}

export async function createEvent(call: Call, { id = randomUUID(), ...input }: EventInput & { id?: string }) {
  const { app, db, caller, now } = call;
  const { classIds, row } = await checked(call, input);
  const created = await db
    .insertInto('events', [{ id, ...row }])
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  // A retry whose first answer was lost. The form may have been changed in between.
  if (!created) return updateEvent(call, id, input);
  await setClasses(call, id, row.title, classIds);
  await mailGuests(db, app, 'invitation', toOccasion({ id, ...row }), await loadGuests(db, id), now);
  return loadEventDetail(db, caller, id);
}

const without = (guests: Guest[], others: Guest[]) => {
  const ids = new Set(others.map((guest) => guest.id));
  return guests.filter((guest) => !ids.has(guest.id));
};

export async function updateEvent(call: Call, id: string, input: EventInput) {
  const { app, db, caller, now } = call;
  const before = await lockOwnEvent(call, id);
  const { classIds, row } = await checked(call, input, before.classIds);
  const earlierGuests = await loadGuests(db, id);
  await db.update('events').set(row).where('id', '=', id).execute();
  await setClasses(call, id, row.title, classIds);

  const event = toOccasion({ id, ...row });
  const guests = await loadGuests(db, id);
  const newcomers = without(guests, earlierGuests);
  await mailGuests(db, app, 'invitation', event, newcomers, now);
  await mailGuests(db, app, 'cancellation', before, without(earlierGuests, guests), now);
  if (event.start !== before.start || event.end !== before.end || event.place !== before.place)
    await mailGuests(db, app, 'change', event, without(guests, newcomers), now);
  return loadEventDetail(db, caller, id);
}

export async function deleteEvent(call: Call, id: string) {
  const { app, db, now } = call;
  const event = await lockOwnEvent(call, id);
  await mailGuests(db, app, 'cancellation', event, await loadGuests(db, id), now);
  await db.delete('events').where('id', '=', id).execute();
  for (const classId of event.classIds) db.publish({ type: 'post.changed', classId });
}

/** A parent is reminded at most once an hour, so that a double tap or two colleagues send one message. */
export async function remindNonResponders(call: Call, eventId: string): Promise<FollowUp> {
  const { app, db, now } = call;
  const event = await lockOwnEvent(call, eventId);
  if (!takesAnswers(event, now)) throw eventFaults.answersClosed();
  const silent = (await loadGuests(db, eventId)).filter((guest) => !guest.answer);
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
