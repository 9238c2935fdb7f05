import { historyApi } from '@rollbook/core/attendance/history/api';
import { requireChild } from '#features/children/access';
import { route, type Route } from '#platform/http/route';
import { loadChildDays } from './child-days';
import { loadChildHistory } from './log';

const HISTORY_PAGE = 20;

export const historyRoutes: Route[] = [
  route(historyApi.childDays, async ({ db, caller, params, query, now }) => {
    await requireChild(db, caller, params.id);
    return loadChildDays(db, caller, params.id, query, now);
  }),

  route(historyApi.childHistory, async ({ db, caller, params, query: { cursor: offset = 0 } }) => {
    await requireChild(db, caller, params.id);
    const found = await loadChildHistory(db, caller, params.id, { offset, limit: HISTORY_PAGE + 1 });
    const items = found.slice(0, HISTORY_PAGE);
    return found.length > HISTORY_PAGE ? { items, next: String(offset + HISTORY_PAGE) } : { items };
  }),
];
