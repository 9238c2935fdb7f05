import { reportsApi } from '@rollbook/core/reports/api';
import { faults } from '@rollbook/core/shared/faults';
import { requireLocation } from '#features/institution/workspace';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { attendanceReport } from './attendance';

export const reports: Feature = {
  routes: [
    route(reportsApi.attendance, async ({ db, caller, query, now }) => {
      if (!caller.modules.includes('attendance') && !caller.modules.includes('reports')) throw faults.moduleOff();
      if (query.locationId) await requireLocation(db, caller, query.locationId);
      return attendanceReport(db, query, now);
    }),
  ],
};
