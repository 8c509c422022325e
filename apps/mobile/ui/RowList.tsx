import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactElement, type Ref } from 'react';
import { FlatList, Keyboard, StyleSheet, type FlatListProps, type ViewToken } from 'react-native';
import { Button } from './Button';
import { NotLoaded, OutdatedNote, useCanFetch, type Query } from './States';
import { space } from './theme';

/** Left out once there is no more. */
type LoadMore = (() => Promise<unknown>) | undefined;

const ROWS_AHEAD = 8;

/**
 * The props that make a list load more as its end comes near. After a failure it takes a press.
 * `onEndReached` would not do: it is called once for each height of the content.
 */
export function usePaging(label: string, rowCount: number, loadMore: LoadMore) {
  const { mutate, isPending, isError, submittedAt } = useMutation({ mutationFn: loadMore });
  const [lastInView, setLastInView] = useState(0);
  const canLoad = useCanFetch() && loadMore !== undefined;
  const isDue = canLoad && !isPending && !isError && lastInView + ROWS_AHEAD >= rowCount;
  useEffect(() => {
    if (isDue) mutate();
  }, [isDue, submittedAt, mutate]);
  return {
    onViewableItemsChanged: useCallback(
      ({ viewableItems }: { viewableItems: ViewToken[] }) =>
        setLastInView(viewableItems.at(-1)?.index ?? 0),
      [],
    ),
    ListFooterComponent: canLoad ? (
      <Button
        label={isError ? "This didn't load. Try again" : label}
        kind="plain"
        busy={isPending}
        onPress={() => mutate()}
      />
    ) : null,
  };
}

interface RowListProps<Entry> extends Omit<FlatListProps<Entry>, 'data' | 'renderItem'> {
  /** Fetches the rows, or those of them that the phone does not have by itself. */
  query: Query<unknown>;
  rows: readonly Entry[] | undefined;
  renderRow: (row: Entry) => ReactElement;
  empty: ReactElement;
  loadMore?: LoadMore;
  ref?: Ref<FlatList<Entry>>;
}

/** Fills a screen with rows, however many, or says why there are none. A pull renews them. */
export function RowList<Entry>(props: RowListProps<Entry>) {
  const { query, rows = [], renderRow, empty, loadMore, contentContainerStyle, ...list } = props;
  const paging = usePaging('Show more', rows.length, loadMore);
  const refresh = useMutation({ mutationFn: () => query.refetch() });
  const none = loadMore ? null : empty;
  return (
    <>
      {(rows.length > 0 || query.data !== undefined) && (
        <OutdatedNote query={query} style={styles.note} />
      )}
      <FlatList
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={query.data === undefined ? <NotLoaded query={query} /> : none}
        refreshing={refresh.isPending && query.fetchStatus === 'fetching'}
        onRefresh={() => refresh.mutate()}
        // In a browser, `keyboardDismissMode` would end the typing at any scroll, dragged or not.
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.rows, contentContainerStyle]}
        {...paging}
        {...list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: space.lg, marginVertical: space.xs },
  rows: { flexGrow: 1 },
});
