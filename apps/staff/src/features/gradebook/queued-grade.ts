import * as z from 'zod';

/** A new value or comment for one cell. This is a stored format. */
export const queuedGradeSchema = z.object({
  format: z.literal(1),
  id: z.string(),
  classId: z.string(),
  assessmentId: z.string(),
  childId: z.string(),
  /** The child and the assessment, for a message that is shown without the gradebook. */
  label: z.string(),
  field: z.enum(['value', 'comment']),
  text: z.string().nullable(),
  /** What the cell showed. The server overwrites nothing else. */
  seen: z.string().nullable(),
});
export type QueuedGrade = z.output<typeof queuedGradeSchema>;
