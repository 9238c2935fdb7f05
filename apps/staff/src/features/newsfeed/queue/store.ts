import { faults } from '@rollbook/core/shared/faults';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Unsent } from './entry';
import type { PostQueue } from './queue';

/** The signed-in user's queue, and what it holds by post id. */
export const usePostQueue = create<{ queue?: PostQueue; unsent: ReadonlyMap<string, Unsent> }>(() => ({
  unsent: new Map(),
}));

/** How many posts have something that the server has not got. */
export const useUnsentPosts = () =>
  usePostQueue(
    useShallow(({ unsent }) => {
      const failed = [...unsent.values()].filter((each) => each.fault).length;
      return { pending: unsent.size - failed, failed };
    }),
  );

export const retryPosts = () => usePostQueue.getState().queue?.wake();

export function postQueue(): PostQueue {
  const { queue } = usePostQueue.getState();
  if (!queue) throw faults.unauthorized();
  return queue;
}
