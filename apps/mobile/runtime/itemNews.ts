import type { ApiReply } from '@driver-alert/contract';
import type { InfiniteData } from '@tanstack/react-query';
import type { Connected } from './account';
import { endpointQuery } from './queries';

/** Outdates whatever shows an item, as the map hears that it has changed or gone. */
export function followItemNews({ api, events, outbox, queries }: Connected): void {
  const itemQuery = (id: string) => endpointQuery(api, 'getItem', { params: { id } });

  function outdate({ id }: { id: string }) {
    void queries.invalidateQueries(itemQuery(id));
    const lists = queries.getQueriesData<InfiniteData<ApiReply<'browseItems'>>>({
      queryKey: ['browseItems'],
    });
    for (const [queryKey, list] of lists) {
      const hasItem = list?.pages.some(({ items }) => items.some((item) => item.id === id));
      if (hasItem) void queries.invalidateQueries({ queryKey });
    }
  }
  events.on('itemChanged', ({ item }) => outdate(item));
  events.on('itemGone', outdate);
  // An editor that opened on the copy from before a save would undo that save.
  outbox.onSent('updateItem', (reply) =>
    queries.setQueryData(itemQuery(reply.item.id).queryKey, reply),
  );
}
