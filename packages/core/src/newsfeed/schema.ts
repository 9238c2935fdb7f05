import * as z from 'zod';
import { eventSchema } from '../events/schema';
import { mediaSchema, type MediaKind } from '../media/schema';
import { audienceFields, audienceSchema, checkAudience } from '../shared/audience';
import { defineFaults } from '../shared/faults';
import { blankable, id, instant, text } from '../shared/fields';
import type { ModuleName } from '../shared/modules';
import { webLink } from '../shared/web-link';
import { seen } from '../shared/merge-edit';

const MAX_BODY_LENGTH = 5000;
const MAX_OTHER_CLASSES = 500;

/** What staff write themselves. The other types are posted by their modules. */
export const WRITTEN_TYPES = ['text', 'link', 'audio', 'document', 'video', 'photo', 'feedback'] as const;
export type WrittenType = (typeof WRITTEN_TYPES)[number];

const POST_TYPES = [...WRITTEN_TYPES, 'event', 'lessonLive'] as const;
export type PostType = (typeof POST_TYPES)[number];

export const isWritten = (type: unknown): type is WrittenType => WRITTEN_TYPES.includes(type as WrittenType);

/** The types that consist of files, with the kind and number of those. */
export const POST_FILES: Partial<Record<PostType, { kind: MediaKind; most: number }>> = {
  audio: { kind: 'audio', most: 1 },
  video: { kind: 'video', most: 1 },
  document: { kind: 'document', most: 10 },
  photo: { kind: 'image', most: 20 },
};

export const postFaults = defineFaults({
  fileMissing: 422,
  automaticPost: 409,
  wholeClassesOnly: 422,
});

const body = text(MAX_BODY_LENGTH);

interface Content {
  type: PostType;
  body: string;
  url: string | null;
  mediaIds: readonly unknown[];
}

/** What each type of post must and must not have, as fault codes by field. */
export function contentFaults({ type, body, url, mediaIds }: Content): Record<string, string> {
  const most = POST_FILES[type]?.most ?? 0;
  return {
    ...(most === 0 && type !== 'link' && !body && { body: 'required' }),
    ...((type === 'link') !== Boolean(url) && { url: url ? 'badValue' : 'required' }),
    ...(most > 0 && mediaIds.length === 0 && { mediaIds: 'fileMissing' }),
    ...(mediaIds.length > most && { mediaIds: 'tooMany' }),
  };
}

export const newPostSchema = z
  .object({
    /** Made by the client, so that a repeat answers with the first post. */
    id: id.optional(),
    classId: id,
    /** Further classes that get the same post. */
    otherClassIds: z.array(id).max(MAX_OTHER_CLASSES).optional(),
    type: z.enum(WRITTEN_TYPES),
    body: body.default(''),
    url: blankable(webLink),
    mediaIds: z.array(id).default([]),
    ...audienceFields,
  })
  .superRefine((post, context) => {
    // Feedback is usually about one child, so its audience is never assumed.
    const unstated = post.type === 'feedback' && post.wholeClass === undefined && !post.childIds;
    checkAudience(unstated ? { wholeClass: false } : post, context);
    if (post.otherClassIds?.length && post.childIds?.length)
      context.addIssue({ code: 'custom', path: ['childIds'], message: 'wholeClassesOnly' });
    for (const [field, message] of Object.entries(contentFaults(post)))
      context.addIssue({ code: 'custom', path: [field], message });
  });
export type NewPost = z.output<typeof newPostSchema>;

/** What is left out stays as it is. `seen.childIds` is sorted. */
export const postChangeSchema = z
  .object({ body: body.optional(), url: webLink.nullish(), ...audienceFields, seen })
  .superRefine(checkAudience);
export type PostChange = z.output<typeof postChangeSchema>;

export const postSchema = audienceSchema.extend({
  id,
  classId: id,
  className: z.string(),
  /** The other classes that got the same post. A parent is told of none. */
  otherClassIds: z.array(id).default([]),
  /** Of the class's location. */
  timeZone: z.string(),
  /** A user. */
  authorId: id,
  authorName: z.string(),
  type: z.enum(POST_TYPES),
  body: z.string(),
  /** That of a lesson is null once the lesson is over. */
  url: z.string().nullable(),
  /** When a remote lesson ends. */
  liveUntil: instant.nullable().default(null),
  /** In the order of `childIds`. A parent gets both for the family's own children only. */
  childNames: z.array(z.string()),
  mediaIds: z.array(id),
  media: z.array(mediaSchema),
  event: eventSchema.omit({ classIds: true }).nullable(),
  /** A post is pending or failed only on the device that is still sending it. */
  status: z.literal('published'),
  createdAt: instant,
  editedAt: instant.nullable(),
});
export type Post = z.output<typeof postSchema>;

export const isLessonOver = ({ type, liveUntil }: Pick<Post, 'type' | 'liveUntil'>, now: Date) =>
  type === 'lessonLive' && (liveUntil === null || liveUntil <= now.toISOString());

/** The types that another module posts. They are out of sight while that module is off. */
export const POSTED_BY: Partial<Record<PostType, ModuleName>> = { event: 'events', lessonLive: 'timetable' };

export function isPostShown({ type }: Pick<Post, 'type'>, modules: readonly ModuleName[]) {
  const module = POSTED_BY[type];
  return !module || modules.includes(module);
}

export const mayChangePost = (post: Pick<Post, 'authorId'>, member: { userId: string; role: string }) =>
  member.role === 'manager' || post.authorId === member.userId;
