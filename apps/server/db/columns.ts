/**
 * Column types that mean the same on both databases: `text` (ids too), `integer`, `bigint` (times,
 * in ms), `double precision`, `boolean`, `json` (written as a string, read as a value) and `bytea`.
 */
import type { ColumnDefinitionBuilder as Column, SchemaModule } from 'kysely';

export const required = (column: Column) => column.notNull();

export const primaryKey = (column: Column) => column.notNull().primaryKey();

/** The row is deleted with the row of `table` that it names. */
export const mayBelongTo = (table: string) => (column: Column) =>
  column.references(`${table}.id`).onDelete('cascade');

export const belongsTo = (table: string) => (column: Column) =>
  mayBelongTo(table)(column.notNull());

/** The row stays when the row of `table` that it names is deleted, and then names none. */
export const outlives = (table: string) => (column: Column) =>
  column.references(`${table}.id`).onDelete('set null');

export async function indexEach(schema: SchemaModule, table: string, columns: string[]) {
  for (const column of columns) {
    await schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
  }
}
