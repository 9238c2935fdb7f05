import { galleryApi } from '@rollbook/core/gallery/api';
import type { Album } from '@rollbook/core/gallery/schema';
import { useMemo } from 'react';
import { create } from 'zustand';
import { createOutbox, type Waiting } from '@/src/backlog/outbox';
import { runningQueue } from '@/src/backlog/running';
import { dropFile, keepFile } from '@/src/features/media/device-files';
import type { LocalFile } from '@/src/features/media/local-file';
import { retryDelay, uploadMedia } from '@/src/features/media/upload';
import type { ApiError } from '@/src/services/api-error';
import { request } from '@/src/services/http';
import { queryClient, refetch } from '@/src/services/queries';
import { keep } from '@/src/services/queue/device';
import { syncFaults } from '@/src/services/queue/faults';
import { device } from '@/src/services/queue/this-device';
import { queuedUploadSchema, type QueuedUpload } from './queued-upload';

export type Upload = Waiting<QueuedUpload>;

/** The file that is going up, and how far it is from 0 to 1. */
export const useProgress = create(() => ({ fileId: '', share: 0 }));

/** Holds the server's id for the file, so that a restart after a lost reply does not add it to the album twice. */
const uploadedKey = (file: LocalFile) => `uploaded/${file.id}`;

async function upload(file: LocalFile, signal: AbortSignal) {
  const { id } = await uploadMedia(file, (share) => useProgress.setState({ fileId: file.id, share }), signal).finally(
    () => useProgress.setState({ fileId: '' }),
  );
  await keep(device, uploadedKey(file), id).catch(() => undefined);
  return id;
}

async function send(queued: QueuedUpload, signal: AbortSignal): Promise<void> {
  const { albumId: id, file } = queued;
  const earlier = await device.disk.get(uploadedKey(file));
  const mediaIds = [earlier ?? (await upload(file, signal))];
  try {
    await request(galleryApi.addItems, { params: { id }, body: { mediaIds } }, { signal });
  } catch (error) {
    // The server drops an upload that nothing has claimed for long.
    if (!earlier || (error as ApiError).code !== 'fileGone') throw error;
    await device.disk.remove(uploadedKey(file));
    return send(queued, signal);
  }
  // The row stays until the album on screen shows the item.
  await queryClient.invalidateQueries({ queryKey: [galleryApi.get.path, { params: { id } }] });
  void refetch(galleryApi.list);
}

const uploads = runningQueue((given) =>
  createOutbox(
    {
      name: 'uploads',
      schema: queuedUploadSchema,
      subjectOf: ({ file }) => file.id,
      send,
      mayRetry: (error, failures) => retryDelay(error, failures) !== undefined,
      cleanUp: ({ file }) => Promise.allSettled([dropFile(file), device.disk.remove(uploadedKey(file))]),
      onSentElsewhere: () => refetch(galleryApi.get),
    },
    given,
  ),
);

export const startUploadQueue = uploads.start;

/** Resolves once the files are kept on the device. They go one at a time, in the order in which they were picked. */
export async function addUploads(album: Album, files: LocalFile[]) {
  const queue = uploads.current();
  for (const file of files) {
    await keepFile(file).catch(() => {
      throw syncFaults.storageFull();
    });
    await queue.add({ format: 1, albumId: album.id, albumTitle: album.title, file });
  }
}

export const retry = ({ item }: Upload) => uploads.current().add(item);

export const discard = ({ item }: Upload) => uploads.current().discard(item);

/** One album's unsent files, or those of all. */
export function useUploads(albumId?: string): Upload[] {
  const unsent = uploads.useStore((state) => state.unsent);
  return useMemo(
    () => [...unsent.values()].filter(({ item }) => !albumId || item.albumId === albumId),
    [unsent, albumId],
  );
}
