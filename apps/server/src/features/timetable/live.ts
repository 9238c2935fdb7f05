import { timetableFaults } from '@rollbook/core/timetable/schema';
import { minutesOf } from '@rollbook/core/timetable/times';
import { announce } from '#features/newsfeed/announce';
import type { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { after, MINUTE } from '#platform/time';
import { requireSlot } from './service';

/** A second tap, a colleague's, or rejoining after a dropped call finds the first post and adds none. */
export async function startLesson(db: WriteScope, caller: Staff, id: string, now: Date) {
  const { slot } = await requireSlot(db, caller, id, now);
  const { classId, subject: body, remoteUrl } = slot;
  if (!remoteUrl) throw timetableFaults.noLessonLink();
  if (!caller.modules.includes('newsfeed')) return { remoteUrl, posted: false };

  const live = await db
    .from('posts')
    .select('id')
    .where('classId', '=', classId)
    .where('createdAt', '>', after(now, -minutesOf(slot) * MINUTE))
    .where('type', '=', 'lessonLive')
    .where('body', '=', body)
    .where('url', '=', remoteUrl)
    .executeTakeFirst();
  if (!live)
    await announce(db, now, { classIds: [classId], authorId: caller.userId, type: 'lessonLive', body, url: remoteUrl });
  return { remoteUrl, posted: true };
}
