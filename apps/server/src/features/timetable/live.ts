import { weekdayOf } from '@rollbook/core/shared/dates';
import { timetableFaults } from '@rollbook/core/timetable/schema';
import { minuteOfDay, minutesOf } from '@rollbook/core/timetable/times';
import { wallClockOf } from '#features/events/times';
import { announceLesson } from '#features/newsfeed/announce';
import type { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { after, MINUTE } from '#platform/time';
import { requireSlot } from './service';

/** A lesson is live until its end on the timetable, or for its whole length if it starts late. */
export async function startLesson(db: WriteScope, caller: Staff, id: string, now: Date) {
  const { slot, group } = await requireSlot(db, caller, id, now);
  const { id: slotId, classId, subject: body, remoteUrl } = slot;
  if (!remoteUrl) throw timetableFaults.noLessonLink();
  if (slot.weekday !== weekdayOf(group.today)) throw timetableFaults.lessonNotToday();
  if (!caller.modules.includes('newsfeed')) return { remoteUrl, posted: false };

  const untilEnd = minuteOfDay(slot.endTime) - minuteOfDay(wallClockOf(now.toISOString(), group.timeZone).time);
  const liveUntil = after(now, Math.max(untilEnd, minutesOf(slot)) * MINUTE);
  await announceLesson(db, now, { classId, slotId, authorId: caller.userId, body, url: remoteUrl, liveUntil });
  return { remoteUrl, posted: true };
}
