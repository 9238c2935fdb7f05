import { gradebookApi } from '@rollbook/core/gradebook/api';
import { requireClass } from '#features/classes/access';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { gradebookMigration } from './migration';
import { loadGradebook } from './queries';
import { addAssessment, deleteAssessment, editAssessment, setGrade } from './service';

export const gradebook: Feature = {
  migrations: { '0230-gradebook': gradebookMigration },
  routes: [
    route(gradebookApi.list, async ({ db, caller, query, now }) =>
      loadGradebook(db, await requireClass(db, caller, query.classId, now), query.cursor),
    ),
    route(gradebookApi.create, (call) => addAssessment(call, call.body)),
    route(gradebookApi.update, (call) => editAssessment(call, call.params.id, call.body)),
    route(gradebookApi.remove, (call) => deleteAssessment(call, call.params.id)),
    route(gradebookApi.grade, (call) => setGrade(call, call.params, call.body)),
  ],
};
