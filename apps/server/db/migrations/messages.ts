import type { LatLng } from '@driver-alert/core';
import type { JSONColumnType, Kysely } from 'kysely';
import { belongsTo, indexEach, outlives, primaryKey, required } from '../columns';

export interface Tables {
  conversations: {
    id: string;
    /** Made of subject and buyer. Once either is deleted, the thread's own id. */
    externalThreadId: string;
    itemId: string | null;
    businessId: string | null;
    buyerId: string | null;
    ownerId: string | null;
    /** What a deleted subject was called, for as long as its owner has an account. */
    formerSubject: string | null;
    lastSeq: number;
    lastMessageAtMs: number | null;
  };
  /** How far each of a thread's two users has come. */
  conversationSides: {
    conversationId: string;
    userId: string;
    counterpartId: string | null;
    deliveredSeq: number;
    readSeq: number;
    /** Null where all is read, or the mail about it has gone. */
    mailDueAtMs: number | null;
  };
  messages: {
    id: string;
    conversationId: string;
    seq: number;
    senderId: string;
    text: string;
    pickup: JSONColumnType<LatLng | null, string | null>;
    createdAtMs: number;
  };
  blocks: { userId: string; blockedId: string };
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('conversations')
    .addColumn('id', 'text', primaryKey)
    .addColumn('externalThreadId', 'text', (column) => column.notNull().unique())
    .addColumn('itemId', 'text', outlives('items'))
    .addColumn('businessId', 'text', outlives('businesses'))
    .addColumn('buyerId', 'text', outlives('users'))
    .addColumn('ownerId', 'text', outlives('users'))
    .addColumn('formerSubject', 'text')
    .addColumn('lastSeq', 'integer', required)
    .addColumn('lastMessageAtMs', 'bigint')
    .execute();
  await indexEach(schema, 'conversations', ['itemId', 'businessId', 'buyerId', 'ownerId']);

  await schema
    .createTable('conversationSides')
    .addColumn('conversationId', 'text', belongsTo('conversations'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('counterpartId', 'text', outlives('users'))
    .addColumn('deliveredSeq', 'integer', required)
    .addColumn('readSeq', 'integer', required)
    .addColumn('mailDueAtMs', 'bigint')
    .addPrimaryKeyConstraint('conversationSidesKey', ['conversationId', 'userId'])
    .execute();
  await indexEach(schema, 'conversationSides', ['userId', 'counterpartId', 'mailDueAtMs']);

  await schema
    .createTable('messages')
    .addColumn('id', 'text', primaryKey)
    .addColumn('conversationId', 'text', belongsTo('conversations'))
    .addColumn('seq', 'integer', required)
    .addColumn('senderId', 'text', belongsTo('users'))
    .addColumn('text', 'text', required)
    .addColumn('pickup', 'json')
    .addColumn('createdAtMs', 'bigint', required)
    .addUniqueConstraint('messagesInOrder', ['conversationId', 'seq'])
    .execute();
  await indexEach(schema, 'messages', ['senderId']);

  await schema
    .createTable('blocks')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('blockedId', 'text', belongsTo('users'))
    .addPrimaryKeyConstraint('blocksKey', ['userId', 'blockedId'])
    .execute();
  await indexEach(schema, 'blocks', ['blockedId']);
}
