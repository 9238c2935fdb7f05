import type { RealtimeEvent } from '@rollbook/core/shared/realtime';
import { useEffect, useRef } from 'react';

/**
 * Two are the app's own. `connected`: the socket has (re)connected, perhaps to a restarted server.
 * `resumed`: that has happened or the app has come to the front, so events may have been missed.
 */
export type AppEvent = RealtimeEvent | { type: 'connected' } | { type: 'resumed' };
type Of<Type> = Extract<AppEvent, { type: Type }>;

const listeners = new Set<(event: AppEvent) => void>();

export const emit = (event: AppEvent) => [...listeners].forEach((listener) => listener(event));

export function onEvent<Type extends AppEvent['type']>(type: Type, handle: (event: Of<Type>) => void) {
  const listener = (event: AppEvent) => event.type === type && handle(event as Of<Type>);
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useEvent<Type extends AppEvent['type']>(type: Type, handle: (event: Of<Type>) => void) {
  const latest = useRef(handle);
  useEffect(() => void (latest.current = handle));
  useEffect(() => onEvent(type, (event) => latest.current(event)), [type]);
}
