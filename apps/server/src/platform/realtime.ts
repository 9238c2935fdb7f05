import websocket, { type WebSocket } from '@fastify/websocket';
import { CLOSED_UNAUTHORIZED, HEARTBEAT, type RealtimeEvent } from '@rollbook/core/shared/realtime';
import type { FastifyInstance } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
import type { App } from './app';
import { findAccount, findAccountOfSession, type Account } from './http/callers';

const CLOSED_TRY_AGAIN = 1013;
const EVERY_CLASS = '*';

interface Listener {
  socket: WebSocket;
  sessionId: string;
  institutionId: string;
  /** Class ids, or `EVERY_CLASS` for a manager. */
  channels: string[];
  answered: boolean;
  inTurn: LimitFunction;
}

/** The open sockets of this process, found by institution and class without a walk over all of them. */
class Rooms {
  readonly all = new Set<Listener>();
  private readonly rooms = new Map<string, Set<Listener>>();

  private keys = ({ institutionId, channels }: Listener) => [
    institutionId,
    ...channels.map((each) => `${institutionId} ${each}`),
  ];

  join(listener: Listener) {
    this.all.add(listener);
    for (const key of this.keys(listener)) this.rooms.set(key, (this.rooms.get(key) ?? new Set()).add(listener));
  }

  leave(listener: Listener) {
    this.all.delete(listener);
    for (const key of this.keys(listener)) {
      const room = this.rooms.get(key);
      if (room?.delete(listener) && room.size === 0) this.rooms.delete(key);
    }
  }

  in(institutionId: string, channel?: string): Listener[] {
    return [...(this.rooms.get(channel ? `${institutionId} ${channel}` : institutionId) ?? [])];
  }
}

/** `GET /realtime?token=<access token>`: a member's socket joins the channels of every class that the member may see. */
export async function serveRealtime(server: FastifyInstance, app: App) {
  const { database } = app;
  const rooms = new Rooms();

  async function channelsOf(account: Account | undefined) {
    if (!account?.staff) return undefined;
    const { role, memberId, institutionId } = account.staff;
    if (role === 'manager') return [EVERY_CLASS];
    const taught = await database
      .read(institutionId)
      .from('classTeachers')
      .select('classId')
      .where('memberId', '=', memberId)
      .execute();
    return taught.map((row) => row.classId);
  }

  async function admit(socket: WebSocket, token: unknown) {
    const account = typeof token === 'string' ? await findAccount(database, token, app.clock()) : undefined;
    const channels = await channelsOf(account);
    if (!account?.staff || !channels) return socket.close(CLOSED_UNAUTHORIZED);
    if (socket.readyState !== socket.OPEN) return;
    const listener = {
      socket,
      channels,
      sessionId: account.sessionId,
      institutionId: account.staff.institutionId,
      answered: true,
      inTurn: pLimit(1),
    };
    rooms.join(listener);
    socket.on('pong', () => (listener.answered = true)).on('close', () => rooms.leave(listener));
    socket.send(HEARTBEAT.text);
  }

  /** Looks the socket's access up again. False when it has none left. */
  async function review(listener: Listener): Promise<boolean> {
    const account = await findAccountOfSession(database, listener.sessionId);
    const channels = await channelsOf(account);
    if (!channels || account?.staff?.institutionId !== listener.institutionId)
      listener.socket.close(CLOSED_UNAUTHORIZED);
    if (!channels || listener.socket.readyState !== listener.socket.OPEN) return false;
    rooms.leave(listener);
    listener.channels = channels;
    rooms.join(listener);
    return true;
  }

  /** A socket hears its events in turn, so those that follow a change of access wait until it has been looked up. */
  function tell(listener: Listener, event: RealtimeEvent, message: string) {
    const mayHear = () =>
      'classId' in event
        ? listener.channels.some((each) => each === EVERY_CLASS || each === event.classId)
        : review(listener);
    listener
      .inTurn(async () => (await mayHear()) && listener.socket.send(message))
      .catch(() => listener.socket.close(CLOSED_TRY_AGAIN));
  }

  function broadcast(institutionId: string, event: RealtimeEvent) {
    const message = JSON.stringify(event);
    for (const channel of 'classId' in event ? [event.classId, EVERY_CLASS] : [undefined]) {
      for (const listener of rooms.in(institutionId, channel)) tell(listener, event, message);
    }
  }

  database.signals.on('signal', (signal) => 'event' in signal && broadcast(signal.institutionId, signal.event));
  database.signals.on('gap', () => rooms.all.forEach(({ socket }) => socket.close(CLOSED_TRY_AGAIN)));

  const heartbeat = setInterval(() => {
    for (const listener of rooms.all) {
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
