import { randomUUID } from 'node:crypto';
import { closuresApi } from '@rollbook/core/closures/api';
import { requireLocation } from '#features/institution/queries';
import { BY_ID } from '#platform/erasure';
import type { Feature } from '#platform/feature';
import { found, route } from '#platform/http/route';

const COLUMNS = ['id', 'locationId', 'from', 'to', 'name'] as const;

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
      const closure = { ...body, id: randomUUID() };
      await db.insert('closures', [closure]);
      await db.announce('calendarChanged', { locationId: closure.locationId, now });
      return closure;
    }),

    route(closuresApi.update, async ({ db, params, body, now }) => {
      const changed = db.update('closures').set(body).where('id', '=', params.id);
      const closure = found(await changed.returning(COLUMNS).executeTakeFirst());
      await db.announce('calendarChanged', { locationId: closure.locationId, now });
      return closure;
    }),

    route(closuresApi.remove, async ({ db, params, now }) => {
      const deleted = db.delete('closures').where('id', '=', params.id);
      const { locationId } = found(await deleted.returning('locationId').executeTakeFirst());
      await db.announce('calendarChanged', { locationId, now });
    }),
  ],
};
