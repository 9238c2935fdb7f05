import type { Language } from '../locales/languages';
import { translator } from '../locales/translator';
import { dateIn } from '../shared/dates';
import { formatsFor } from '../shared/format';
import { isLessonOver, type Post } from './schema';

/** The name of a post's type. A lesson stops being called live when it ends. */
export const postLabel = (post: Pick<Post, 'type' | 'liveUntil'>, language: Language, now: Date) =>
  translator('postWords', language)(isLessonOver(post, now) ? 'lessonEnded' : post.type);

/** When it was posted at its location, with the year in place of the time for an earlier year, and whether it was edited. */
export function postTime(post: Pick<Post, 'createdAt' | 'editedAt' | 'timeZone'>, language: Language, now: Date) {
  const { createdAt, editedAt, timeZone } = post;
  const formats = formatsFor(language);
  const date = dateIn(timeZone, new Date(createdAt));
  const thisYear = date.slice(0, 4) === dateIn(timeZone, now).slice(0, 4);
  const when = thisYear ? formats.instant(createdAt, 'dateTime', timeZone) : formats.date(date);
  return editedAt ? `${when} · ${translator('postWords', language)('edited')}` : when;
}
