import { randomUUID } from 'node:crypto';
import type { Notice } from '@driver-alert/contract';
import { toIsoTime } from '@driver-alert/core';
import type { Tx } from '../../db/writes';

type News = Pick<Notice, 'title' | 'body' | 'targetType'>;

/** A thread has one notice, of its latest message: a long chat must not bury all else. */
export async function sendNotice(
  { db, nowMs, publish }: Tx,
  userId: string,
  news: News,
  message?: { conversationId: string; senderId: string },
): Promise<void> {
  const notice: Omit<Notice, 'createdAt'> = {
    ...news,
    id: randomUUID(),
    kind: message ? 'message' : 'moderation',
    conversationId: message?.conversationId ?? null,
    read: false,
  };
  const row = { ...notice, userId, senderId: message?.senderId, createdAtMs: nowMs };
  await db
    .insertInto('notices')
    .values(row)
    .onConflict((conflict) => conflict.columns(['conversationId', 'userId']).doUpdateSet(row))
    .execute();
  const event = {
    type: 'noticeAdded',
    notice: { ...notice, createdAt: toIsoTime(nowMs) },
  } as const;
  publish({ to: 'user', userId, event });
}

export async function readNoticeOfThread({ db }: Tx, userId: string, conversationId: string) {
  await db
    .updateTable('notices')
    .set({ read: true })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
}
