import type * as z from 'zod';
import { randomUUID } from 'node:crypto';
import {
  institutionFaults,
  MONDAY_TO_FRIDAY,
  type Institution,
  type InstitutionChange,
  type Location,
  type LocationInput,
  type setupSchema,
  type Weekdays,
} from '@rollbook/core/institution/schema';
import { withWeekdays } from '@rollbook/core/institution/weekdays';
import { dateIn } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { mergeEdit, type Seen } from '@rollbook/core/shared/merge-edit';
import { MODULES } from '@rollbook/core/shared/modules';
import { WriteScope, type Transaction } from '#platform/database/scope';
import type { Account, Staff } from '#platform/http/callers';
import { requireCurrency } from './atlas';
import { requireLocation, toInstitution, toLocation } from './queries';
import { insertInstitution } from './unscoped';

declare module '#platform/database/changes' {
  interface Changes {
    /** A location's closures, weekdays or time zone changed, or a class moved there. */
    calendarChanged: { locationId: string; now: Date };
    /** A location's clocks have moved against those of the others. */
    timeZoneChanged: { locationId: string; now: Date };
    /** The currency is about to change. A listener may refuse with `currencyInUse`. */
    currencyChanging: { currency: string };
  }
}

const weekdayColumns = ({ openWeekdays, earlierWeekdays }: Weekdays) => ({
  openWeekdays: JSON.stringify(openWeekdays),
  earlierWeekdays: JSON.stringify(earlierWeekdays),
});

export async function addLocation(
  db: WriteScope,
  { openWeekdays = MONDAY_TO_FRIDAY, ...location }: Omit<LocationInput, 'openWeekdays'> & { openWeekdays?: number[] },
  id: string = randomUUID(),
): Promise<Location> {
  const row = { ...location, id, ...weekdayColumns({ openWeekdays, earlierWeekdays: [] }) };
  await db.insert('locations', [row]);
  db.publish({ type: 'workspace.changed' });
  return toLocation({ ...row, institutionId: db.institutionId });
}

export async function changeLocation(
  db: WriteScope,
  caller: Staff,
  id: string,
  edit: LocationInput & { seen?: Seen },
  now: Date,
) {
  await db.lock('institutions', db.institutionId);
  const held = await requireLocation(db, caller, id);
  const input = mergeEdit(held, edit, { openWeekdays: 'set' });
  if (input.openWeekdays.length === 0) throw faults.chooseOne({ field: 'openWeekdays' });
  const weekdays = withWeekdays(held, input.openWeekdays.sort(), dateIn(input.timeZone, now));
  await db
    .update('locations')
    .set({ ...input, ...weekdayColumns(weekdays) })
    .where('id', '=', id)
    .execute();
  if (input.timeZone !== held.timeZone) await db.announce('timeZoneChanged', { locationId: id, now });
  await db.announce('calendarChanged', { locationId: id, now });
  db.publish({ type: 'workspace.changed' });
  return { ...held, ...input, ...weekdays };
}

export async function changeInstitution(db: WriteScope, change: InstitutionChange): Promise<Institution> {
  await db.lock('institutions', db.institutionId);
  const held = toInstitution(await db.institution());
  const { name = held.name, currency = held.currency } = mergeEdit(held, change);
  if (currency !== held.currency) {
    requireCurrency(currency);
    await db.announce('currencyChanging', { currency });
  }
  await db.updateInstitution({ name, currency });
  db.publish({ type: 'workspace.changed' });
  return { ...held, name, currency };
}

export async function createInstitution(
  transaction: Transaction,
  founder: Account,
  { name, currency, locationName, timeZone, country }: z.output<typeof setupSchema> & Pick<Location, 'country'>,
  now: Date,
): Promise<Institution> {
  const row = {
    id: randomUUID(),
    name,
    currency,
    enabledModules: JSON.stringify(MODULES),
    createdAt: now.toISOString(),
  };
  await insertInstitution(transaction, row);
  const db = new WriteScope(transaction, row.id);
  const location = await addLocation(db, { name: locationName, timeZone, country });
  const { userId, email } = founder;
  const member = await db
    .insertInto('members', [
      {
        id: randomUUID(),
        userId,
        email,
        role: 'manager',
        status: 'active',
        locationIds: JSON.stringify([location.id]),
      },
    ])
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!member) throw institutionFaults.alreadyMember();
  return toInstitution(row);
}
