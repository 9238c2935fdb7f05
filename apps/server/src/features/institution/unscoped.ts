import type { Transaction } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';

/** The one write that comes before there is an institution to scope it to. */
export const insertInstitution = ({ unscoped }: Transaction, row: Tables['institutions']) =>
  unscoped.insertInto('institutions').values(row).execute();
