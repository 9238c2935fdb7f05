import { attendanceApi } from '@rollbook/core/attendance/api';
import { classFaults } from '@rollbook/core/classes/schema';
import { requireClass } from '#features/classes/access';
import { reloadEverywhere, touchClasses } from '#features/classes/versions';
import type { Feature } from '#platform/feature';
import { route, slowRoute } from '#platform/http/route';
import { attendanceErasure } from './erasure';
import { exportRoutes } from './export/routes';
import { historyRoutes } from './history/routes';
import { hasRecordsBefore, loadClassRecords, loadReceivers } from './records/queries';
import { loadRegister } from './register/queries';
import { earliestToday, refitChildren, refitLocation } from './requests/refit';
import { requestRoutes } from './requests/routes';
import { applyEdit } from './sync/edits';
import { syncRoute } from './sync/route';

export const attendance: Feature = {
  erasure: attendanceErasure,
  on: (app) => ({
    // A class that has taken a child over shows the child's contacts and care note too.
    async classesTouched(db, { classIds }) {
      if (classIds.length > 0)
        await touchClasses(db, await loadReceivers(db, classIds, earliestToday(app.clock())), 'attendance');
    },
    enrolmentsChanged: (db, { childIds, from, now }) => refitChildren(db, childIds, now, from),
    calendarChanged: (db, { locationId, now }) => refitLocation(db, locationId, now),
    restored: async (db) => void (await reloadEverywhere(db)),
    // Past sheets show the closures and weekdays of the class's location, so another location would rewrite them.
    async classRelocating(db, { classId, today }) {
      if (await hasRecordsBefore(db, classId, today)) throw classFaults.classHasPast({ field: 'locationId' });
    },
  }),
  routes: [
    syncRoute,
    ...exportRoutes,
    ...requestRoutes,
    ...historyRoutes,
    route(attendanceApi.register, async ({ db, caller, params, query, now }) =>
      loadRegister(db, await requireClass(db, caller, params.classId, now), query),
    ),
    route(attendanceApi.records, async ({ db, caller, query, now }) => {
      await requireClass(db, caller, query.classId, now);
      return { items: await loadClassRecords(db, query.classId, query) };
    }),
    {
      ...slowRoute(attendanceApi.edit, ({ app, caller, body, now }) => applyEdit(app, caller, body, now)),
      echo({ body }) {
        const id = (body as { id?: unknown } | null | undefined)?.id;
        return typeof id === 'string' ? { id } : {};
      },
    },
  ],
};
