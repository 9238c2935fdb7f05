import * as z from 'zod';
import { mediaSchema } from '../media/schema';
import { audienceFields, audienceSchema, checkAudience } from '../shared/audience';
import { defineFaults } from '../shared/faults';
import { id, instant, line } from '../shared/fields';
import { defineStrings } from '../shared/strings';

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
export const albumChangeSchema = fields.partial().superRefine(checkAudience);
export const newAlbumSchema = fields
  .extend({ id: id.optional(), classId: id, mediaIds: z.array(id).max(MAX_ALBUM_ITEMS).default([]) })
  .superRefine(checkAudience);

/** An album's `createdAt` and `id`. */
export const albumCursor = z.string().regex(/^[\dT:.Z-]{24}_[\da-f-]{36}$/);

export const galleryFaults = defineFaults({
  albumFull: {
    status: 422,
    en: `An album holds at most ${MAX_ALBUM_ITEMS} items`,
    el: `Ένα άλμπουμ χωράει έως ${MAX_ALBUM_ITEMS} αρχεία`,
    cs: `Do alba se vejde nejvýše ${MAX_ALBUM_ITEMS} položek`,
    hu: `Egy albumba legfeljebb ${MAX_ALBUM_ITEMS} elem fér`,
  },
});

export const albumWords = defineStrings('albumWords', {
  albums: { en: 'Albums', el: 'Άλμπουμ', cs: 'Alba', hu: 'Albumok' },
  items: {
    en: { one: '{{count}} item', other: '{{count}} items' },
    el: { one: '{{count}} αρχείο', other: '{{count}} αρχεία' },
    cs: { one: '{{count}} položka', few: '{{count}} položky', other: '{{count}} položek' },
    hu: '{{count}} elem',
  },
});
