import type { Answer } from '@rollbook/core/events/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { index, ownedTable, partOf, primary, required, type Migration } from '#platform/database/migrations';
import type { Owned } from '#platform/database/tables';

declare module '#platform/database/tables' {
  interface Tables {
    events: Owned & {
      id: string;
      title: string;
      start: string;
      end: string;
      place: string | null;
      description: string | null;
      rsvpDeadline: string | null;
      /** The zone that its times were given in, and its first and last day there. */
      timeZone: string;
      firstDay: LocalDate;
      lastDay: LocalDate;
      /** When its time or place last changed, and its start before it last moved to another day. */
      changedAt: string | null;
      earlierStart: string | null;
    };
    /** What a parent's page says of an event that was deleted, or to which the parent is no longer invited. */
    cancelledInvitations: Owned & Record<'parentId' | 'eventId' | 'title' | 'start' | 'end' | 'timeZone', string>;
    eventClasses: Owned & { eventId: string; classId: string };
    rsvps: Owned & { eventId: string; parentId: string; answer: Answer; answeredAt: string };
    /** The latest follow-up message to a parent. */
    eventReminders: Owned & { eventId: string; parentId: string; sentAt: string };
  }
}

export const eventsMigration: Migration = async (db) => {
  await ownedTable(db, 'events')
    .addColumn('id', 'text', primary)
    .addColumn('title', 'text', required)
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .addColumn('place', 'text')
    .addColumn('description', 'text')
    .addColumn('rsvpDeadline', 'text')
    .addColumn('timeZone', 'text', required)
    .addColumn('firstDay', 'text', required)
    .addColumn('lastDay', 'text', required)
    .execute();
  await index(db, 'events', ['institutionId', 'start', 'id']).execute();
  await ownedTable(db, 'eventClasses')
    .addColumn('eventId', 'text', partOf('events'))
    .addColumn('classId', 'text', partOf('classes'))
    .addPrimaryKeyConstraint('eventClasses_key', ['eventId', 'classId'])
    .execute();
  await index(db, 'eventClasses', ['classId']).execute();
  await ownedTable(db, 'rsvps')
    .addColumn('eventId', 'text', partOf('events'))
    .addColumn('parentId', 'text', partOf('parents'))
    .addColumn('answer', 'text', required)
    .addColumn('answeredAt', 'text', required)
    .addPrimaryKeyConstraint('rsvps_key', ['eventId', 'parentId'])
    .execute();
  await index(db, 'rsvps', ['parentId']).execute();
  await ownedTable(db, 'eventReminders')
    .addColumn('eventId', 'text', partOf('events'))
    .addColumn('parentId', 'text', partOf('parents'))
    .addColumn('sentAt', 'text', required)
    .addPrimaryKeyConstraint('eventReminders_key', ['eventId', 'parentId'])
    .execute();
  await index(db, 'eventReminders', ['parentId']).execute();
};
