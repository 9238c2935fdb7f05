import { institutionApi } from '@rollbook/core/institution/api';
import { institutionFaults } from '@rollbook/core/institution/schema';
import { spendFounding } from '#features/accounts/founders';
import { isSignUpOpen } from '#features/accounts/service';
import { deleteReferring } from '#platform/erasure';
import type { Feature } from '#platform/feature';
import { route, slowRoute } from '#platform/http/route';
import { countryOfZone, listAtlas, requireCurrency, withCountry } from './atlas';
import { listLocations } from './queries';
import { addLocation, changeInstitution, changeLocation, createInstitution } from './service';

export const institution: Feature = {
  erasure: {
    hide: {
      // With every module off, plans and reminders stop.
      institution: (db) => db.updateInstitution({ enabledModules: '[]' }),
    },
    erase: { institution: (app, { id }) => deleteReferring(app, ['institutions', 'id'], id) },
  },
  routes: [
    route(institutionApi.create, async ({ app, request, caller, body, now }) => {
      requireCurrency(body.currency);
      const country = await countryOfZone(body.timeZone);
      return app.database.transaction(async (db) => {
        const created = await createInstitution(db, caller, { ...body, country }, now);
        const hadLink = await spendFounding(db, caller.userId);
        if (!hadLink && !isSignUpOpen(app.config, request)) throw institutionFaults.foundingClosed();
        return created;
      });
    }),

    route(institutionApi.update, ({ db, body }) => changeInstitution(db, body)),

    route(institutionApi.places, ({ query }) => listAtlas(query.language)),

    route(institutionApi.locations, async ({ db, caller }) => ({ items: await listLocations(db, caller) })),

    slowRoute(institutionApi.addLocation, async ({ app, caller, body, now }) => {
      const { id, ...input } = await withCountry(body);
      return app.database.write(caller.institutionId, async (db) =>
        id && (await db.isStored('locations', id))
          ? changeLocation(db, caller, id, input, now)
          : addLocation(db, input, id),
      );
    }),

    slowRoute(institutionApi.updateLocation, async ({ app, caller, params, body, now }) => {
      const input = await withCountry(body);
      return app.database.write(caller.institutionId, (db) => changeLocation(db, caller, params.id, input, now));
    }),
  ],
};
