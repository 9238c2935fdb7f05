import { reportsApi } from '@rollbook/core/reports/api';
import { faults } from '@rollbook/core/shared/faults';
import { bringInvoicesUpToDate } from '#features/billing/upkeep';
import { requireLocation } from '#features/institution/queries';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { activityReport } from './activity';
import { attendanceReport } from './attendance';
import { coverageOf } from './coverage';
import { financialReport } from './financial';

export const reports: Feature = {
  routes: [
    route(reportsApi.attendance, async ({ db, caller, query, now }) => {
      if (!caller.modules.includes('attendance') && !caller.modules.includes('reports')) throw faults.moduleOff();
      if (query.locationId) await requireLocation(db, caller, query.locationId);
      return attendanceReport(db, query, now);
    }),

    route(reportsApi.financial, async ({ app, db, caller, query, now }) => {
      if (!caller.modules.includes('billing')) throw faults.moduleOff();
      const coverage = await coverageOf(db, caller, query, now);
      await bringInvoicesUpToDate(app, caller.institutionId);
      return financialReport(db, coverage);
    }),

    route(reportsApi.activity, async ({ db, caller, query, now }) =>
      activityReport(db, await coverageOf(db, caller, query, now), now),
    ),
  ],
};
