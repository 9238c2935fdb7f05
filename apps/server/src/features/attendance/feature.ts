import { attendanceApi } from '@rollbook/core/attendance/api';
import { requireClass } from '#features/classes/access';
import type { Feature } from '#platform/feature';
import { route, slowRoute } from '#platform/http/route';
import { attendanceMigration } from './migration';
import { loadClassRecords } from './records';
import { loadRegister } from './register';
import { applyEdit } from './service';

export const attendance: Feature = {
  migrations: { '0100-attendance': attendanceMigration },
  routes: [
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
