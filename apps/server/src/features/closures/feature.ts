import { randomUUID } from 'node:crypto';
import { closuresApi } from '@rollbook/core/closures/api';
import { closureInputSchema, type closureChangeSchema } from '@rollbook/core/closures/schema';
import { parseInput } from '@rollbook/core/shared/fields';
import { mergeEdit } from '@rollbook/core/shared/merge-edit';
import type * as z from 'zod';
import { requireLocation } from '#features/institution/queries';
import type { WriteScope } from '#platform/database/scope';
import { BY_ID } from '#platform/erasure';
import type { Feature } from '#platform/feature';
import { found, route } from '#platform/http/route';

const COLUMNS = ['id', 'locationId', 'from', 'to', 'name'] as const;

async function changeClosure(db: WriteScope, id: string, change: z.output<typeof closureChangeSchema>, now: Date) {
  await db.lock('institutions', db.institutionId);
  const held = found(await db.from('closures').select(COLUMNS).where('id', '=', id).executeTakeFirst());
  const input = parseInput(closureInputSchema, mergeEdit(held, change));
  await db.update('closures').set(input).where('id', '=', id).execute();
  await db.announce('calendarChanged', { locationId: held.locationId, now });
  return { ...held, ...input };
}

export const closures: Feature = {
  erasure: { texts: [{ ...BY_ID, table: 'closures', owners: 'closures', text: ['name'] }] },
  routes: [
    route(closuresApi.list, async ({ db, caller, query: { locationId, from, to } }) => {
      await requireLocation(db, caller, locationId);
      let closed = db.from('closures').select(COLUMNS).where('locationId', '=', locationId);
      if (from) closed = closed.where('to', '>=', from);
      if (to) closed = closed.where('from', '<=', to);
      return { items: await closed.orderBy('from').orderBy('id').execute() };
    }),

    route(closuresApi.create, async ({ db, caller, body, now }) => {
      await requireLocation(db, caller, body.locationId);
      const closure = { ...body, id: body.id ?? randomUUID() };
      if (await db.isStored('closures', closure.id)) return changeClosure(db, closure.id, body, now);
      await db.insert('closures', [closure]);
      await db.announce('calendarChanged', { locationId: closure.locationId, now });
      return closure;
    }),

    route(closuresApi.update, ({ db, params, body, now }) => changeClosure(db, params.id, body, now)),

    route(closuresApi.remove, async ({ db, params, now }) => {
      const deleted = db.delete('closures').where('id', '=', params.id);
      const { locationId } = found(await deleted.returning('locationId').executeTakeFirst());
      await db.announce('calendarChanged', { locationId, now });
    }),
  ],
};
