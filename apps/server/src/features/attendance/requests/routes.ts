import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { requireClass } from '#features/classes/access';
import { route, type Route } from '#platform/http/route';
import { changeLastDay, changeLastDayAsStaff } from './last-day';
import { listFamilyRequests, listOwnChildren, listRequests } from './queries';
import { askForAbsence, recordPhonedRequest, withdrawRequest } from './service';

export const requestRoutes: Route[] = [
  route(requestsApi.list, async ({ db, caller, query, now }) => {
    if (query.classId) await requireClass(db, caller, query.classId, now);
    return listRequests(db, caller, query);
  }),
  route(requestsApi.create, ({ app, db, caller, body, now }) => recordPhonedRequest(db, app, caller, body, now)),
  route(requestsApi.lastDay, ({ db, caller, params, body, now }) =>
    changeLastDayAsStaff(db, caller, params.id, body, now),
  ),
  route(requestsApi.parentLastDay, ({ db, caller, params, body, now }) =>
    changeLastDay(db, { parentId: caller.parentId }, params.id, body.to, now),
  ),
  route(requestsApi.parentChildren, async ({ db, caller, now }) => ({
    items: await listOwnChildren(db, caller.parentId, now),
  })),
  route(requestsApi.parentList, ({ db, caller, query }) => listFamilyRequests(db, caller.parentId, query.next)),
  route(requestsApi.parentCreate, ({ db, caller, body, now }) => askForAbsence(db, caller.parentId, body, now)),
  route(requestsApi.parentWithdraw, ({ db, caller, params, now }) =>
    withdrawRequest(db, caller.parentId, params.id, now),
  ),
];
