import type { ApiRequest, Item } from '@driver-alert/contract';
import { distanceBetweenM, type LatLng } from '@driver-alert/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useFormatDistance, useHere } from '../../runtime';
import { Button, Loaded, Loading, radius, space, Text, Touchable } from '../../ui';
import { Photo } from '../photos';
import { openItem, useFormatPrice } from './item';

function ItemTile({ item, from }: { item: Item; from: LatLng }) {
  const formatPrice = useFormatPrice();
  const formatDistance = useFormatDistance();
  return (
    <Touchable onPress={() => openItem(item.id)} style={styles.tile}>
      <Photo url={item.photoUrls[0] ?? ''} thumbnail style={styles.photo} />
      <Text variant="headline">{formatPrice(item)}</Text>
      <Text variant="detail" numberOfLines={2}>
        {item.title}
      </Text>
      <Text variant="caption" color="muted">
        {formatDistance(distanceBetweenM(from, item))}
      </Text>
    </Touchable>
  );
}

interface ItemGridProps {
  search: Omit<ApiRequest<'browseItems'>['query'], keyof LatLng>;
  empty: ReactElement;
}

/** The items that match, nearest first. It loads more as its end comes into view. */
export function ItemGrid({ search, empty }: ItemGridProps) {
  const { api, blocks } = useAccount();
  const blockedIds = useStore(blocks, ({ userIds }) => userIds);
  // A list that is scrolled keeps its order, or a passenger would lose their place every 100 m.
  const here = useHere();
  const [heldAt, holdAt] = useState<LatLng | null>(null);
  const query = { ...search, ...(heldAt ?? here) };
  const result = useInfiniteQuery({
    queryKey: ['browseItems', query],
    queryFn: ({ pageParam, signal }) =>
      api('browseItems', { query: { ...query, cursor: pageParam } }, { signal }),
    initialPageParam: query.cursor,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    select: ({ pages }) =>
      pages.map(({ items }) => items.filter(({ sellerId }) => !blockedIds.includes(sellerId))),
  });
  const { fetchNextPage, hasNextPage, isFetchNextPageError, isPlaceholderData } = result;
  const canLoadMore = hasNextPage && !result.isFetching && !isFetchNextPageError;

  // A blocked seller's items can fill a whole page, and then the list's end does not move.
  const isLastPageEmpty = result.data?.at(-1)?.length === 0;
  useEffect(() => {
    if (isLastPageEmpty && canLoadMore) void fetchNextPage();
  }, [isLastPageEmpty, canLoadMore, fetchNextPage]);

  const footer = isFetchNextPageError ? (
    <Button label="Try again" kind="plain" onPress={() => void fetchNextPage()} />
  ) : (
    <Loading />
  );
  return (
    <Loaded query={isPlaceholderData && result.isPaused ? { ...result, data: undefined } : result}>
      {(pages) => (
        <FlatList
          data={pages.flat()}
          numColumns={2}
          renderItem={({ item }) => <ItemTile item={item} from={query} />}
          ListEmptyComponent={hasNextPage ? null : empty}
          ListFooterComponent={hasNextPage ? footer : null}
          onEndReached={() => canLoadMore && void fetchNextPage()}
          onScroll={({ nativeEvent }) =>
            holdAt(nativeEvent.contentOffset.y > 0 ? (heldAt ?? here) : null)
          }
          refreshing={false}
          onRefresh={() => void result.refetch()}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grid}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, paddingHorizontal: 10, paddingBottom: space.lg },
  tile: { width: '50%', padding: 6, paddingBottom: space.md },
  photo: { aspectRatio: 1, marginBottom: 6, borderRadius: radius.md },
});
