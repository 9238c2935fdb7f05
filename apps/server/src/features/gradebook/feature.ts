import { gradebookApi } from '@rollbook/core/gradebook/api';
import { requireClass } from '#features/classes/access';
import { BY_CHILD, BY_CLASS } from '#platform/erasure';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { loadGradebook } from './queries';
import { addAssessment, deleteAssessment, editAssessment, setGrade } from './service';

export const gradebook: Feature = {
  erasure: {
    texts: [
      { ...BY_CHILD, table: 'grades', text: ['comment'] },
      { ...BY_CLASS, table: 'assessments', text: ['name'] },
    ],
  },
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
