import { SECOND_MS } from '@driver-alert/core';
import type { Setup } from '../../context';
import { DONE } from '../../http/routes';
import { block, listBlocked, unblock } from './blocks';
import { openThread } from './opening';
import { acknowledge, listMessages, listThreads } from './reading';
import { sendMessage } from './sending';
import { getThread } from './threads';
import { sendUnreadMails } from './unreadMail';

export function messageRoutes(setup: Setup): void {
  const { route, schedule, db, write, writeAs } = setup;

  route('openConversation', async ({ user, body }) => {
    const id = await write((tx) => openThread(tx, user.id, body));
    return { conversation: await getThread(db, user.id, id) };
  });

  route('listConversations', ({ user, query }) => listThreads(db, user.id, query.cursor));

  route('getConversation', async ({ user, params }) => ({
    conversation: await getThread(db, user.id, params.id),
  }));

  route('sendMessage', async ({ user, params, body }) => ({
    message: await writeAs(user, (tx) => sendMessage(tx, params.id, body)),
  }));

  route('listMessages', ({ user, params, query }) => listMessages(db, user.id, params.id, query));

  route('acknowledgeMessages', async ({ user, params, body }) => ({
    conversation: await writeAs(user, (tx) => acknowledge(tx, params.id, body)),
  }));

  route('listBlocks', async ({ user }) => ({ users: await listBlocked(db, user.id) }));

  route('blockUser', async ({ user, params }) => {
    await writeAs(user, (tx) => block(tx, params.id));
    return DONE;
  });

  route('unblockUser', async ({ user, params }) => {
    await writeAs(user, (tx) => unblock(tx, params.id));
    return DONE;
  });

  schedule({
    name: 'mail unread messages',
    everyMs: 30 * SECOND_MS,
    run: () => sendUnreadMails(setup),
  });
}
