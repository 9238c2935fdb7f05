import { useFocusEffect } from '@react-navigation/native';
import { freshTicks, type Ticks } from '@rollbook/core/attendance/roll-call/rules';
import { useCallback, useEffect, useRef, useState } from 'react';
import * as z from 'zod';
import { CACHE_PREFIX, readStored, writeStored } from '@/src/services/storage';
import { serverNow } from '@/src/state/clock';

const CHECK_MS = 5000;
const ticksSchema = z.record(z.string(), z.number());

/** A location's ticks on this device, which its classes' roll calls share. Undefined until they have been read. */
export function useTicks(locationId: string) {
  const key = `${CACHE_PREFIX}ticks/${locationId}`;
  const [ticks, setTicks] = useState<Ticks>();
  const [unsaved, setUnsaved] = useState(false);
  // Two taps may come before the next render.
  const latest = useRef<Ticks>({});

  const show = useCallback((next: Ticks) => {
    latest.current = next;
    setTicks(next);
  }, []);
  const showIfFresh = useCallback((held: Ticks) => show(freshTicks(held, serverNow().getTime())), [show]);

  useFocusEffect(
    useCallback(
      () => void readStored(key, ticksSchema).then((stored) => showIfFresh(stored ?? {})),
      [key, showIfFresh],
    ),
  );
  // A tablet may be left on this screen from one drill to the next.
  useEffect(() => {
    const timer =
      ticks && Object.keys(ticks).length > 0 ? setInterval(() => showIfFresh(latest.current), CHECK_MS) : undefined;
    return () => clearInterval(timer);
  }, [ticks, showIfFresh]);

  const store = useCallback(
    (next: Ticks) => {
      show(next);
      writeStored(key, next).then(
        () => setUnsaved(false),
        () => setUnsaved(true),
      );
    },
    [key, show],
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

  return { ticks, unsaved, toggle, clear };
}
