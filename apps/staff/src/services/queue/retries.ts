import type { Device } from './device';

const backoff = (failures: number) => Math.min(30_000, 500 * 2 ** failures);

/** The wait between the attempts at something that keeps failing. `retry` runs when a wait is over. */
export function createRetries(device: Pick<Device, 'now' | 'after'>, retry: () => void) {
  let failures = 0;
  let early = { count: 0, at: -Infinity };
  let cancel: (() => void) | undefined;

  function endWait() {
    cancel?.();
    cancel = undefined;
  }

  return {
    endWait,
    failures: () => failures,
    isWaiting: () => cancel !== undefined,

    fail() {
      endWait();
      cancel = device.after(backoff(++failures), () => {
        cancel = undefined;
        retry();
      });
    },

    reset() {
      failures = 0;
      early = { count: 0, at: -Infinity };
    },

    /** Reconnecting ends the wait. A proxy that fails only some calls looks like that too, so this has a back-off of its own. */
    reconnected() {
      const now = device.now().getTime();
      if (!cancel || Math.abs(now - early.at) < backoff(early.count)) return;
      early = { count: early.count + 1, at: now };
      endWait();
    },
  };
}
