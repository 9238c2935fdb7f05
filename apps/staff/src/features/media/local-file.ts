import { MEDIA_KINDS, type MediaKind } from '@rollbook/core/media/schema';
import * as z from 'zod';

/** A picked or recorded file on this device. Its bytes last until the app closes, or with `keepFile` until `dropFile`. */
export const localFileSchema = z.object({
  id: z.string(),
  kind: z.enum(MEDIA_KINDS),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  durationSec: z.number().nullable(),
});
export type LocalFile = z.output<typeof localFileSchema>;

/** What a picker or the recorder knows of a file before the device holds it. */
export type Described = Omit<LocalFile, 'id' | 'sizeBytes'>;

export type Visual = Extract<MediaKind, 'image' | 'video'>;

/** A browser reports an endless duration for some recordings. The server measures those. */
export const wholeSeconds = (seconds: number | null | undefined) =>
  seconds && Number.isFinite(seconds) ? Math.max(1, Math.round(seconds)) : null;
