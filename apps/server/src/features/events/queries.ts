import { fullName } from '@rollbook/core/children/names';
import type { EventPage } from '@rollbook/core/events/api';
import type { EventDetail, NamedGuest, Occasion, SchoolEvent } from '@rollbook/core/events/schema';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import { addDays, type DateRange } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { sql, type InferResult } from 'kysely';
import { visibleClasses } from '#features/classes/access';
import { hasJoinedBy, hasNotLeftBy } from '#features/media/audience';
import type { App } from '#platform/app';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { canMail } from '#platform/outbox/mail';
import { after, DAY } from '#platform/time';
import { MAX_EVENT_DAYS, wallClockOf } from './times';

const PAGE_SIZE = 50;

export const selectEvents = (db: Scope) =>
  db.from('events').select(['events.id', 'title', 'start', 'end', 'place', 'description', 'rsvpDeadline', 'timeZone']);

type Events = ReturnType<typeof selectEvents>;

export function toOccasion(row: InferResult<Events>[number]): Occasion {
  const local = (instant: string) => wallClockOf(instant, row.timeZone);
  const rsvpDeadline = row.rsvpDeadline ? local(row.rsvpDeadline) : null;
  return { ...row, local: { start: local(row.start), end: local(row.end), rsvpDeadline } };
}

/** The id of the event in the enclosing query. */
const outerEventId = sql.ref<string>('events.id');

/**
 * Who is invited: the contacts of the children who are in an event's classes on its first day, or will start in them.
 * Pass `now` unless the events are over. A parent has a row for each such child, so select distinct ones. The event is
 * joined as `invitedTo`.
 */
export const invitees = (db: Scope, now?: Date) =>
  db
    .from('eventClasses')
    .innerJoin('events as invitedTo', 'invitedTo.id', 'eventClasses.eventId')
    .innerJoin('enrolments', 'enrolments.classId', 'eventClasses.classId')
    .innerJoin('childParents', 'childParents.childId', 'enrolments.childId')
    .where(hasNotLeftBy('invitedTo.firstDay'))
    .where((eb) =>
      eb.or([...(now ? [eb('invitedTo.end', '>=', now.toISOString())] : []), hasJoinedBy('invitedTo.firstDay')]),
    );

const inviteeIds = (db: Scope, eventId: string, now: Date) =>
  invitees(db, now).select('childParents.parentId').where('eventClasses.eventId', '=', eventId);

/** The invited parents, each once, with the answer and the time of the last reminder. */
export const loadGuests = (db: Scope, eventId: string, now: Date) =>
  db
    .from('parents')
    .leftJoin('rsvps', (join) => join.onRef('rsvps.parentId', '=', 'parents.id').on('rsvps.eventId', '=', eventId))
    .leftJoin('eventReminders as reminders', (join) =>
      join.onRef('reminders.parentId', '=', 'parents.id').on('reminders.eventId', '=', eventId),
    )
    .select(['parents.id', 'email', 'language', 'answer', 'sentAt as remindedAt'])
    .where('parents.id', 'in', inviteeIds(db, eventId, now))
    .execute();

export type Guest = Awaited<ReturnType<typeof loadGuests>>[number];

export async function pageOf(events: Events, { when, cursor }: EventPage, now: Date) {
  const past = when === 'past';
  let query = events.orderBy('start', past ? 'desc' : 'asc').orderBy('events.id', past ? 'desc' : 'asc');
  if (when) query = query.where('end', past ? '<' : '>=', now.toISOString());
  // The bounds on `start` change no answer. They let its index skip the rest of history.
  if (when) query = query.where('start', past ? '<' : '>=', after(now, past ? 0 : -(MAX_EVENT_DAYS + 1) * DAY));
  if (cursor) {
    const [start = '', id = ''] = cursor.split('_');
    query = query.where((eb) => eb(eb.refTuple('start', 'events.id'), past ? '<' : '>', eb.tuple(start, id)));
  }
  const rows = await query.limit(PAGE_SIZE + 1).execute();
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE).map(toOccasion), next: last && `${last.start}_${last.id}` };
}

