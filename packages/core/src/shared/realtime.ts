/**
 * What the socket carries. Events are hints that name what to fetch again, and hold no personal data.
 * One with a `classId` reaches the managers and that class's teachers. One that is published with `parentIds` reaches
 * those parents, and the list itself stays on the server. One with neither reaches every member.
 */
export type RealtimeEvent =
  | { type: 'workspace.changed' }
  | { type: 'attendance.changed'; classId: string; version: number }
  | { type: 'absence.requested'; classId: string; requestId: string; authorId: string | null }
  | { type: 'post.changed'; classId: string }
  | { type: 'gradebook.changed'; classId: string }
  | { type: 'rsvp.changed'; classId: string; eventId: string }
  | ({ type: 'message.new'; messageId: number } & InThread)
  | ({ type: 'thread.urgent' } & InThread)
  | { type: 'family.changed'; parentIds?: string[] };

interface InThread {
  classId: string;
  conversationId: string;
  /** The member's user id, or null for a parent. */
  authorId: string | null;
  urgent?: boolean;
  parentIds?: string[];
}

export type EventOf<Type extends RealtimeEvent['type']> = Extract<RealtimeEvent, { type: Type }>;

/** The server's sign of life. A socket that is silent for two of these periods is dead. */
export const HEARTBEAT = { text: '{"type":"heartbeat"}', everyMs: 25_000 };

/** The close code for a token that is not, or is no longer, good. */
export const CLOSED_UNAUTHORIZED = 4401;

/** How many sockets one sign-in or one parent may hold on a server process, and the close code for one more. */
export const SOCKETS_PER_HOLDER = 32;
export const CLOSED_TOO_MANY = 4429;
