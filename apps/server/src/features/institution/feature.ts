import { institutionApi } from '@rollbook/core/institution/api';
import type { Feature } from '#platform/feature';
import { route, slowRoute } from '#platform/http/route';
import { countryOfZone, listPlaces, withCountry } from './places';
import { addLocation, changeLocation, createInstitution } from './service';
import { listLocations } from './workspace';

export const institution: Feature = {
  routes: [
    route(institutionApi.create, async ({ app, caller, body, now }) => {
      const country = await countryOfZone(body.timeZone);
      return app.database.transaction((db) => createInstitution(db, caller, { ...body, country }, now));
    }),

    route(institutionApi.places, ({ query }) => listPlaces(query.language)),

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
