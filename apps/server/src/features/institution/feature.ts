import { institutionApi } from '@rollbook/core/institution/api';
import { deleteReferring } from '#platform/erasure';
import type { Feature } from '#platform/feature';
import { route, slowRoute } from '#platform/http/route';
import { countryOfZone, listAtlas, withCountry } from './atlas';
import { listLocations } from './queries';
import { addLocation, changeLocation, createInstitution } from './service';

export const institution: Feature = {
  erasure: {
    hide: {
      // With every module off, plans and reminders stop.
      institution: (db) => db.updateInstitution({ enabledModules: '[]' }),
    },
    erase: { institution: (app, { id }) => deleteReferring(app, ['institutions', 'id'], id) },
  },
  routes: [
    route(institutionApi.create, async ({ app, caller, body, now }) => {
      const country = await countryOfZone(body.timeZone);
      return app.database.transaction((db) => createInstitution(db, caller, { ...body, country }, now));
    }),

    route(institutionApi.places, ({ query }) => listAtlas(query.language)),

    route(institutionApi.locations, async ({ db, caller }) => ({ items: await listLocations(db, caller) })),

    slowRoute(institutionApi.addLocation, async ({ app, caller, body }) => {
      const input = await withCountry(body);
      return app.database.write(caller.institutionId, (db) => addLocation(db, input));
    }),

    slowRoute(institutionApi.updateLocation, async ({ app, caller, params, body, now }) => {
      const input = await withCountry(body);
      return app.database.write(caller.institutionId, (db) => changeLocation(db, caller, params.id, input, now));
    }),
  ],
};
