import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useContentStyle } from '@/components/layout/Screen';
import { space } from '@/src/theme/tokens';
import { LoadState, Spinner, type Loadable } from './Loaded';

interface Props<Item> {
  query: Loadable<Item[]> & { hasNextPage: boolean; fetchNextPage: () => unknown };
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  narrow?: boolean;
}

/** A `usePagedApi` list with all its states, as the body of a `Screen` with `scroll={false}`. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  empty,
  header,
  narrow,
}: Props<Item>) {
  return (
    <FlatList
      data={query.data}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={useContentStyle(narrow)}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage()}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <LoadState query={query} />
        </View>
      }
      ListEmptyComponent={query.data ? empty : null}
      ListFooterComponent={query.hasNextPage && !query.error ? <Spinner /> : null}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
