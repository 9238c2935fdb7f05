import websocket, { type WebSocket } from '@fastify/websocket';
import {
  CLOSED_TOO_MANY,
  CLOSED_UNAUTHORIZED,
  HEARTBEAT,
  SOCKETS_PER_HOLDER,
  type RealtimeEvent,
} from '@rollbook/core/shared/realtime';
import type { FastifyInstance } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
import type { App } from './app';
import { accessOf, room, type Access } from './realtime-access';
import { Rooms } from './realtime-rooms';

const CLOSED_TRY_AGAIN = 1013;

interface Listener {
  socket: WebSocket;
  access: Access;
  answered: boolean;
  inTurn: LimitFunction;
}

const isOpen = (socket: WebSocket) => socket.readyState === socket.OPEN;

/** `GET /realtime?token=`: a member hears of the classes that the member may see, and a parent of the own family. */
export async function serveRealtime(server: FastifyInstance, app: App) {
  const rooms = new Rooms<Listener>();
  const seat = (listener: Listener) => rooms.place(listener, [listener.access.own, ...listener.access.shared]);

  async function admit(socket: WebSocket, token: unknown) {
    const access = typeof token === 'string' ? await accessOf(app, token) : undefined;
    if (!access) return socket.close(CLOSED_UNAUTHORIZED);
    if (rooms.in(access.own).length >= SOCKETS_PER_HOLDER) return socket.close(CLOSED_TOO_MANY, 'Too many sockets');
    if (!isOpen(socket)) return;
    const listener = { socket, access, answered: true, inTurn: pLimit(1) };
    seat(listener);
    socket.on('pong', () => (listener.answered = true)).on('close', () => rooms.remove(listener));
    socket.send(HEARTBEAT.text);
  }

  /** Looks the socket's access up again. False when it has none left. */
  async function review(listener: Listener): Promise<boolean> {
    const access = await listener.access.renew();
    if (access?.institutionId !== listener.access.institutionId) listener.socket.close(CLOSED_UNAUTHORIZED);
    if (!access || !isOpen(listener.socket)) return false;
    listener.access = access;
    seat(listener);
    return true;
  }

  /** A socket hears its events in turn, so those that follow a change of access wait until it has been looked up. */
  function tell(name: string, message: string, mayHear: (listener: Listener) => boolean | Promise<boolean>) {
    for (const listener of rooms.in(name)) {
      listener
        .inTurn(async () => (await mayHear(listener)) && listener.socket.send(message))
        .catch(() => listener.socket.close(CLOSED_TRY_AGAIN));
    }
  }

  function broadcast(institutionId: string, event: RealtimeEvent) {
    const parentIds = 'parentIds' in event ? event.parentIds : undefined;
    const message = JSON.stringify(parentIds ? { ...event, parentIds: undefined } : event);
    for (const parentId of parentIds ?? []) tell(room.parent(parentId), message, review);
    if ('classId' in event) {
      for (const name of [room.teachers(institutionId, event.classId), room.managers(institutionId)])
        tell(name, message, (listener) => rooms.has(name, listener));
    } else if (!parentIds) tell(room.staff(institutionId), message, review);
  }

  const { signals } = app.database;
  signals.on('signal', (signal) => 'event' in signal && broadcast(signal.institutionId, signal.event));
  signals.on('gap', () => rooms.everyone().forEach(({ socket }) => socket.close(CLOSED_TRY_AGAIN)));

  const heartbeat = setInterval(() => {
    for (const listener of rooms.everyone()) {
      if (!listener.answered) listener.socket.terminate();
      listener.answered = false;
      listener.socket.ping();
      listener.socket.send(HEARTBEAT.text);
    }
  }, HEARTBEAT.everyMs).unref();
  server.addHook('onClose', () => clearInterval(heartbeat));

  await server.register(websocket, { options: { maxPayload: 1024 } });
  server.get<{ Querystring: { token?: unknown } }>('/realtime', { websocket: true }, (socket, request) =>
    admit(socket, request.query.token).catch(() => socket.close(CLOSED_TRY_AGAIN)),
  );
}
