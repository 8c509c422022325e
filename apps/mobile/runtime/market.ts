/** The market's lists, and every other copy of an item that a screen shows. */
import type { ApiRequest, Item } from '@driver-alert/contract';
import { METRES_PER_MILE, type LatLng, type Units } from '@driver-alert/core';
import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';
import type { Connected } from './account';
import { keepReply } from './keptReplies';
import { endpointQuery } from './queries';

export const USUAL_RADIUS_M: Record<Units, number> = {
  metric: 25_000,
  imperial: 15 * METRES_PER_MILE,
};

export type ItemSearch = Partial<Omit<ApiRequest<'browseItems'>['query'], keyof LatLng | 'cursor'>>;

/** All pages of a list are sorted from where its first was asked for, however the user moves. */
interface Page {
  from: LatLng;
  items: Item[];
  nextCursor: string | null;
}

const FIRST_PAGE: { from?: LatLng; cursor?: string } = {};

const firstPageOf = <Param>({ pages, pageParams }: InfiniteData<Page, Param>) => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

export function createMarket(account: Connected) {
  const { api, events, nearby, outbox, profile, queries, whereabouts } = account;
  const itemQuery = (id: string) => endpointQuery(api, 'getItem', { params: { id } });

  const listQuery = (search: ItemSearch) =>
    infiniteQueryOptions({
      queryKey: ['browseItems', search],
      async queryFn({ pageParam, signal }): Promise<Page> {
        const { from = whereabouts.getState().here, cursor } = pageParam;
        const radiusM = search.radiusM ?? USUAL_RADIUS_M[profile.getState().user.units];
        const query = { ...search, ...from, radiusM, cursor };
        return { from, ...(await api('browseItems', { query }, { signal })) };
      },
      initialPageParam: FIRST_PAGE,
      getNextPageParam: ({ from, nextCursor: cursor }) =>
        cursor === null ? null : { from, cursor },
    });

  const listsWith = (id: string) =>
    queries
      .getQueriesData<InfiniteData<Page>>({ queryKey: ['browseItems'] })
      .flatMap(([queryKey, list]) => {
        const item = list?.pages.flatMap(({ items }) => items).find((each) => each.id === id);
        return item ? { queryKey, item } : [];
      });

  function outdate({ id }: { id: string }) {
    void queries.invalidateQueries(itemQuery(id));
    for (const { queryKey } of listsWith(id)) {
      void queries.invalidateQueries({ queryKey, exact: true });
    }
  }

  keepReply(account, listQuery({}).queryKey, firstPageOf);
  events.on('itemChanged', ({ item }) => outdate(item));
  events.on('itemGone', outdate);
  // An editor that opened on the copy from before a save would undo that save.
  for (const name of ['createItem', 'updateItem'] as const) {
    outbox.onSent(name, (reply) => queries.setQueryData(itemQuery(reply.item.id).queryKey, reply));
  }

  return {
    listQuery,

    /** Or else the next visit would fetch each page again. */
    forgetLaterPages: () =>
      void queries.setQueriesData<InfiniteData<Page>>(
        { queryKey: ['browseItems'] },
        (list) => list && firstPageOf(list),
      ),

    /** The copy that the map or a list has, which shows at once and with no connection. */
    knownItem(id: string): Item | undefined {
      const own = queries.getQueryData(endpointQuery(api, 'listMyItems', {}).queryKey)?.items ?? [];
      const copies = [...nearby.items.getState().things, ...own];
      return copies.find((item) => item.id === id) ?? listsWith(id)[0]?.item;
    },
  };
}
