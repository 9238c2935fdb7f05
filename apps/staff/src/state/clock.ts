import * as z from 'zod';
import { dateIn, type LocalDate } from '@rollbook/core/shared/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { readStored, writeStored } from '@/src/services/storage';

const TICK_MS = 5000;

const KEY = 'clockOffset';
/** Smaller differences between two clocks are the network's delay, or a timer's. */
const NOTICEABLE_MS = 5000;
/** How near the server's time a jump forwards must land to count as a correction. */
const CORRECTED_WITHIN_MS = 10 * 60_000;

let offset = 0;
/** The wall clock's distance from the steady clock. It changes when the device's clock is set, or the device sleeps. */
let origin = Date.now() - performance.now();
const listeners = new Set<() => void>();

function keepOffset(ms: number) {
  offset = ms;
  origin = Date.now() - performance.now();
  writeStored(KEY, ms).catch(() => undefined);
}

export function setClockOffset(ms: number) {
  keepOffset(ms);
  listeners.forEach((listener) => listener());
}

/** Takes the offset that the device knew last. Release 0.1.0 kept it with the session. */
export const restoreClock = async (earlier = 0) => setClockOffset((await readStored(KEY, z.number())) ?? earlier);

/** Follows the time in a server's answer, where it differs by more than the answer's delay. */
export function hearServerTime(serverTime: string) {
  const lead = Date.parse(serverTime) - serverNow().getTime();
  if (Math.abs(lead) > NOTICEABLE_MS) setClockOffset(offset + lead);
}

/**
 * The device's clock, corrected by its last known distance from the server's. Setting the device's clock does not move it.
 * Sleep looks like a jump forwards, so such a jump counts as a setting only when it lands on the server's time.
 */
export function serverNow() {
  const jump = Date.now() - performance.now() - origin;
  if (Math.abs(jump) > NOTICEABLE_MS) {
    const wasSet = jump < 0 || (offset > CORRECTED_WITHIN_MS && Math.abs(offset - jump) < CORRECTED_WITHIN_MS);
    keepOffset(wasSet ? offset - jump : offset);
  }
  return new Date(Date.now() + offset);
}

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
