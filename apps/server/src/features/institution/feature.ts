import { institutionApi } from '@rollbook/core/institution/api';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { countryOfZone, listPlaces } from './places';
import { createInstitution } from './service';
import { listLocations } from './workspace';

export const institution: Feature = {
  routes: [
    route(institutionApi.create, async ({ app, caller, body, now }) => {
      const country = await countryOfZone(body.timeZone);
      return app.database.transaction((db) => createInstitution(db, caller, { ...body, country }, now));
    }),

    route(institutionApi.places, ({ query }) => listPlaces(query.language)),

    route(institutionApi.locations, async ({ db, caller }) => ({ items: await listLocations(db, caller) })),
  ],
};
