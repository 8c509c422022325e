/**
 * Column types that mean the same on both databases: `text` (ids too), `integer`, `bigint` (times,
 * in ms), `double precision`, `boolean`, `json` (written as a string, read as a value) and `bytea`.
 */
import type { ColumnDefinitionBuilder as Column } from 'kysely';

export const required = (column: Column) => column.notNull();

export const primaryKey = (column: Column) => column.notNull().primaryKey();

/** The row is deleted with the row of `table` that it names. */
export const belongsTo = (table: string) => (column: Column) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');

/** The row stays when the row of `table` that it names is deleted, and then names none. */
export const outlives = (table: string) => (column: Column) =>
  column.references(`${table}.id`).onDelete('set null');
