import { galleryApi } from '@rollbook/core/gallery/api';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { dropFile } from '@/src/features/media/device-files';
import type { LocalFile } from '@/src/features/media/local-file';
import { uploadWithRetries } from '@/src/features/media/upload';
import { ApiError } from '@/src/services/api-error';
import { request } from '@/src/services/http';
import { queryClient, refetch } from '@/src/services/queries';
import { useSession } from '@/src/state/session';

/** A file on its way into an album. It goes on while other screens are open. */
export interface Upload {
  albumId: string;
  file: LocalFile;
  progress: number;
  /** Set once the server has the file, so that Retry does not send it twice. */
  mediaId?: string;
  error?: unknown;
}

const useQueue = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));
const all = () => useQueue.getState().uploads;

let sending: { id: string; stop: AbortController } | undefined;

const amend = (id: string, change: Partial<Upload>) =>
  useQueue.setState({ uploads: all().map((each) => (each.file.id === id ? { ...each, ...change } : each)) });

export function discard({ file }: Upload) {
  if (sending?.id === file.id) sending.stop.abort();
  useQueue.setState({ uploads: all().filter((each) => each.file.id !== file.id) });
  void dropFile(file);
}

async function send(upload: Upload, signal: AbortSignal) {
  const { albumId: id, file } = upload;
  const mediaId =
    upload.mediaId ?? (await uploadWithRetries(file, (progress) => amend(file.id, { progress }), signal)).id;
  amend(file.id, { mediaId });
  if (signal.aborted) return;
  await request(galleryApi.addItems, { params: { id }, body: { mediaIds: [mediaId] } });
  // The row stays until the album on screen shows the item.
  await queryClient.invalidateQueries({ queryKey: [galleryApi.get.path, { params: { id } }] });
}

/** One file at a time, so that the album keeps the order in which they were picked. */
async function drain() {
  if (sending) return;
  for (let next; (next = all().find((each) => !each.error));) {
    sending = { id: next.file.id, stop: new AbortController() };
    try {
      await send(next, sending.stop.signal);
      discard(next);
    } catch (error) {
      const isGone = error instanceof ApiError && error.code === 'fileGone';
      amend(next.file.id, { error, ...(isGone && { mediaId: undefined }) });
    }
  }
  sending = undefined;
  void refetch(galleryApi.list);
}

export function addUploads(albumId: string, files: LocalFile[]) {
  useQueue.setState({ uploads: [...all(), ...files.map((file) => ({ albumId, file, progress: 0 }))] });
  void drain();
}

export function retry({ file }: Upload) {
  amend(file.id, { error: undefined, progress: 0 });
  void drain();
}

export const discardUploadsOf = (albumId: string) =>
  all()
    .filter((each) => each.albumId === albumId)
    .forEach(discard);

export const useUploads = (albumId: string) =>
  useQueue(useShallow(({ uploads }) => uploads.filter((each) => each.albumId === albumId)));

useSession.subscribe((now, before) => now.profile?.user.id !== before.profile?.user.id && all().forEach(discard));

if (Platform.OS === 'web')
  window.addEventListener('beforeunload', (event) => all().length > 0 && event.preventDefault());
