import { LegendList } from '@legendapp/list/react-native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme';
import { FLOATING_BUTTON_CLEARANCE } from './IconButton';
import { LIST_KEYBOARD_PROPS } from './listKeyboardProps';
import { ErrorState, LoadingState, QueryFallback } from './states';

interface Props<Item> {
  query: UseInfiniteQueryResult<{ pages: { items: Item[] }[] }>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  gap?: number;
}

/** A virtualized list of an infinite query, with its loading, empty and error states. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  header,
  gap = 0,
}: Props<Item>) {
  const items = query.data?.pages.flatMap((page) => page.items);
  if (!items?.length) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
        <View style={styles.padded}>{header}</View>
        {items ? emptyState : <QueryFallback query={query} />}
      </ScrollView>
    );
  }

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }
  const nextPageState = query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={fetchNextPage} />
  ) : (
    query.fetchStatus !== 'idle' && <LoadingState />
  );

  return (
    <LegendList
      data={items}
      extraData={renderItem}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <View style={[styles.padded, { paddingBottom: gap }]}>{renderItem(item)}</View>
      )}
      recycleItems
      {...LIST_KEYBOARD_PROPS}
      onEndReached={fetchNextPage}
      ListHeaderComponent={<View style={styles.padded}>{header}</View>}
      ListFooterComponent={<View>{query.hasNextPage && nextPageState}</View>}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingTop: 8, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  placeholder: { flexGrow: 1, paddingTop: 8 },
  padded: { paddingHorizontal: GUTTER },
});
