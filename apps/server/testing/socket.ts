import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';

/** Opens a member's socket and collects its events. `closed` gives the close code. */
export async function listenAs(url, member) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/realtime?token=${member.tokens.accessToken}`);
  const events = [];
  const closed = once(socket, 'close').then(([code]) => code);
  socket.on('message', (data) => {
    const event = JSON.parse(String(data));
    if (event.type !== 'heartbeat') events.push(event);
  });
  onTestFinished(() => socket.close());
  await Promise.race([once(socket, 'message'), closed]);
  return { events, closed };
}
