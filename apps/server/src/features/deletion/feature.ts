import { deletionApi } from '@rollbook/core/deletion/api';
import { lockStaff } from '#features/staff/service';
import type { Feature } from '#platform/feature';
import { found, route } from '#platform/http/route';
import { refreshDevices } from './devices';
import { requestForAccount, requestForChild, requestForParent } from './hide';
import { ERASURE_JOB, erasureJob } from './job';
import { compactionJob } from './remnants';
import { listRequests, requestsIn, toRequest } from './store';
import { updateRequests } from './unscoped';

/** Deletes people's data by what `features` declare. They come in the order of their layers, lowest first. */
export function deletion(features: Feature[]): Feature {
  const erasures = features.flatMap((feature) => feature.erasure ?? []).reverse();
  const recording = (
    endpoint: (typeof deletionApi)['recordForChild' | 'recordForParent'],
    hide: typeof requestForChild,
  ) =>
    route(endpoint, async ({ db, caller, params, now }) => {
      await lockStaff(db, caller);
      await refreshDevices(db);
      return toRequest(await hide({ db, erasures, now }, params.id));
    });

  return {
    jobs: [erasureJob(erasures), compactionJob],
    routes: [
      route(deletionApi.list, ({ db, query }) => listRequests(db, query)),

      route(deletionApi.requestOwn, async ({ app, caller, body, now }) =>
        toRequest(await app.database.transaction((db) => requestForAccount({ db, erasures, now }, caller, body))),
      ),

      recording(deletionApi.recordForParent, requestForParent),
      recording(deletionApi.recordForChild, requestForChild),

      route(deletionApi.eraseNow, async ({ db, params, now }) => {
        const request = found(await requestsIn(db).where('id', '=', params.id).executeTakeFirst());
        const eraseAt = now.toISOString();
        db.notify({ wake: ERASURE_JOB });
        if (request.eraseAt <= eraseAt) return toRequest(request);
        await updateRequests(db).set({ eraseAt }).where('id', '=', request.id).execute();
        return toRequest({ ...request, eraseAt });
      }),
    ],
  };
}
