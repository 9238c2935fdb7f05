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
    route(classesApi.create, async ({ db, body }) => found((await addClasses(db, body.locationId, [body.name]))[0])),
    route(classesApi.update, async ({ db, caller, params, body, now }) => {
      await changeClass(db, caller, params.id, body, now);
      return found((await listClasses(db, caller, now)).find((each) => each.id === params.id));
    }),
  ],
};
