import { useFocusEffect } from '@react-navigation/native';
import {
  COUNT_IDLE_MS,
  COUNT_KEPT_MS,
  hasTickWithin,
  startOf,
  type Ticks,
} from '@rollbook/core/attendance/roll-call/rules';
import { useCallback, useEffect, useRef, useState } from 'react';
import * as z from 'zod';
import { CACHE_PREFIX, readStored, writeStored } from '@/src/services/storage';
import { serverNow, useClock } from '@/src/state/clock';

const ticksSchema = z.record(z.string(), z.number());
const NONE: Ticks = {};

/**
 * A location's count on this device, which its classes' roll calls share. It starts empty, because the morning's drill
 * must not count a child as safe in the afternoon's fire. The count before it can be continued for an hour.
 */
export function useTicks(locationId: string) {
  const key = `${CACHE_PREFIX}ticks/${locationId}`;
  const [ticks, setTicks] = useState(NONE);
  // Undefined until the device's storage has been read.
  const [earlier, setEarlier] = useState<Ticks>();
  const [unsaved, setUnsaved] = useState(false);
  const [resumedAt, setResumedAt] = useState(0);
  // Two taps may come before the next render.
  const latest = useRef(NONE);

  const putAside = useCallback((count: Ticks) => {
    latest.current = NONE;
    setTicks(NONE);
    setEarlier(count);
  }, []);

  useFocusEffect(
    useCallback(() => {
      setEarlier(undefined);
      void readStored(key, ticksSchema).then((stored) => putAside(stored ?? NONE));
    }, [key, putAside]),
  );

  // A tablet may be left on this screen from one drill to the next.
  const idle = useClock(
    (now) => startOf(ticks) !== undefined && !hasTickWithin({ ...ticks, resumedAt }, COUNT_IDLE_MS, now.getTime()),
  );
  useEffect(() => void (idle && putAside(latest.current)), [idle, putAside]);
  const earlierStart = useClock((now) =>
    earlier && hasTickWithin(earlier, COUNT_KEPT_MS, now.getTime()) ? startOf(earlier) : undefined,
  );

  const store = useCallback(
    (next: Ticks) => {
      latest.current = next;
      setTicks(next);
      writeStored(key, next).then(
        () => setUnsaved(false),
        () => setUnsaved(true),
      );
    },
    [key],
  );

  const clear = useCallback(
    (childIds: string[]) => {
      const cleared = new Set(childIds);
      store(Object.fromEntries(Object.entries(latest.current).filter(([childId]) => !cleared.has(childId))));
    },
    [store],
  );

  const toggle = useCallback(
    (childId: string) =>
      childId in latest.current ? clear([childId]) : store({ ...latest.current, [childId]: serverNow().getTime() }),
    [clear, store],
  );

  /** Ticks made since the screen opened stay, as after a reload in the middle of a count. */
  function resume() {
    setResumedAt(serverNow().getTime());
    store({ ...earlier, ...latest.current });
    setEarlier(NONE);
  }

  return { ticks, isRead: earlier !== undefined, earlierStart, unsaved, toggle, clear, resume };
}

export type Count = ReturnType<typeof useTicks>;
