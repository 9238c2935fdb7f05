import type { Occasion } from '@rollbook/core/events/schema';
import { chunks } from '@rollbook/core/shared/collections';
import type { Scope, WriteScope } from '#platform/database/scope';
import { toOccasion, type Guest } from './queries';

/** Keeps a word of the event for these guests' pages until it would have ended, since mail may not reach them. */
export async function noteCancellation(db: WriteScope, event: Occasion, guests: Guest[], now: Date) {
  const { id: eventId, title, start, end, timeZone } = event;
  await db.delete('cancelledInvitations').where('end', '<', now.toISOString()).execute();
  if (end < now.toISOString()) return;
  for (const some of chunks(guests, 500)) {
    const rows = some.map(({ id: parentId }) => ({ parentId, eventId, title, start, end, timeZone }));
    await db
      .insertInto('cancelledInvitations', rows)
      .onConflict((conflict) => conflict.columns(['parentId', 'eventId']).doUpdateSet({ title, start, end, timeZone }))
      .execute();
  }
}

/** For guests who are invited again. */
export async function forgetCancellation(db: WriteScope, eventId: string, guests: Guest[]) {
  for (const some of chunks(guests, 500)) {
    const parentIds = some.map((guest) => guest.id);
    await db.delete('cancelledInvitations').where('parentId', 'in', parentIds).where('eventId', '=', eventId).execute();
  }
}

export async function listCancelled(db: Scope, parentId: string, now: Date): Promise<Occasion[]> {
  const rows = await db
    .from('cancelledInvitations')
    .select(['eventId as id', 'title', 'start', 'end', 'timeZone'])
    .where('parentId', '=', parentId)
    .where('end', '>=', now.toISOString())
    .orderBy('start')
    .execute();
  return rows.map((row) => toOccasion({ ...row, place: null, description: null, rsvpDeadline: null }));
}
