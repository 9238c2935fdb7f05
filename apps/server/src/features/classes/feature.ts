import { classesApi } from '@rollbook/core/classes/api';
import { deleteReferring } from '#platform/erasure';
import type { Feature } from '#platform/feature';
import { found, route } from '#platform/http/route';
import { listClasses } from './queries';
import { addClasses, changeClass } from './service';

export const classes: Feature = {
  erasure: { erase: { institution: (app, { id }) => deleteReferring(app, ['classes', 'institutionId'], id) } },
  routes: [
    route(classesApi.list, async ({ db, caller, now }) => ({ items: await listClasses(db, caller, now) })),
    route(classesApi.create, async ({ db, caller, body: { id, ...input }, now }) => {
      if (id && (await db.isStored('classes', id))) return changeClass(db, caller, id, input, now);
      return found((await addClasses(db, input.locationId, [input.name], [id]))[0]);
    }),
    route(classesApi.update, ({ db, caller, params, body, now }) => changeClass(db, caller, params.id, body, now)),
  ],
};
