import { faults } from '@rollbook/core/shared/faults';
import { create } from 'zustand';
import { onEvent } from '@/src/services/events';
import { onOtherTabWrite } from '@/src/services/other-tabs';
import { device } from '@/src/services/queue/this-device';
import { probe } from '@/src/services/reachability';
import { useConnection } from '@/src/state/connection';
import { usePostBacklog } from '@/src/state/post-backlog';
import { useSession } from '@/src/state/session';
import type { Surroundings } from './outbox';

interface Queue<Unsent> {
  unsent: () => ReadonlyMap<string, Unsent>;
  /** Sends at once, because a person asks for it. */
  wake: () => void;
  /** The app has come to the front, or its socket is back. */
  resumed: () => void;
  reconnected: () => void;
  storageChanged: (key: string) => void;
  stop: () => void;
}

/** Each gives the present state of one kind of queue. */
const kinds: (() => { queue?: { wake: () => void }; unsent: ReadonlyMap<string, { fault?: unknown }> })[] = [];

const isReachable = () => probe().then(() => useConnection.getState().online);

function countBacklog() {
  const unsent = kinds.flatMap((stateOf) => [...stateOf().unsent.values()]);
  const failed = unsent.filter((each) => each.fault).length;
  usePostBacklog.setState({ pending: unsent.length - failed, failed });
}

/** Tries every queue at once, without waiting for its next retry. */
export const wakeQueues = () => kinds.forEach((stateOf) => stateOf().queue?.wake());

/**
 * Runs a kind of queue for whoever is signed in, on every screen and with its module off. `useStore` holds the queue
 * and what it has not sent, and the backlog counts the same.
 */
export function runningQueue<Unsent extends { fault?: unknown }, Kind>(
  open: (given: Surroundings) => Kind & Queue<Unsent>,
) {
  const useStore = create<{ queue?: Kind & Queue<Unsent>; unsent: ReadonlyMap<string, Unsent> }>(() => ({
    unsent: new Map(),
  }));
  kinds.push(useStore.getState);
  useStore.subscribe(countBacklog);

  /** Returns a function that stops it. */
  function start(userId: string): () => void {
    const isCurrent = () => useStore.getState().queue === queue;
    const onChange = () => isCurrent() && useStore.setState({ unsent: queue.unsent() });
    const queue = open({ device, userId, isReachable, onChange });
    useStore.setState({ queue, unsent: new Map() });

    const subscriptions = [
      // It stops in the same tick as the session ends, before the next user gets a token.
      useSession.subscribe(({ profile }) => profile?.user.id !== userId && stop()),
      useConnection.subscribe(({ online }) => online && queue.reconnected()),
      onEvent('resumed', queue.resumed),
      onOtherTabWrite(queue.storageChanged),
    ];

    function stop() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      queue.stop();
      if (isCurrent()) useStore.setState({ queue: undefined, unsent: new Map() });
    }
    return stop;
  }

  function current(): Kind {
    const { queue } = useStore.getState();
    if (!queue) throw faults.unauthorized();
    return queue;
  }

  return { useStore, start, current };
}
