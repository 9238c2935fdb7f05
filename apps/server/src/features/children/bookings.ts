import { withBookedDays, type Bookings } from '@rollbook/core/children/bookings';
import type { Booking } from '@rollbook/core/children/schema';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import { faults } from '@rollbook/core/shared/faults';
import { touchClasses } from '#features/classes/versions';
import { enrolmentsOf } from '#features/enrolments/queries';
import type { WriteScope } from '#platform/database/scope';

/** The one place where a stored child's booked days change. */
export async function bookDays(db: WriteScope, { bookedDays, from, ...booking }: Booking, now: Date) {
  await db.lock('institutions', db.institutionId);
  const childIds = unique(booking.childIds);
  const children = await db.from('children').select(['id', 'bookings']).where('id', 'in', childIds).execute();
  if (children.length < childIds.length) throw faults.forbidden();
  await touchClasses(
    db,
    (await enrolmentsOf(db, childIds)).map(({ classId }) => classId),
  );
  for (const [held, alike] of groupBy(children, (child) => child.bookings)) {
    await db
      .update('children')
      .set({ bookings: JSON.stringify(withBookedDays(JSON.parse(held) as Bookings, bookedDays, from)) })
      .where(
        'id',
        'in',
        alike.map(({ id }) => id),
      )
      .execute();
  }
  await db.announce('enrolmentsChanged', { childIds, from, now });
}
