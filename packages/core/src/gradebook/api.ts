import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id } from '../shared/fields';
import {
  assessmentChangeSchema,
  assessmentSchema,
  gradebookSchema,
  gradeInputSchema,
  gradeSchema,
  newAssessmentSchema,
} from './schema';

const forStaff = { access: 'staff', module: 'gradebook' } as const;

export const gradebookApi = {
  list: endpoint({
    ...forStaff,
    method: 'GET',
    path: '/assessments',
    summary: "A class's assessments, latest first, with their grades, children and averages",
    query: z.object({
      classId: id,
      cursor: z
        .string()
        .regex(/^[\d-]{10}_[\d:.TZ-]{24}_[\da-f-]{36}$/)
        .optional(),
    }),
    response: gradebookSchema,
  }),
  create: endpoint({
    ...forStaff,
    method: 'POST',
    path: '/assessments',
    summary: 'Add an assessment to a class',
    body: newAssessmentSchema,
    response: assessmentSchema,
  }),
  update: endpoint({
    ...forStaff,
    method: 'PUT',
    path: '/assessments/:id',
    summary: 'Edit an assessment',
    params: byId,
    body: assessmentChangeSchema,
    response: assessmentSchema,
  }),
  remove: endpoint({
    ...forStaff,
    method: 'DELETE',
    path: '/assessments/:id',
    summary: 'Delete an assessment with its grades',
    params: byId,
  }),
  /** It names no module, so that a queued grade still arrives after Gradebook was switched off. */
  grade: endpoint({
    access: 'staff',
    method: 'PUT',
    path: '/assessments/:assessmentId/grades/:childId',
    summary: "Set or clear a child's grade, its comment or both",
    params: z.object({ assessmentId: id, childId: id }),
    body: gradeInputSchema,
    response: gradeSchema,
  }),
};
