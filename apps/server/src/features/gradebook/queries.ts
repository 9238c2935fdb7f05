import { averageOf } from '@rollbook/core/gradebook/scales';
import type { Assessment, Grade, Gradebook, GradedChild } from '@rollbook/core/gradebook/schema';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import type { LocalDate } from '@rollbook/core/shared/dates';
import type { ClassAccess } from '#features/classes/access';
import { enrolledFrom } from '#features/enrolments/queries';
import type { Scope } from '#platform/database/scope';

const PAGE_SIZE = 12;

export const ASSESSMENT_COLUMNS = ['id', 'classId', 'name', 'date', 'scale'] as const;

async function pageOfAssessments(db: Scope, classId: string, cursor: string | undefined) {
  let query = db.from('assessments').select(ASSESSMENT_COLUMNS).select('createdAt').where('classId', '=', classId);
  if (cursor) {
    const [date, createdAt, id] = cursor.split('_') as [LocalDate, string, string];
    query = query.where((eb) => eb(eb.refTuple('date', 'createdAt', 'id'), '<', eb.tuple(date, createdAt, id)));
  }
  const rows = await query
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    assessments: rows.slice(0, PAGE_SIZE).map(({ createdAt: _, ...assessment }): Assessment => assessment),
    next: last && `${last.date}_${last.createdAt}_${last.id}`,
  };
}

/** The class as it is, and whoever has been in it since `since` or has one of `grades`. */
async function loadRows(db: Scope, group: ClassAccess, since: LocalDate, grades: Grade[]): Promise<GradedChild[]> {
  const enrolments = await enrolledFrom(db, since).select(['childId', 'to']).where('classId', '=', group.id).execute();
  const ids = unique([...enrolments, ...grades].map((each) => each.childId));
  if (ids.length === 0) return [];
  const staying = new Set(enrolments.filter(({ to }) => to === null || to >= group.today).map((each) => each.childId));
  const children = await db
    .from('children')
    .select(['id', 'firstName', 'lastName', 'birthDate'])
    .where('id', 'in', ids)
    .orderBy('lastName')
    .orderBy('firstName')
    .execute();
  const totals = await db
    .from('assessments')
    .innerJoin('grades', 'grades.assessmentId', 'assessments.id')
    .select((eb) => ['childId', eb.fn.sum(eb.cast('value', 'integer')).as('sum'), eb.fn.count('value').as('count')])
    .where('classId', '=', group.id)
    .where('scale', '=', 'num10')
    .where('childId', 'in', ids)
    .groupBy('childId')
    .execute();
  const averages = new Map(totals.map(({ childId, sum, count }) => [childId, averageOf(Number(sum), Number(count))]));
  return children.map((child) => ({ ...child, left: !staying.has(child.id), average: averages.get(child.id) ?? null }));
}

export async function loadGradebook(db: Scope, group: ClassAccess, cursor: string | undefined): Promise<Gradebook> {
  const { assessments, next } = await pageOfAssessments(db, group.id, cursor);
  const ids = assessments.map((assessment) => assessment.id);
  const selected = db.from('grades').select(['assessmentId', 'childId', 'value', 'comment']);
  const grades = ids.length > 0 ? await selected.where('assessmentId', 'in', ids).execute() : [];
  const byAssessment = groupBy(grades, (grade) => grade.assessmentId);
  const items = assessments.map((assessment) => {
    const given = byAssessment.get(assessment.id) ?? [];
    const numbers = assessment.scale === 'num10' ? given.flatMap(({ value }) => (value ? Number(value) : [])) : [];
    const sum = numbers.reduce((total, number) => total + number, 0);
    return { ...assessment, grades: given, average: averageOf(sum, numbers.length) };
  });
  const oldest = assessments.at(-1)?.date ?? group.today;
  return { items, children: await loadRows(db, group, oldest < group.today ? oldest : group.today, grades), next };
}
