import { chunks } from '@rollbook/core/shared/collections';
import { faults } from '@rollbook/core/shared/faults';
import type { RealtimeEvent } from '@rollbook/core/shared/realtime';
import {
  sql,
  type DeleteQueryBuilder,
  type DeleteResult,
  type Expression,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  type Kysely,
  type RawBuilder,
  type SelectQueryBuilder,
  type UpdateQueryBuilder,
  type UpdateResult,
} from 'kysely';
import { rowsOf } from './batches';
import type { Changes, Listeners } from './changes';
import type { OwnedTable, Tables } from './tables';

export type Engine = 'sqlite' | 'postgres';
export type NewRow<Table extends OwnedTable> = Omit<Insertable<Tables[Table]>, 'institutionId'>;

export interface Connection {
  engine: Engine;
  /** Reaches every institution. Among features, lint allows it only in accounts and in files named `unscoped.ts`. */
  unscoped: Kysely<Tables>;
}

export interface Transaction extends Connection {
  /** Tells every server process, if and when the transaction commits. */
  notify: (signal: Signal) => void;
  listeners: readonly Listeners[];
}

export type Signal = { institutionId: string; event: RealtimeEvent } | { wake: string };

const ROWS_PER_INSERT = 500;

/** Kysely cannot resolve its types for a table that is still a type parameter, so this file states them. */
type Untyped = Kysely<Record<string, Record<string, unknown>>>;

/** One institution's view of the database: every query that starts here is confined to its rows. */
export class Scope implements Connection {
  readonly engine: Engine;
  readonly unscoped: Kysely<Tables>;

  constructor(
    connection: Connection,
    readonly institutionId: string,
  ) {
    this.engine = connection.engine;
    this.unscoped = connection.unscoped;
  }

  protected get untyped() {
    return this.unscoped as unknown as Untyped;
  }

  /**
   * SQLite's planner would happily answer from an index on the institution, which matches nearly every row.
   * `likely` tells it that this condition narrows nothing.
   */
  protected owns(table: OwnedTable): RawBuilder<boolean> {
    const condition = sql<boolean>`${sql.ref(`${table}.institutionId`)} = ${this.institutionId}`;
    return this.engine === 'sqlite' ? sql<boolean>`likely(${condition})` : condition;
  }

  from<Table extends OwnedTable>(table: Table) {
    const query = this.untyped.selectFrom(table as string).where(this.owns(table));
    return query as unknown as SelectQueryBuilder<Tables, Table, object>;
  }

  /** Like `from`, for a query that should start from an index on the institution, such as its latest rows. */
  scan<Table extends OwnedTable>(table: Table) {
    const query = this.untyped
      .selectFrom(table as string)
      .where(sql.ref(`${table}.institutionId`), '=', this.institutionId);
    return query as unknown as SelectQueryBuilder<Tables, Table, object>;
  }

  /** Whether a row with an id that a client made is stored already. An id of another institution is refused. */
  async isStored(table: OwnedTable, id: string) {
    const row = await this.untyped
      .selectFrom(table as string)
      .select('institutionId')
      .where('id', '=', id)
      .executeTakeFirst();
    if (row && row.institutionId !== this.institutionId) throw faults.forbidden();
    return row !== undefined;
  }

  institution() {
    return this.unscoped
      .selectFrom('institutions')
      .selectAll()
      .where('id', '=', this.institutionId)
      .executeTakeFirstOrThrow();
  }
}

/** A `Scope` inside a transaction. Services that write receive only this: on SQLite the outer handle would hang. */
export class WriteScope extends Scope implements Transaction {
  readonly notify: Transaction['notify'];
  readonly listeners: Transaction['listeners'];

  constructor(transaction: Transaction, institutionId: string) {
    super(transaction, institutionId);
    this.notify = transaction.notify;
    this.listeners = transaction.listeners;
  }

  /** The builder, for `onConflict` and `returning`. */
  insertInto<Table extends OwnedTable>(table: Table, rows: readonly NewRow<Table>[]) {
    const values = rows.map((row) => ({ ...row, institutionId: this.institutionId }));
    const query = this.untyped.insertInto(table as string).values(values);
    return query as unknown as InsertQueryBuilder<Tables, Table, InsertResult>;
  }

  /** Inserts any number of rows, none included. */
  async insert<Table extends OwnedTable>(table: Table, rows: readonly NewRow<Table>[]) {
    for (const chunk of chunks(rows, ROWS_PER_INSERT)) await this.insertInto(table, chunk).execute();
  }

  /** Inserts a row for each inner array of a JSON array, in one statement. `cell` makes the values. */
  insertJsonRows<Table extends OwnedTable>(
    table: Table,
    columns: (keyof NewRow<Table> & string)[],
    json: string,
    values: Expression<unknown>[],
  ) {
    const query = this.untyped
      .insertInto(table as string)
      .columns(['institutionId', ...columns])
      .expression(rowsOf(this, json, [sql.val(this.institutionId), ...values]));
    return query as unknown as InsertQueryBuilder<Tables, Table, InsertResult>;
  }

  async updateInstitution(values: Partial<Omit<Tables['institutions'], 'id'>>) {
    await this.unscoped.updateTable('institutions').set(values).where('id', '=', this.institutionId).execute();
  }

  update<Table extends OwnedTable>(table: Table) {
    const query = this.untyped.updateTable(table as string).where(this.owns(table));
    return query as unknown as UpdateQueryBuilder<Tables, Table, Table, UpdateResult>;
  }

  delete<Table extends OwnedTable>(table: Table) {
    const query = this.untyped.deleteFrom(table as string).where(this.owns(table));
    return query as unknown as DeleteQueryBuilder<Tables, Table, DeleteResult>;
  }

  /** Makes a check-then-write safe: others who lock the same row wait for this commit. SQLite has one writer anyway. */
  async lock(table: OwnedTable | 'institutions', id: string) {
    if (this.engine === 'sqlite') return;
    await this.untyped.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate().execute();
  }

  /** Lets the features that listen for a change act on it, inside this transaction. */
  async announce<Name extends keyof Changes>(name: Name, change: Changes[Name]) {
    for (const listeners of this.listeners) await listeners[name]?.(this, change);
  }

  /** Tells the devices, once the transaction has committed. */
  publish(event: RealtimeEvent) {
    this.notify({ institutionId: this.institutionId, event });
  }
}
