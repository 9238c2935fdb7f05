import type { Person } from '@rollbook/core/shared/redact';
import type { DeletionRequest } from '@rollbook/core/deletion/schema';
import { sql, type RawBuilder } from 'kysely';
import type { App } from './app';
import { WriteScope } from './database/scope';
import type { OwnedTable, Tables } from './database/tables';

/** Stands wherever a hidden person's name would, in every language. */
export const NO_NAME = '–';

export type SubjectKind = DeletionRequest['kind'];

/** What a deletion request took out of sight. */
export interface Hidden extends Person {
  /** The children whose invoices may use a first name alone. */
  familyIds?: string[];
  /** The classes that the person or the family belonged to, which tell a text about them from one about a namesake. */
  classIds?: string[];
  /** Other spellings under which the person was invoiced. */
  formerNames?: string[];
}

export const peopleOf = (hidden: Hidden): Person[] => [hidden, ...(hidden.formerNames ?? []).map((name) => ({ name }))];

/** Who or what is being erased, within one institution. */
export interface Subject {
  /** The id of the user, parent, child or institution. */
  id: string;
  institutionId: string;
  hidden: Hidden;
  /**
   * Takes the subject out of a text, and spares everybody else of the institution. `ownerId` is the child, parent, class
   * or thread that the text belongs to, which decides whose name it is if the subject has a namesake.
   */
  redact: (text: string, ownerId?: string | null) => string;
  /** Whether the subject is in a text under any owner. */
  mayBeIn: (text: string) => boolean;
}

/** Columns of typed text, read by their owners through the index on `by`. */
export type TypedText = {
  [Table in keyof Tables]: {
    table: Table;
    by: keyof Tables[Table] & string;
    owners: OwnedTable | 'staff' | 'queuedMail';
    text?: (keyof Tables[Table] & string)[];
    /** JSON with typed text in it. Only rows that match `like`, once the spaces that PostgreSQL adds are gone, are read. */
    json?: { column: keyof Tables[Table] & string; like: string };
  };
}[keyof Tables];

export const BY_CHILD = { by: 'childId', owners: 'children' } as const;
export const BY_CLASS = { by: 'classId', owners: 'classes' } as const;
export const BY_ID = { by: 'id' } as const;

/**
 * A feature's part in deleting somebody's data. Features take their turns from the highest layer down, so the rows of
 * lower layers still exist. Foreign keys remove whatever belongs to a deleted row.
 */
export interface Erasure {
  /** Runs in the transaction that records the request. It receives the subject's id. */
  hide?: Partial<Record<SubjectKind, (db: WriteScope, id: string, hidden: Hidden) => Promise<unknown>>>;
  /** Works in short transactions that can be repeated, so an erasure that was cut off simply starts again. */
  erase?: Partial<Record<SubjectKind, (app: App, subject: Subject) => Promise<unknown>>>;
  /** Where other people may have typed the subject's name, email or phone. */
  texts?: TypedText[];
}

const ROWS_PER_WRITE = 100;

type Reference = { [Table in keyof Tables]: [Table, keyof Tables[Table] & string] }[keyof Tables];

async function inSteps({ database }: App, [table, column]: Reference, id: string, action: RawBuilder<unknown>) {
  const position = sql.raw(database.engine === 'sqlite' ? 'rowid' : 'ctid');
  const some = sql`select ${position} from ${sql.table(table)} where ${sql.ref(column)} = ${id} limit ${ROWS_PER_WRITE}`;
  const step = sql`${action} where ${position} in (${some})`;
  while ((await database.transaction(({ unscoped }) => step.execute(unscoped))).numAffectedRows);
}

/** Deletes the rows that refer to an id, a few at a time, so that deleting its own row later is quick. */
export const deleteReferring = (app: App, reference: Reference, id: string) =>
  inSteps(app, reference, id, sql`delete from ${sql.table(reference[0])}`);

/** Empties the references to an id, a few at a time. */
export const clearReferences = (app: App, reference: Reference, id: string) =>
  inSteps(app, reference, id, sql`update ${sql.table(reference[0])} set ${sql.ref(reference[1])} = null`);
