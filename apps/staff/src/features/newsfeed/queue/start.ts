import { postsApi } from '@rollbook/core/newsfeed/api';
import { dropFile } from '@/src/features/media/device-files';
import { retryDelay, uploadMedia } from '@/src/features/media/upload';
import { onEvent } from '@/src/services/events';
import { request } from '@/src/services/http';
import { onOtherTabWrite } from '@/src/services/other-tabs';
import { refetch } from '@/src/services/queries';
import { device } from '@/src/services/queue/this-device';
import { probe } from '@/src/services/reachability';
import { useConnection } from '@/src/state/connection';
import { useSession } from '@/src/state/session';
import { createPostQueue, type PostTransport } from './queue';
import { usePostQueue } from './store';

const transport: PostTransport = {
  upload: async (...upload) => (await uploadMedia(...upload)).id,
  publish: (body) => request(postsApi.create, { body }),
  edit: (id, body) => request(postsApi.update, { params: { id }, body }),
  remove: (id) => request(postsApi.remove, { params: { id } }),
  isReachable: () => probe().then(() => useConnection.getState().online),
  mayRetry: (error, failures) => retryDelay(error, failures) !== undefined,
  showSent: () => refetch(postsApi.list),
  dropFile,
};

/** Sends the signed-in member's queued posts, on every screen and with Newsfeed off. Returns a function that stops it. */
export function startPostQueue(userId: string): () => void {
  const isCurrent = () => usePostQueue.getState().queue === queue;
  const onChange = () => isCurrent() && usePostQueue.setState({ unsent: queue.unsent() });
  const queue = createPostQueue({ device, transport, userId, onChange });
  usePostQueue.setState({ queue, unsent: new Map() });

  const subscriptions = [
    // It stops in the same tick as the session ends, before the next user gets a token.
    useSession.subscribe(({ profile }) => profile?.user.id !== userId && stop()),
    useConnection.subscribe(({ online }) => online && queue.reconnected()),
    onEvent('resumed', queue.wake),
    onOtherTabWrite(queue.storageChanged),
  ];

  function stop() {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    queue.stop();
    if (isCurrent()) usePostQueue.setState({ queue: undefined, unsent: new Map() });
  }
  return stop;
}
