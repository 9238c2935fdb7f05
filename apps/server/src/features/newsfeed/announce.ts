import { randomUUID } from 'node:crypto';
import { groupBy } from '@rollbook/core/shared/collections';
import { dateIn } from '@rollbook/core/shared/dates';
import { welcomeNewcomers } from '#features/media/audience';
import type { Changes } from '#platform/database/changes';
import type { NewRow, WriteScope } from '#platform/database/scope';
import { flag } from '#platform/database/tables';
import { after, DAY } from '#platform/time';

type Content = Omit<NewRow<'posts'>, 'id' | 'classId' | 'date' | 'createdAt'>;

/** Stores a post in each of these classes, with that class's date. The caller has checked the author's access. */
export async function postToClasses(db: WriteScope, now: Date, classIds: string[], content: Content) {
  if (classIds.length === 0) return [];
  const classes = await db
    .from('classes')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['classes.id', 'timeZone'])
    .where('classes.id', 'in', classIds)
    .execute();
  const posts = classes.map(({ id, timeZone }) => ({
    ...content,
    id: randomUUID(),
    classId: id,
    date: dateIn(timeZone, now),
    createdAt: now.toISOString(),
  }));
  await db.insert('posts', posts);
  for (const [date, sameDay] of groupBy(posts, (post) => post.date)) {
    const addressed = sameDay.map((post) => post.classId);
    await welcomeNewcomers(db, addressed, date);
  }
  for (const { classId } of posts) db.publish({ type: 'post.changed', classId });
  return posts.map((post) => post.id);
}

/** Only a class that is newly invited gets a post, so one that was deleted stays deleted. */
export async function announceEvent(db: WriteScope, saved: Changes['eventSaved']) {
  const { eventId, title: body, classIds, addedClassIds, authorId, now } = saved;
  const revised = await db.update('posts').set({ body }).where('eventId', '=', eventId).returning('classId').execute();
  await db.delete('posts').where('eventId', '=', eventId).where('classId', 'not in', classIds).execute();
  for (const { classId } of revised) db.publish({ type: 'post.changed', classId });
  await postToClasses(db, now, addedClassIds, { authorId, type: 'event', body, eventId, wholeClass: flag(true) });
}

type Lesson = Record<'classId' | 'slotId' | 'authorId' | 'body' | 'url' | 'liveUntil', string>;

/** A second tap, a colleague's, or rejoining after a dropped call finds the lesson live and adds no post. */
export async function announceLesson(db: WriteScope, now: Date, { classId, ...lesson }: Lesson) {
  const live = await db
    .from('posts')
    .select('id')
    .where('classId', '=', classId)
    .where('createdAt', '>', after(now, -DAY))
    .where('slotId', '=', lesson.slotId)
    .where('liveUntil', '>', now.toISOString())
    .where('url', '=', lesson.url)
    .executeTakeFirst();
  if (!live) await postToClasses(db, now, [classId], { ...lesson, type: 'lessonLive', wholeClass: flag(true) });
}
