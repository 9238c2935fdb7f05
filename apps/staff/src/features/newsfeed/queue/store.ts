import { postsApi } from '@rollbook/core/newsfeed/api';
import { runningQueue } from '@/src/backlog/running';
import { dropFile } from '@/src/features/media/device-files';
import { retryDelay, uploadMedia } from '@/src/features/media/upload';
import { request } from '@/src/services/http';
import { refetch } from '@/src/services/queries';
import type { Unsent } from './entry';
import { createPostQueue, type PostQueue, type PostTransport } from './queue';

const transport: Omit<PostTransport, 'isReachable'> = {
  upload: async (...upload) => (await uploadMedia(...upload)).id,
  publish: (body) => request(postsApi.create, { body }),
  edit: (id, body) => request(postsApi.update, { params: { id }, body }),
  remove: (id) => request(postsApi.remove, { params: { id } }),
  mayRetry: (error, failures) => retryDelay(error, failures) !== undefined,
  showSent: () => refetch(postsApi.list),
  dropFile,
};

/** The signed-in user's queue. `usePostQueue` has what it holds by post id. */
export const {
  useStore: usePostQueue,
  start: startPostQueue,
  current: postQueue,
} = runningQueue<Unsent, PostQueue>(({ isReachable, ...given }) =>
  createPostQueue({ ...given, transport: { ...transport, isReachable } }),
);
