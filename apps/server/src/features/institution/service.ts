import { randomUUID } from 'node:crypto';
import {
  institutionFaults,
  type Institution,
  type Location,
  type setupSchema,
} from '@rollbook/core/institution/schema';
import { MODULES } from '@rollbook/core/shared/modules';
import type * as z from 'zod';
import { WriteScope, type Transaction } from '#platform/database/scope';
import type { Account } from '#platform/http/callers';
import { toInstitution, toLocation } from './workspace';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export async function addLocation(
  db: WriteScope,
  location: Pick<Location, 'name' | 'timeZone' | 'country'>,
): Promise<Location> {
  const row = { ...location, id: randomUUID(), openWeekdays: JSON.stringify(MONDAY_TO_FRIDAY) };
  await db.insert('locations', [row]);
  return toLocation({ ...row, institutionId: db.institutionId });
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
  await transaction.unscoped.insertInto('institutions').values(row).execute();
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
