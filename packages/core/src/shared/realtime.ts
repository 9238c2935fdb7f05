/**
 * What the socket carries. Events are hints that name what to fetch again, and hold no personal data.
 * One with a `classId` reaches the managers and that class's teachers; the others reach every member.
 */
export type RealtimeEvent =
  | { type: 'workspace.changed' }
  | { type: 'attendance.changed'; classId: string; version: number }
  | { type: 'absence.requested'; classId: string; requestId: string; authorId: string | null }
  | { type: 'post.changed'; classId: string }
  | { type: 'rsvp.changed'; classId: string; eventId: string }
  | { type: 'message.new'; classId: string; conversationId: string; messageId: number; authorId: string | null }
  | { type: 'thread.urgent'; classId: string; conversationId: string; authorId: string | null };

export type EventOf<Type extends RealtimeEvent['type']> = Extract<RealtimeEvent, { type: Type }>;

/** The server's sign of life. A socket that is silent for two of these periods is dead. */
export const HEARTBEAT = { text: '{"type":"heartbeat"}', everyMs: 25_000 };

/** The close code for a token that is not, or is no longer, good. */
export const CLOSED_UNAUTHORIZED = 4401;
