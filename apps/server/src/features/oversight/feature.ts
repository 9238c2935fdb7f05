import { oversightApi } from '@rollbook/core/oversight/api';
import { loadChildHistory } from '#features/attendance/history';
import { requireChild } from '#features/classes/access';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { loadChildDays } from './queries';

const HISTORY_PAGE = 20;

export const oversight: Feature = {
  routes: [
    route(oversightApi.childDays, async ({ db, caller, params, query, now }) => {
      await requireChild(db, caller, params.id);
      return loadChildDays(db, caller, params.id, query, now);
    }),

    route(oversightApi.childHistory, async ({ db, caller, params, query: { cursor: offset = 0 } }) => {
      await requireChild(db, caller, params.id);
      const found = await loadChildHistory(db, caller, params.id, { offset, limit: HISTORY_PAGE + 1 });
      const items = found.slice(0, HISTORY_PAGE);
      return found.length > HISTORY_PAGE ? { items, next: String(offset + HISTORY_PAGE) } : { items };
    }),
  ],
};
