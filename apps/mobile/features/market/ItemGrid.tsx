import type { ApiRequest, Item } from '@driver-alert/contract';
import { distanceBetweenM, type LatLng } from '@driver-alert/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAccount, useFormatDistance } from '../../runtime';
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
  query: ApiRequest<'browseItems'>['query'];
  empty: ReactElement;
}

/** The items that match, nearest first. It loads more as its end comes into view. */
export function ItemGrid({ query, empty }: ItemGridProps) {
  const { api } = useAccount();
  const result = useInfiniteQuery({
    queryKey: ['browseItems', query],
    queryFn: ({ pageParam, signal }) =>
      api('browseItems', { query: { ...query, cursor: pageParam } }, { signal }),
    initialPageParam: query.cursor,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
  });
  const { fetchNextPage, hasNextPage, isFetchNextPageError, isPlaceholderData } = result;
  const canLoadMore = hasNextPage && !result.isFetching && !isFetchNextPageError;

  // The server bounds its work for a page, so a rare keyword can give an empty one with more to come.
  const isLastPageEmpty = result.data?.pages.at(-1)?.items.length === 0;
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
      {({ pages }) => (
        <FlatList
          data={pages.flatMap(({ items }) => items)}
          numColumns={2}
          renderItem={({ item }) => <ItemTile item={item} from={query} />}
          ListEmptyComponent={hasNextPage ? null : empty}
          ListFooterComponent={hasNextPage ? footer : null}
          onEndReached={() => canLoadMore && void fetchNextPage()}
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
