import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useWide } from '@/components/layout/Flex';
import { useContentStyle } from '@/components/layout/Screen';
import { space } from '@/src/theme/tokens';
import { LoadState, Spinner, type Loadable } from './Loaded';
import { Table, type TableProps } from './Table';

interface Props<Item> {
  query: Loadable<Item[]> & { hasNextPage: boolean; fetchNextPage: () => unknown };
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  narrow?: boolean;
  /** On a wide screen the items are this table, and `renderItem` is not used. */
  table?: Omit<TableProps<Item>, 'items'>;
}

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
  contentOffset.y + 2 * layoutMeasurement.height >= contentSize.height;

/** A `usePagedApi` list with all its states, as the body of a `Screen` with `scroll={false}`. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  empty,
  header,
  narrow,
  table,
}: Props<Item>) {
  const wide = useWide();
  const asTable = wide && table && query.data?.length ? <Table {...table} items={query.data} /> : null;
  const fetchMore = () => query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage();
  return (
    <FlatList
      data={asTable ? [] : query.data}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={useContentStyle(narrow)}
      keyboardShouldPersistTaps="handled"
      onEndReached={asTable ? undefined : fetchMore}
      onScroll={asTable ? ({ nativeEvent }) => isNearEnd(nativeEvent) && fetchMore() : undefined}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <LoadState query={query} />
        </View>
      }
      ListEmptyComponent={asTable ?? (query.data ? empty : null)}
      ListFooterComponent={query.hasNextPage && !query.error ? <Spinner /> : null}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
