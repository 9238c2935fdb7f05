import { deletionApi } from '@rollbook/core/deletion/api';
import { lockStaff } from '#features/staff/service';
import type { Feature } from '#platform/feature';
import { found, route } from '#platform/http/route';
import { refreshDevices } from './devices';
import { requestForAccount } from './hide-account';
import { requestForChild, requestForParent } from './hide-family';
import { erasureJob } from './job';
import { deletionMigration } from './migration';
import { compactionJob } from './remnants';
import { listRequests, requestsIn, toRequest } from './store';

const recording = (
  endpoint: (typeof deletionApi)['recordForChild' | 'recordForParent'],
  hide: typeof requestForChild,
) =>
  route(endpoint, async ({ db, caller, params, now }) => {
    await lockStaff(db, caller);
    await refreshDevices(db);
    return toRequest(await hide(db, params.id, now));
  });

export const deletion: Feature = {
  migrations: { '0290-deletion': deletionMigration },
  jobs: [erasureJob, compactionJob],
  routes: [
    route(deletionApi.list, ({ db, query }) => listRequests(db, query)),

    route(deletionApi.requestOwn, async ({ app, caller, body, now }) =>
      toRequest(await app.database.transaction((db) => requestForAccount(db, caller, body, now))),
    ),

    recording(deletionApi.recordForParent, requestForParent),
    recording(deletionApi.recordForChild, requestForChild),

    route(deletionApi.eraseNow, async ({ db, params, now }) => {
      const request = found(await requestsIn(db).where('id', '=', params.id).executeTakeFirst());
      const eraseAt = now.toISOString();
      db.notify({ wake: erasureJob.name });
      if (request.eraseAt <= eraseAt) return toRequest(request);
      await db.unscoped.updateTable('deletionRequests').set({ eraseAt }).where('id', '=', request.id).execute();
      return toRequest({ ...request, eraseAt });
    }),
  ],
};
