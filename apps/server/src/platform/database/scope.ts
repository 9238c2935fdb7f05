import { chunks } from '@rollbook/core/shared/collections';
import type { RealtimeEvent } from '@rollbook/core/shared/realtime';
import {
  sql,
  type DeleteQueryBuilder,
  type DeleteResult,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  type Kysely,
  type RawBuilder,
  type SelectQueryBuilder,
  type UpdateQueryBuilder,
  type UpdateResult,
} from 'kysely';
import type { OwnedTable, Tables } from './tables';

export type Engine = 'sqlite' | 'postgres';
export type NewRow<Table extends OwnedTable> = Omit<Insertable<Tables[Table]>, 'institutionId'>;

export interface Connection {
  engine: Engine;
  /** Reaches every institution. Only for accounts, jobs and the tables that no institution owns. */
  unscoped: Kysely<Tables>;
}

export interface Transaction extends Connection {
  /** Tells every server process, if and when the transaction commits. */
  notify: (notice: Notice) => void;
}

export type Notice = { institutionId: string; event: RealtimeEvent } | { wake: string };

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

  constructor(transaction: Transaction, institutionId: string) {
    super(transaction, institutionId);
    this.notify = transaction.notify;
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

  publish(event: RealtimeEvent) {
    this.notify({ institutionId: this.institutionId, event });
  }
}
