import { dateIn, type LocalDate } from '@rollbook/core/shared/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 5000;

let offset = 0;
const listeners = new Set<() => void>();

export function setClockOffset(ms: number) {
  offset = ms;
  listeners.forEach((listener) => listener());
}

/** The device's clock, corrected by its last known distance from the server's. */
export const serverNow = () => new Date(Date.now() + offset);

export const todayIn = (timeZone: string): LocalDate => dateIn(timeZone, serverNow());

function subscribe(listener: () => void) {
  const timer = setInterval(listener, TICK_MS);
  const foreground = AppState.addEventListener('change', listener);
  listeners.add(listener);
  return () => {
    clearInterval(timer);
    foreground.remove();
    listeners.delete(listener);
  };
}

/** A plain value that depends on the time. The screen renders again when it changes. */
export const useClock = <Value>(read: (now: Date) => Value): Value =>
  useSyncExternalStore(subscribe, () => read(serverNow()));

/** Today in a zone. It rolls over at midnight on a screen that was left open. */
export const useToday = (timeZone: string): LocalDate => useClock((now) => dateIn(timeZone, now));