async function withClasses(db: Scope, events: Occasion[]): Promise<SchoolEvent[]> {
  if (events.length === 0) return [];
  const ids = events.map((event) => event.id);
  const links = await db.from('eventClasses').selectAll().where('eventId', 'in', ids).orderBy('classId').execute();
  const byEvent = groupBy(links, (link) => link.eventId);
  return events.map((event) => ({ ...event, classIds: (byEvent.get(event.id) ?? []).map((link) => link.classId) }));
}

type Filter = EventPage & Partial<DateRange> & { locationId?: string };

export async function listEvents(db: Scope, caller: Staff, { locationId, from, to, ...page }: Filter, now: Date) {
  let classes = visibleClasses(db, caller).innerJoin('eventClasses', 'eventClasses.classId', 'classes.id');
  if (locationId) classes = classes.where('locationId', '=', locationId);
  let events = selectEvents(db).where((eb) => eb.exists(classes.select('eventId').where('eventId', '=', outerEventId)));
  if (from) events = events.where('lastDay', '>=', from).where('start', '>=', addDays(from, -MAX_EVENT_DAYS - 1));
  if (to) events = events.where('firstDay', '<=', to).where('start', '<', addDays(to, 2));
  const { items, next } = await pageOf(events, page, now);
  return { items: await withClasses(db, items), next };
}

/** The event, if one of its classes is the caller's. */
export async function requireEvent(db: Scope, caller: Staff, id: string) {
  const rows = await selectEvents(db).where('events.id', '=', id).execute();
  const event = found((await withClasses(db, rows.map(toOccasion)))[0]);
  const own = await visibleClasses(db, caller).select('classes.id').where('classes.id', 'in', event.classIds).execute();
  if (own.length === 0) throw faults.forbidden();
  return { ...event, editable: own.length === event.classIds.length };
}

export interface Reading {
  app: App;
  db: Scope;
  caller: Staff;
  now: Date;
}

export async function loadEventDetail({ app, db, caller, now }: Reading, id: string): Promise<EventDetail> {
  const event = await requireEvent(db, caller, id);
  const guests = await loadGuests(db, id, now);
  const count = (answer: Guest['answer']) => guests.filter((guest) => guest.answer === answer).length;
  const reminders = guests.flatMap((guest) => guest.remindedAt ?? []).sort();
  const counts = { yes: count('yes'), no: count('no'), noAnswer: count(null) };
  const notEmailed = guests.filter((guest) => !guest.email || !canMail(app)).length;
  return { ...event, counts, remindedAt: reminders.at(-1) ?? null, notEmailed };
}

export async function listRsvps({ db, caller, now }: Reading, eventId: string) {
  await requireEvent(db, caller, eventId);
  const classIds = visibleClasses(db, caller).select('classes.id');
  return db
    .from('rsvps')
    .select(['eventId', 'parentId', 'answer', 'answeredAt'])
    .where('eventId', '=', eventId)
    .where('parentId', 'in', inviteeIds(db, eventId, now).where('eventClasses.classId', 'in', classIds))
    .orderBy('answeredAt')
    .execute();
}

/** A teacher gets only the families of the teacher's own classes. */
export async function listNamedGuests({ db, caller, now }: Reading, eventId: string): Promise<NamedGuest[]> {
  await requireEvent(db, caller, eventId);
  const rows = await invitees(db, now)
    .innerJoin('parents', 'parents.id', 'childParents.parentId')
    .innerJoin('children', 'children.id', 'childParents.childId')
    .leftJoin('rsvps', (join) => join.onRef('rsvps.parentId', '=', 'parents.id').on('rsvps.eventId', '=', eventId))
    .select(['parents.id as parentId', 'parents.name', 'children.firstName', 'children.lastName', 'answer'])
    .where('eventClasses.eventId', '=', eventId)
    .where('eventClasses.classId', 'in', visibleClasses(db, caller).select('classes.id'))
    .orderBy('parents.id')
    .orderBy('children.firstName')
    .execute();
  return [...groupBy(rows, (row) => row.parentId)].map(([parentId, own]) => ({
    parentId,
    name: own[0]?.name ?? '',
    childNames: unique(own.map(fullName)),
    answer: own[0]?.answer ?? null,
  }));
}
