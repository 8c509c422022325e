import type { FlagTarget, ModerationAction, Standing } from '@driver-alert/contract';
import type { Kysely } from 'kysely';
import { belongsTo, indexEach, mayBelongTo, outlives, primaryKey, required } from '../columns';

export interface Tables {
  /** One for each thing that was ever flagged or moderated. */
  cases: FlagTarget & {
    id: string;
    /** The account that the target is deleted with. A report has none: it is anonymised. */
    ownerId: string | null;
    standing: Standing;
    /** Null while no flag waits. */
    openedAtMs: number | null;
    decidedAtMs: number | null;
  };
  flags: {
    id: string;
    caseId: string;
    userId: string;
    reason: string;
    resolved: boolean;
    createdAtMs: number;
  };
  moderationActions: {
    id: string;
    caseId: string;
    moderatorId: string | null;
    action: ModerationAction;
    note: string;
    createdAtMs: number;
  };
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('cases')
    .addColumn('id', 'text', primaryKey)
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('ownerId', 'text', mayBelongTo('users'))
    .addColumn('standing', 'text', required)
    .addColumn('openedAtMs', 'bigint')
    .addColumn('decidedAtMs', 'bigint')
    .execute();
  await indexEach(schema, 'cases', ['ownerId', 'openedAtMs', 'decidedAtMs']);

  await schema
    .createTable('flags')
    .addColumn('id', 'text', primaryKey)
    .addColumn('caseId', 'text', belongsTo('cases'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('reason', 'text', required)
    .addColumn('resolved', 'boolean', required)
    .addColumn('createdAtMs', 'bigint', required)
    .execute();
  await indexEach(schema, 'flags', ['caseId', 'userId']);

  await schema
    .createTable('moderationActions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('caseId', 'text', belongsTo('cases'))
    .addColumn('moderatorId', 'text', outlives('users'))
    .addColumn('action', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('createdAtMs', 'bigint', required)
    .execute();
  await indexEach(schema, 'moderationActions', ['caseId', 'moderatorId']);
}
