import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { PageDirection } from '@/shared/services/MessageGateway';
import { LIST_KEYBOARD_PROPS } from '@/shared/ui';
import { areRowsEqual, type FeedRow } from '../model/feedRows';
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
  /** Whether to scroll to appended rows while the reader is at the end. */
  isFollowing: boolean;
  /** Whether rows that do not fill the list rest at its top instead of its bottom. */
  isTopAligned: boolean;
  /** Read on mount. Null opens at the end. */
  initialRowKey: string | null;
  header: ReactElement | null;
  footer: ReactElement | null;
  onEdgeReached: (direction: PageDirection) => void;
  onVisibleRowsChange: (rows: FeedRow[]) => void;
}

function renderRow({ item: row }: { item: FeedRow }) {
  if (row.kind === 'message') return <MessageRow row={row} />;
  return row.kind === 'day' ? <DayMarker timestamp={row.timestamp} /> : <UnreadDivider />;
}

export function MessageList({
  ref,
  rows,
  isFollowing,
  isTopAligned,
  initialRowKey,
  header,
  footer,
  onEdgeReached,
  onVisibleRowsChange,
}: Props) {
  const listRef = useRef<LegendListRef>(null);
  const [initialRows] = useState(rows);
  const [initialIndex] = useState(() => rows.findIndex(({ key }) => key === initialRowKey));
  useImperativeHandle(ref, () => ({
    scrollToEnd: () => void listRef.current?.scrollToEnd({ animated: false }),
  }));

  return (
    <LegendList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      itemsAreEqual={areRowsEqual}
      renderItem={renderRow}
      recycleItems
      estimatedItemSize={100}
      alignItemsAtEnd={!isTopAligned}
      // The list keeps this target through its first data change, so a pause must withdraw it.
      initialScrollAtEnd={initialIndex === -1 && (isFollowing || rows === initialRows)}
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
        onVisibleRowsChange(viewableItems.map(({ item }) => item))
      }
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { paddingBottom: 10 } });
