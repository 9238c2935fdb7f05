import type { DateRange } from '@rollbook/core/shared/dates';
import { sql } from 'kysely';
import { isAmong } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';

export type Enrolment = Omit<Tables['enrolments'], 'institutionId'>;

/** The enrolments that share a day with a period. */
export const enrolmentsIn = (db: Scope, { from, to }: DateRange) =>
  db
    .from('enrolments')
    .where('enrolments.from', '<=', to)
    .where((eb) => eb.or([eb('enrolments.to', 'is', null), eb('enrolments.to', '>=', from)]));

/** Whether the joined enrolment holds on the date in that column. */
export const isEnrolledOn = (column: string) =>
  sql<boolean>`(enrolments."from" <= ${sql.ref(column)} and (enrolments."to" is null or enrolments."to" >= ${sql.ref(column)}))`;

const COLUMNS = ['childId', 'classId', 'from', 'to'] as const;

const ofClass = prepared((db, args: DateRange & { classId: string }) =>
  enrolmentsIn(db, args).select(COLUMNS).where('classId', '=', args.classId),
);

const ofChildren = prepared((db, args: DateRange & { childIds: string }) =>
  enrolmentsIn(db, args)
    .select(COLUMNS)
    .where(isAmong(db, 'childId', args.childIds)),
);

export const loadClassEnrolments = (db: Scope, classId: string, { from, to }: DateRange): Promise<Enrolment[]> =>
  ofClass(db, { classId, from, to });

export const loadChildEnrolments = (db: Scope, childIds: string[], { from, to }: DateRange): Promise<Enrolment[]> =>
  ofChildren(db, { childIds: JSON.stringify(childIds), from, to });
