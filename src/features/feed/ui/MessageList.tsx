import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { PageDirection } from '@/shared/services/MessageGateway';
import { LIST_KEYBOARD_PROPS } from '@/shared/ui';
import { areRowsEqual, type FeedRow } from '../model/feedRows';
import { useEndFollowing } from '../model/useEndFollowing';
import { DayMarker, UnreadDivider } from './markers';
import { MessageRow } from './MessageRow';

const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 25, minimumViewTime: 100 };
const INITIAL_ROW_OFFSET = 96;

export interface MessageListHandle {
  scrollToEnd: () => void;
}

interface Props {
  ref: Ref<MessageListHandle>;
  rows: FeedRow[];
  hasNewer: boolean;
  /** Whether rows that do not fill the list rest at its top instead of its bottom. */
  isTopAligned: boolean;
  /** Read on mount. Null opens at the end. */
  initialRowKey: string | null;
  header: ReactElement | null;
  footer: ReactElement | null;
  onEdgeReached: (direction: PageDirection) => void;
  onVisibleRowsChange: (rows: FeedRow[], isEndVisible: boolean) => void;
}

function renderRow({ item: row }: { item: FeedRow }) {
  if (row.kind === 'message') return <MessageRow row={row} />;
  return row.kind === 'day' ? <DayMarker timestamp={row.timestamp} /> : <UnreadDivider />;
}

export function MessageList({
  ref,
  rows,
  hasNewer,
  isTopAligned,
  initialRowKey,
  header,
  footer,
  onEdgeReached,
  onVisibleRowsChange,
}: Props) {
  const listRef = useRef<LegendListRef>(null);
  const { isFollowing, resumeFollowing } = useEndFollowing(rows, hasNewer);
  const [initialIndex] = useState(() => rows.findIndex(({ key }) => key === initialRowKey));
  useImperativeHandle(ref, () => ({
    scrollToEnd: () => void listRef.current?.scrollToEnd({ animated: false }),
  }));

  function handleVisibleRows(visibleRows: FeedRow[]) {
    const isEndVisible = visibleRows.some(({ key }) => key === rows.at(-1)?.key);
    if (isEndVisible) resumeFollowing();
    onVisibleRowsChange(visibleRows, isEndVisible);
  }

  return (
    <LegendList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      itemsAreEqual={areRowsEqual}
      renderItem={renderRow}
      recycleItems
      estimatedItemSize={72}
      alignItemsAtEnd={!isTopAligned}
      initialScrollAtEnd={initialIndex === -1}
      initialScrollIndex={
        initialIndex === -1 ? undefined : { index: initialIndex, viewOffset: INITIAL_ROW_OFFSET }
      }
      maintainScrollAtEnd={isFollowing}
      maintainVisibleContentPosition
      {...LIST_KEYBOARD_PROPS}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onStartReachedThreshold={1}
      onStartReached={() => onEdgeReached('older')}
      onEndReachedThreshold={1}
      onEndReached={() => onEdgeReached('newer')}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        handleVisibleRows(viewableItems.map(({ item }) => item))
      }
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { paddingBottom: 10 } });
