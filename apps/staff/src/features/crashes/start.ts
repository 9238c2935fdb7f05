import { crashesApi } from '@rollbook/core/crashes/api';
import { onEvent } from '@/src/services/events';
import { request } from '@/src/services/http';

let reporter: Promise<((error: unknown) => void) | undefined> | undefined;

/** The SDK is fetched only from a server that has a DSN. One that cannot be reached is asked again later. */
const loadReporter = () =>
  (reporter ??= request(crashesApi.status)
    .then(async ({ enabled }) => (enabled ? (await import('./sentry')).startSentry() : undefined))
    .catch(() => (reporter = undefined)));

/** Reports uncaught errors from now on. Returns a function for the effect's clean-up. */
export function startCrashReports() {
  void loadReporter();
  return onEvent('resumed', () => void loadReporter());
}

/** For an error that a boundary caught. */
export const reportCrash = (error: unknown) => void loadReporter().then((report) => report?.(error));
