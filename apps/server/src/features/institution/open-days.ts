import { touchClasses } from '#features/classes/versions';
import { refitRequests } from '#features/requests/refit';
import type { WriteScope } from '#platform/database/scope';

/** Follows a change to a location's closures or weekdays. */
export async function openDaysChanged(db: WriteScope, locationId: string, now: Date) {
  const classes = await db.from('classes').select('id').where('locationId', '=', locationId).execute();
  await touchClasses(
    db,
    classes.map((each) => each.id),
  );
  await refitRequests(db, { locationId }, now);
}
