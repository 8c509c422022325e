/** One e-mail for a thread that stays unread, and no more until it has been read. */
import type { Conversation } from '@driver-alert/contract';
import { DAY_MS, MINUTE_MS } from '@driver-alert/core';
import type { Context } from '../../context';
import type { Tx } from '../../db/writes';
import type { Mail } from '../../parts';
import { findUser } from '../accounts/service';
import { selectSides, toConversation } from './threads';

export const UNREAD_MAIL_DELAY_MS = 10 * MINUTE_MS;
const RETRY_FOR_MS = DAY_MS;
const MAILS_PER_ROUND = 100;

const updateSide = ({ db }: Tx, userId: string, conversationId: string) =>
  db.updateTable('conversationSides').where((eb) => eb.and({ conversationId, userId }));

export async function scheduleUnreadMail(tx: Tx, userId: string, conversationId: string) {
  const mailDueAtMs = tx.nowMs + UNREAD_MAIL_DELAY_MS;
  await updateSide(tx, userId, conversationId).set({ mailDueAtMs }).execute();
}

/** True for one caller only, and for none once the thread has been read. */
async function claimMail(tx: Tx, userId: string, conversationId: string): Promise<boolean> {
  const { numUpdatedRows } = await updateSide(tx, userId, conversationId)
    .set({ mailDueAtMs: null })
    .where('mailDueAtMs', '<=', tx.nowMs)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** It leaves the message itself out, so that the town's mail server relays nobody's spam. */
const unreadMail = (publicUrl: string, to: string, thread: Conversation): Mail => ({
  to,
  subject: 'You have an unread message',
  text: [
    `${thread.counterpartName} wrote to you about "${thread.subject}".`,
    `Read it in Driver Alert Navigation: ${publicUrl}/chats/${thread.id}`,
    'You can turn these e-mails off in Settings.',
  ].join('\n\n'),
});

export async function sendUnreadMails({ db, clock, write, mailer, settings, log }: Context) {
  const due = selectSides(db)
    .where('me.mailDueAtMs', '<=', clock.now())
    .orderBy('me.mailDueAtMs')
    .limit(MAILS_PER_ROUND);
  for (const side of await due.execute()) {
    const [{ userId }, conversation] = [side, toConversation(side)];
    const { id, unreadCount, closed, lastMessageAt } = conversation;
    if (!(await write((tx) => claimMail(tx, userId, id)))) continue;
    const user = await findUser(db, userId);
    if (!user?.mailUnread || unreadCount === 0 || closed) continue;
    try {
      await mailer.send(unreadMail(settings.PUBLIC_URL, user.email, conversation));
    } catch (error) {
      log.warn({ err: error }, 'A mail about an unread message was not sent.');
      const isRecent = clock.now() - Date.parse(lastMessageAt ?? '') < RETRY_FOR_MS;
      if (isRecent) await write((tx) => scheduleUnreadMail(tx, userId, id));
      // A mail server that is down takes long to say so, and the other timed jobs are waiting.
      return;
    }
  }
}
