import { randomUUID } from 'node:crypto';
import { OFF_SCALE, readGrade } from '@rollbook/core/gradebook/scales';
import {
  gradebookFaults,
  type Assessment,
  type AssessmentChange,
  type AssessmentInput,
  type Grade,
  type GradeInput,
} from '@rollbook/core/gradebook/schema';
import { faults } from '@rollbook/core/shared/faults';
import { mergeEdit } from '@rollbook/core/shared/merge-edit';
import { requireActiveClass, requireClass } from '#features/classes/access';
import { enrolmentsOfClass } from '#features/enrolments/queries';
import type { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { ASSESSMENT_COLUMNS } from './queries';

interface Call {
  db: WriteScope;
  caller: Staff;
  now: Date;
}

/** Begins a change, of which open gradebooks hear if it commits. The lock keeps a grade from arriving while the scale changes. */
async function lockAssessment({ db, caller, now }: Call, id: string): Promise<Assessment> {
  await db.lock('assessments', id);
  const assessment = found(
    await db.from('assessments').select(ASSESSMENT_COLUMNS).where('id', '=', id).executeTakeFirst(),
  );
  await requireClass(db, caller, assessment.classId, now);
  db.publish({ type: 'gradebook.changed', classId: assessment.classId });
  return assessment;
}

export async function addAssessment(
  call: Call,
  { id = randomUUID(), classId, ...input }: AssessmentInput & { id?: string; classId: string },
): Promise<Assessment> {
  const { db, caller, now } = call;
  await requireActiveClass(db, caller, classId, now);
  const created = await db
    .insertInto('assessments', [{ id, classId, ...input, createdAt: now.toISOString() }])
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(ASSESSMENT_COLUMNS)
    .executeTakeFirst();
  if (created) db.publish({ type: 'gradebook.changed', classId });
  // Otherwise this is a retry whose first answer was lost, and the form may have been changed in between.
  return created ?? editAssessment(call, id, input);
}

export async function editAssessment(call: Call, id: string, change: AssessmentChange): Promise<Assessment> {
  const { db } = call;
  const before = await lockAssessment(call, id);
  const input = mergeEdit(before, change);
  const values = db.from('grades').select('value').where('assessmentId', '=', id).where('value', 'is not', null);
  if (input.scale !== before.scale && (await values.limit(1).executeTakeFirst()))
    throw gradebookFaults.scaleInUse({ field: 'scale' });
  await db.update('assessments').set(input).where('id', '=', id).execute();
  return { ...before, ...input };
}

export async function deleteAssessment(call: Call, id: string) {
  await lockAssessment(call, id);
  await call.db.delete('assessments').where('id', '=', id).execute();
}

export async function setGrade(call: Call, cell: Pick<Grade, 'assessmentId' | 'childId'>, input: GradeInput) {
  const { db } = call;
  const { assessmentId, childId } = cell;
  const { classId, scale } = await lockAssessment(call, assessmentId);
  const held = await db
    .delete('grades')
    .where('assessmentId', '=', assessmentId)
    .where('childId', '=', childId)
    .returning(['value', 'comment'])
    .executeTakeFirst();
  const enrolments = enrolmentsOfClass(db, classId).select('from').where('childId', '=', childId);
  if (!held && !(await enrolments.executeTakeFirst())) throw faults.forbidden();

  const given = input.value && readGrade(scale, input.value);
  if (input.value && !given) throw gradebookFaults[OFF_SCALE[scale]]({ field: 'value' });
  const before = held ?? { value: null, comment: null };
  const { value = before.value, comment = before.comment } = mergeEdit(before, { ...input, value: given });
  const grade = { ...cell, value, comment };
  if (value || comment) await db.insert('grades', [grade]);
  return grade;
}
