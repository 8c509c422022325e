import type { Notice } from '@driver-alert/contract';
import type { Kysely } from 'kysely';
import { belongsTo, indexEach, mayBelongTo, primaryKey, required } from '../columns';

export interface Tables {
  /** `senderId` is the user whose name and words the notice repeats. */
  notices: Omit<Notice, 'createdAt'> & {
    userId: string;
    senderId: string | null;
    createdAtMs: number;
  };
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('notices')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('senderId', 'text', mayBelongTo('users'))
    .addColumn('conversationId', 'text', mayBelongTo('conversations'))
    .addColumn('kind', 'text', required)
    .addColumn('targetType', 'text')
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('read', 'boolean', required)
    .addColumn('createdAtMs', 'bigint', required)
    .addUniqueConstraint('noticesOfThread', ['conversationId', 'userId'])
    .execute();
  await schema
    .createIndex('noticesByUser')
    .on('notices')
    .columns(['userId', 'createdAtMs'])
    .execute();
  await indexEach(schema, 'notices', ['senderId']);
}
