import * as z from 'zod';
import { mediaSchema } from '../media/schema';
import { audienceFields, audienceSchema, checkAudience } from '../shared/audience';
import { defineFaults } from '../shared/faults';
import { id, instant, line } from '../shared/fields';
import { seen } from '../shared/merge-edit';

export const MAX_ALBUM_ITEMS = 100;
export const ALBUM_KINDS = ['image', 'video'] as const;

/** As a family sees it: only the items meant for it, and nothing of who else may look. */
export const familyAlbumSchema = z.object({
  id,
  classId: id,
  title: z.string(),
  /** The chosen cover, else the first photo, else the first video. */
  coverMediaId: id.nullable(),
  cover: mediaSchema.nullable(),
  mediaIds: z.array(id),
  createdAt: instant,
});
export type FamilyAlbum = z.output<typeof familyAlbumSchema>;

export const albumSchema = familyAlbumSchema.extend(audienceSchema.shape);
export type Album = z.output<typeof albumSchema>;

export const withMedia = { media: z.array(mediaSchema) };

const fields = z.object({ title: line(), ...audienceFields, coverMediaId: id.nullish() });

export const albumFormSchema = fields.superRefine(checkAudience);
export const albumChangeSchema = fields.partial().extend({ seen }).superRefine(checkAudience);
export const newAlbumSchema = fields
  .extend({ id: id.optional(), classId: id, mediaIds: z.array(id).max(MAX_ALBUM_ITEMS).default([]) })
  .superRefine(checkAudience);

/** An album's `createdAt` and `id`. */
export const albumCursor = z.string().regex(/^[\dT:.Z-]{24}_[\da-f-]{36}$/);

export const galleryFaults = defineFaults({
  albumFull: 422,
});
