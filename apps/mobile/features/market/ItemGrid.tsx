import type { Item } from '@driver-alert/contract';
import { distanceBetweenM } from '@driver-alert/core';
import { hashKey, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type FlatList } from 'react-native';
import { useAccount, useFormatDistance, useHere, type ItemSearch } from '../../runtime';
import { Column, MAX_COLUMN_WIDTH, RowList, space, Text, Touchable } from '../../ui';
import { Thumbnail } from '../photos';
import { openItem, useFormatPrice } from './item';

const LEAST_TILE_DP = 150;

const useColumnCount = () =>
  Math.floor(Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) / LEAST_TILE_DP) || 1;

function ItemTile({ item, distanceM }: { item: Item; distanceM: number }) {
  const formatPrice = useFormatPrice();
  const formatDistance = useFormatDistance();
  const width = `${100 / useColumnCount()}%` as const;
  return (
    <Touchable onPress={() => openItem(item.id)} style={[styles.tile, { width }]}>
      <Thumbnail url={item.photoUrls[0]} size="100%" />
      <Column>
        <Text variant="headline">{formatPrice(item)}</Text>
        <Text variant="detail" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="caption" color="muted">
          {formatDistance(distanceM)}
        </Text>
      </Column>
    </Touchable>
  );
}

/** The items that match, nearest first. */
export function ItemGrid({ search, empty }: { search: ItemSearch; empty: ReactElement }) {
  const { market } = useAccount();
  const here = useHere();
  const columnCount = useColumnCount();
  const query = useInfiniteQuery({
    ...market.listQuery(search),
    placeholderData: keepPreviousData,
  });
  const { refetch, fetchNextPage, hasNextPage, isPlaceholderData, isPaused } = query;
  // The last search's items stand in only while the next are on their way.
  const data = isPlaceholderData && isPaused ? undefined : query.data;
  const from = data?.pages[0]?.from ?? here;

  // A list that is scrolled keeps its order, or a passenger would lose their place every 100 m.
  const [isScrolled, setIsScrolled] = useState(false);
  const isOutOfOrder = !isScrolled && (from.lat !== here.lat || from.lng !== here.lng);
  useEffect(() => {
    if (isOutOfOrder) void refetch({ cancelRefetch: false });
  }, [isOutOfOrder, from, here, refetch]);

  const list = useRef<FlatList<Item>>(null);
  const searched = hashKey([search]);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    return market.forgetLaterPages;
  }, [searched, market]);

  return (
    <RowList
      key={columnCount}
      ref={list}
      query={{ ...query, data }}
      rows={data?.pages.flatMap(({ items }) => items)}
      numColumns={columnCount}
      renderRow={(item) => <ItemTile item={item} distanceM={distanceBetweenM(from, item)} />}
      empty={empty}
      loadMore={
        hasNextPage ? () => fetchNextPage({ cancelRefetch: false, throwOnError: true }) : undefined
      }
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      contentContainerStyle={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 10, paddingBottom: space.lg },
  tile: { gap: 6, padding: 6, paddingBottom: space.md },
});
