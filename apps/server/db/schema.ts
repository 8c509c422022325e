import type { Kysely } from 'kysely';
import * as accounts from './migrations/accounts';
import * as hazards from './migrations/hazards';
import * as jobs from './migrations/jobs';

export type Tables = jobs.Tables & accounts.Tables & hazards.Tables;

/** Applied in this order, each once. A table comes after the tables that it refers to. */
export const MIGRATIONS: Record<string, { up: (db: Kysely<unknown>) => Promise<void> }> = {
  jobs,
  accounts,
  hazards,
};
