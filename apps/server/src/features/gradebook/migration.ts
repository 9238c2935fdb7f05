import type { Assessment, Grade } from '@rollbook/core/gradebook/schema';
import { index, ownedTable, partOf, primary, required, type Migration } from '#platform/database/migrations';
import type { Owned } from '#platform/database/tables';

declare module '#platform/database/tables' {
  interface Tables {
    assessments: Owned & Assessment & { createdAt: string };
    /** A row has a value, a comment or both. */
    grades: Owned & Grade;
  }
}

export const gradebookMigration: Migration = async (db) => {
  await ownedTable(db, 'assessments')
    .addColumn('id', 'text', primary)
    .addColumn('classId', 'text', partOf('classes'))
    .addColumn('name', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('scale', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await index(db, 'assessments', ['classId', 'date', 'createdAt', 'id']).execute();
  await ownedTable(db, 'grades')
    .addColumn('assessmentId', 'text', partOf('assessments'))
    .addColumn('childId', 'text', partOf('children'))
    .addColumn('value', 'text')
    .addColumn('comment', 'text')
    .addPrimaryKeyConstraint('grades_key', ['assessmentId', 'childId'])
    .execute();
  await index(db, 'grades', ['childId']).execute();
};
