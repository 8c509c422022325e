import type { Notice } from '@driver-alert/contract';
import { noop } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { Connected } from './account';
import { threadPath, type Chats } from './chats/chats';
import { endpointQuery } from './queries';

const OWN_THINGS = {
  report: '/my-reports',
  item: '/my-items',
  business: '/my-business',
  user: '/settings',
};

/** The screen of what a notice is about. */
export const noticePath = ({ conversationId, targetType }: Notice): string =>
  conversationId === null ? OWN_THINGS[targetType ?? 'user'] : threadPath(conversationId);

/** A decision is read in the inbox, which alone shows the moderator's note. */
export const readingPath = (notice: Notice): string =>
  notice.kind === 'moderation' ? '/inbox' : noticePath(notice);

/** Takes each notice to the system's notifications or, where those are not allowed, to the app's. */
export function createInbox(
  { api, clock, device, events, outbox, permissions, queries }: Connected,
  chats: Chats,
) {
  const inAppNotice = createStore<Notice | null>(() => null);
  const listQuery = endpointQuery(api, 'listNotices', {});
  const refetch = () => void queries.invalidateQueries(listQuery);
  const toldIds = new Set<string>();
  const startSteadyMs = clock.steadyMs();

  outbox.onSent('acknowledgeMessages', (_, { params, body }) => {
    if (body.state !== 'read') return;
    device.notifications.dismiss(params.id);
    refetch();
  });

  function tell(notice: Notice) {
    const { id, conversationId, title, body } = notice;
    if (notice.read || toldIds.has(id)) return;
    toldIds.add(id);
    if (conversationId !== null && chats.isInView(conversationId)) return;
    // A moderator's decision may have changed anything of the user's.
    if (notice.kind === 'moderation') void queries.invalidateQueries();
    else refetch();
    if (permissions.store.getState().notifications === 'granted') {
      device.notifications.show({
        id: conversationId ?? id,
        title,
        body,
        path: readingPath(notice),
      });
    } else inAppNotice.setState(notice, true);
  }

  /** Tells of what came while the socket was down. What waited before the start has its badge. */
  function catchUp({ notices }: { notices: Notice[] }) {
    const startMs = clock.nowMs() - (clock.steadyMs() - startSteadyMs);
    const missed = notices.filter(({ createdAt }) => Date.parse(createdAt) > startMs);
    missed.reverse().forEach(tell);
  }

  events.on('noticeAdded', ({ notice }) => tell(notice));
  events.on('ready', () => void queries.query(listQuery).then(catchUp, noop));

  function markAllRead() {
    const inbox = queries.getQueryData(listQuery.queryKey);
    const newest = inbox?.notices.find(({ read }) => !read);
    if (newest) outbox.enqueue('markNoticesRead', { body: { upTo: newest.createdAt } });
  }

  return { inAppNotice, markAllRead };
}
