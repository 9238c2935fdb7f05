import NetInfo from '@react-native-community/netinfo';
import { health } from '@rollbook/core/shared/health';
import { AppState } from 'react-native';
import { useConnection } from '@/src/state/connection';
import { request } from './http';
import { API_URL } from './server-url';

const PROBE_EVERY_MS = 4000;
const PROBE_TIMEOUT_MS = 8000;

let probing: Promise<unknown> | undefined;

/** Asks our server whether it is there. Like any call, this updates the connection state. */
export const probe = () =>
  (probing ??= request(health, undefined, { timeout: PROBE_TIMEOUT_MS })
    .catch(() => undefined)
    .finally(() => (probing = undefined)));

/** Offline means that our server does not answer. What the device says is only a reason to ask. */
export function watchReachability() {
  // Left alone, NetInfo polls a third party.
  NetInfo.configure({ reachabilityUrl: `${API_URL}${health.path}`, reachabilityShouldRun: () => false });
  const stop = NetInfo.addEventListener(() => void probe());
  const timer = setInterval(() => {
    if (!useConnection.getState().online && AppState.currentState !== 'background') void probe();
  }, PROBE_EVERY_MS);
  return () => {
    stop();
    clearInterval(timer);
  };
}
