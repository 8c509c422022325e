import type { Notice } from '@driver-alert/contract';
import { createStore } from 'zustand';
import type { Connected } from './account';
import { threadPath, type Chats } from './chats/chats';
import { endpointQuery } from './queries';

export const noticePath = ({ conversationId }: Notice): string =>
  conversationId === null ? '/inbox' : threadPath(conversationId);

/** Takes each notice to the system's notifications or, where those are not allowed, to the app's. */
export function createInbox(
  { api, device, events, outbox, permissions, queries }: Connected,
  chats: Chats,
) {
  const inAppNotice = createStore<Notice | null>(() => null);
  const refetch = () => void queries.invalidateQueries({ queryKey: ['listNotices'] });

  outbox.onSent('acknowledgeMessages', (_, { body }) => {
    if (body.state === 'read') refetch();
  });

  events.on('noticeAdded', ({ notice }) => {
    const { id, conversationId, title, body } = notice;
    if (conversationId !== null && chats.isInView(conversationId)) return;
    // A moderator's decision may have changed anything of the user's.
    if (notice.kind === 'moderation') void queries.invalidateQueries();
    else refetch();
    if (permissions.store.getState().notifications === 'granted') {
      device.notifications.show({
        id: conversationId ?? id,
        title,
        body,
        path: noticePath(notice),
      });
    } else inAppNotice.setState(notice, true);
  });

  function markAllRead() {
    const inbox = queries.getQueryData(endpointQuery(api, 'listNotices', {}).queryKey);
    const newest = inbox?.notices.find(({ read }) => !read);
    if (newest) outbox.enqueue('markNoticesRead', { body: { upTo: newest.createdAt } });
  }

  return { inAppNotice, markAllRead };
}
