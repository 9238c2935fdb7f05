import * as z from 'zod';
import { defineFaults, type Fault } from '../shared/faults';
import { id } from '../shared/fields';

export const MEDIA_KINDS = ['image', 'video', 'audio', 'document'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

const MB = 2 ** 20;

/** Five minutes of uncompressed studio sound fit into the audio's size. */
export const MEDIA_LIMITS = {
  image: { bytes: 20 * MB, seconds: Infinity },
  video: { bytes: 500 * MB, seconds: 600 },
  audio: { bytes: 100 * MB, seconds: 300 },
  document: { bytes: 25 * MB, seconds: Infinity },
} satisfies Record<MediaKind, { bytes: number; seconds: number }>;

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];

export const DOCUMENT_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const mediaSchema = z.object({
  id,
  /** The user or parent who uploaded it. */
  ownerId: id,
  kind: z.enum(MEDIA_KINDS),
  mime: z.string(),
  name: z.string(),
  sizeBytes: z.int(),
  storageKey: z.string(),
  durationSec: z.int().nullable(),
  /** A signed path on this server, which works without a token for 30 to 60 minutes. */
  url: z.string(),
  /** Images have one. */
  thumbnailUrl: z.string().nullable(),
});
export type Media = z.output<typeof mediaSchema>;

export const mediaFaults = defineFaults({
  fileTooLarge: 413,
  recordingTooLong: 413,
  tooManyPixels: 413,
  notAnImage: 422,
  heicImage: 422,
  dailyUploadsUsed: 429,
  notAVideo: 422,
  notAudio: 422,
  notADocument: 422,
  uploadCutOff: 422,
  fileGone: 422,
  wrongKindOfFile: 422,
  addressExpired: 403,
  childNotInClass: 422,
});

/** The refusal for content that is not of its kind. */
export const notOfKind = {
  image: mediaFaults.notAnImage,
  video: mediaFaults.notAVideo,
  audio: mediaFaults.notAudio,
  document: mediaFaults.notADocument,
} satisfies Record<MediaKind, () => Fault>;

/** Throws the 413 for a file past its kind's limits. The app and the server both ask. */
export function checkLimits(kind: MediaKind, sizeBytes: number, durationSec?: number | null) {
  const { bytes, seconds } = MEDIA_LIMITS[kind];
  if (sizeBytes > bytes) throw mediaFaults.fileTooLarge({ values: { mb: bytes / MB } });
  if ((durationSec ?? 0) > seconds) throw mediaFaults.recordingTooLong({ values: { minutes: seconds / 60 } });
}
