import * as z from 'zod';
import { defineFaults } from '../shared/faults';
import { blankable, id, line, localDate, text } from '../shared/fields';
import { seen } from '../shared/merge-edit';

export const SCALES = ['num10', 'letter', 'qualifier'] as const;
export type Scale = (typeof SCALES)[number];

export const MAX_TYPED_LENGTH = 60;

export const assessmentInputSchema = z.object({ name: line(), date: localDate, scale: z.enum(SCALES) });
export type AssessmentInput = z.output<typeof assessmentInputSchema>;

export const assessmentChangeSchema = assessmentInputSchema.extend({ seen });
export type AssessmentChange = z.output<typeof assessmentChangeSchema>;

export const newAssessmentSchema = assessmentInputSchema.extend({ id: id.optional(), classId: id });

export const assessmentSchema = assessmentInputSchema.extend({ id, classId: id });
export type Assessment = z.output<typeof assessmentSchema>;

/** A field that is left out stays as it is. Null or blank clears it. */
export const gradeInputSchema = z.object({
  value: blankable(z.string().max(MAX_TYPED_LENGTH)).optional(),
  comment: blankable(text(1000)).optional(),
  seen,
});
export type GradeInput = z.output<typeof gradeInputSchema>;

export const gradeSchema = z.object({
  assessmentId: id,
  childId: id,
  value: z.string().nullable(),
  comment: z.string().nullable(),
});
export type Grade = z.output<typeof gradeSchema>;

/** Two decimals, as in `8.50`. Null without a grade on the num10 scale. */
const average = z.string().nullable();

export const gradebookSchema = z.object({
  items: z.array(assessmentSchema.extend({ grades: z.array(gradeSchema), average })),
  /** Each average covers all of the class's assessments, on this page or not. */
  children: z.array(
    z.object({ id, firstName: z.string(), lastName: z.string(), birthDate: localDate, left: z.boolean(), average }),
  ),
  next: z.string().optional(),
});
export type Gradebook = z.output<typeof gradebookSchema>;
export type GradedAssessment = Gradebook['items'][number];
export type GradedChild = Gradebook['children'][number];

export const gradebookFaults = defineFaults({
  notOneToTen: 422,
  notALetter: 422,
  notAQualifier: 422,
  scaleInUse: 422,
});
