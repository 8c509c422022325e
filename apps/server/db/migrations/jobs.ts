import type { Kysely } from 'kysely';
import { primaryKey, required } from '../columns';

export interface Tables {
  jobs: { name: string; startedAtMs: number };
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('jobs')
    .addColumn('name', 'text', primaryKey)
    .addColumn('startedAtMs', 'bigint', required)
    .execute();
}
