import * as z from 'zod';
import { localFileSchema } from '../media/local-file';

/** A file on its way into an album. This is a stored format. */
export const queuedUploadSchema = z.object({
  format: z.literal(1),
  id: z.string(),
  albumId: z.string(),
  albumTitle: z.string(),
  file: localFileSchema,
});
export type QueuedUpload = z.output<typeof queuedUploadSchema>;
