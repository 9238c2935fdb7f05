import type { Bookings } from '@rollbook/core/children/bookings';
import { isAmong } from '#platform/database/batches';
import { Scope } from '#platform/database/scope';

/** These children's booked days, by child id. */
export async function loadBookings(db: Scope, childIds: string[]): Promise<Map<string, Bookings>> {
  const rows = await db
    .from('children')
    .select(['id', 'bookings'])
    .where(isAmong(db, 'id', JSON.stringify(childIds)))
    .execute();
  return new Map(rows.map(({ id, bookings }) => [id, JSON.parse(bookings) as Bookings]));
}
