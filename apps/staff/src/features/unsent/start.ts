import { startUploadQueue } from '@/src/features/gallery/uploads';
import { startGradeQueue } from '@/src/features/gradebook/queue';
import { startPostQueue } from '@/src/features/newsfeed/queue/store';

/** Sends the signed-in member's queued posts, grades and album files. Returns a function that stops them. */
export function startQueues(userId: string): () => void {
  const stops = [startPostQueue, startGradeQueue, startUploadQueue].map((start) => start(userId));
  return () => stops.forEach((stop) => stop());
}
