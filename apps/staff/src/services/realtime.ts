import { CLOSED_UNAUTHORIZED, HEARTBEAT, type RealtimeEvent } from '@rollbook/core/shared/realtime';
import { AppState } from 'react-native';
import { useConnection } from '@/src/state/connection';
import { emit } from './events';
import { accessToken } from './http';
import { probe } from './reachability';
import { API_URL } from './server-url';

const backoff = (failures: number) => Math.min(30_000, 500 * 2 ** failures) * (0.5 + Math.random() / 2);

/** Keeps a socket open, reconnecting with backoff, and passes its events on. Returns a function that stops it. */
export function connectRealtime() {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let state: 'waiting' | 'open' | 'stopped' = 'waiting';
  let failures = 0;
  let rejected: string | undefined;

  function schedule(action: () => void, ms: number) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function release() {
    if (socket) socket.onmessage = socket.onclose = null;
    socket?.close();
    socket = undefined;
  }

  function retry() {
    release();
    if (state === 'stopped') return;
    state = 'waiting';
    void probe();
    schedule(connect, backoff(failures++));
  }

  function open(token: string) {
    if (state === 'stopped') return;
    let greeted = false;
    socket = new WebSocket(`${API_URL.replace(/^http/, 'ws')}/realtime?token=${token}`);
    schedule(retry, HEARTBEAT.everyMs);
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      schedule(retry, 2 * HEARTBEAT.everyMs);
      failures = 0;
      if (!greeted) for (const type of ['connected', 'resumed'] as const) emit({ type });
      greeted = true;
      if (data !== HEARTBEAT.text) emit(JSON.parse(data) as RealtimeEvent);
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSED_UNAUTHORIZED) {
        rejected = token;
        emit({ type: 'workspace.changed' });
      }
      retry();
    };
  }

  function connect() {
    if (state !== 'waiting') return;
    state = 'open';
    clearTimeout(timer);
    accessToken(rejected).then(open, retry);
  }

  const stopWatching = useConnection.subscribe(({ online }) => {
    if (online && state === 'open') emit({ type: 'resumed' });
    if (online) connect();
  });
  const foreground = AppState.addEventListener('change', (next) => {
    if (next !== 'active') return;
    emit({ type: 'resumed' });
    connect();
  });
  connect();

  return () => {
    state = 'stopped';
    clearTimeout(timer);
    release();
    stopWatching();
    foreground.remove();
  };
}
