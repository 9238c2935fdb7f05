import { faults } from '@rollbook/core/shared/faults';
import { create } from 'zustand';
import { usePostBacklog } from '@/src/state/post-backlog';
import type { Unsent } from './entry';
import type { PostQueue } from './queue';

/** The signed-in user's queue, and what it holds by post id. */
export const usePostQueue = create<{ queue?: PostQueue; unsent: ReadonlyMap<string, Unsent> }>(() => ({
  unsent: new Map(),
}));

usePostQueue.subscribe(({ unsent }) => {
  const failed = [...unsent.values()].filter((each) => each.fault).length;
  usePostBacklog.setState({ pending: unsent.size - failed, failed });
});

export const retryPosts = () => usePostQueue.getState().queue?.wake();

export function postQueue(): PostQueue {
  const { queue } = usePostQueue.getState();
  if (!queue) throw faults.unauthorized();
  return queue;
}
