import { randomUUID } from 'node:crypto';
import { dateIn } from '@rollbook/core/shared/dates';
import type { WriteScope } from '#platform/database/scope';
import { flag } from '#platform/database/tables';

interface Announcement {
  classIds: string[];
  /** A user. */
  authorId: string;
  type: 'event' | 'lessonLive';
  body: string;
  url?: string | null;
  eventId?: string;
}

/** Brings an event's posts in line with its classes and title, and gives the classes that have one. */
async function reviseEventPosts(db: WriteScope, eventId: string, { classIds, body }: Announcement) {
  const revised = await db.update('posts').set({ body }).where('eventId', '=', eventId).returning('classId').execute();
  await db.delete('posts').where('eventId', '=', eventId).where('classId', 'not in', classIds).execute();
  for (const { classId } of revised) db.publish({ type: 'post.changed', classId });
  return revised.map((post) => post.classId);
}

/** Posts to whole classes for another module, which has checked the author's access. An event is posted once a class. */
export async function announce(db: WriteScope, now: Date, announcement: Announcement) {
  const { classIds, authorId, type, body, url = null, eventId = null } = announcement;
  const told = eventId ? await reviseEventPosts(db, eventId, announcement) : [];
  const classes = await db
    .from('classes')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['classes.id', 'timeZone'])
    .where('classes.id', 'in', classIds)
    .execute();
  const content = { authorId, type, body, url, eventId, wholeClass: flag(true), createdAt: now.toISOString() };
  const posts = classes
    .filter(({ id }) => !told.includes(id))
    .map(({ id, timeZone }) => ({ ...content, id: randomUUID(), classId: id, date: dateIn(timeZone, now) }));
  await db.insert('posts', posts);
  for (const { classId } of posts) db.publish({ type: 'post.changed', classId });
}
