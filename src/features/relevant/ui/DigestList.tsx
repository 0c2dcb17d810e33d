import { LegendList } from '@legendapp/list/react-native';
import { View } from 'react-native';
import type { Message } from '@domain/message';
import { PageEdge } from '@/features/feed';
import type { JoinedGroup } from '@/features/groups';
import { InterestFilter, useInterestFilter } from '@/features/tags';
import { NewlyTaggedStrip, useTotalUnread } from '@/features/unread';
import { createStyleHook } from '@/shared/theme';
import { ActionButton, EmptyState, LoadingState } from '@/shared/ui';
import { useRelevantDigest } from '../model/useRelevantDigest';
import { DigestCard } from './DigestCard';
import { DigestHeadline } from './DigestHeadline';
import { InterestHighlights } from './InterestHighlights';

const FILTER_ROW = 'filter';
const STICKY_INDICES = [0];
const LOAD_MORE_COUNT = 20;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 70, minimumViewTime: 100 };

export function DigestList({
  groups,
  onEditInterests,
}: {
  groups: JoinedGroup[];
  onEditInterests: () => void;
}) {
  const styles = useStyles();
  const filter = useInterestFilter();
  const unreadCount = useTotalUnread('relevant');
  const { timeline, messages, hasOlder, hasFailed, isSynced, isNew, handleVisibleMessages } =
    useRelevantDigest(groups, filter.activeTags);
  const newMessages = messages.filter(isNew);

  function loadOlder() {
    timeline.retryRequests();
    void timeline.loadOlder(LOAD_MORE_COUNT);
  }

  function renderRow({ item }: { item: Message | typeof FILTER_ROW }) {
    if (item !== FILTER_ROW) return <DigestCard message={item} isNew={isNew(item)} />;
    return (
      <View style={styles.filter}>
        <InterestFilter filter={filter} onEdit={onEditInterests} />
      </View>
    );
  }

  function renderFooter() {
    if (hasFailed) return <PageEdge direction="older" status="failed" onLoad={loadOlder} />;
    if (!isSynced && messages.length === 0) return <LoadingState />;
    if (hasOlder) return <PageEdge direction="older" status="idle" onLoad={loadOlder} />;
    if (messages.length > 0) return null;
    return (
      <EmptyState
        icon="sparkles-outline"
        title="Nothing matches yet"
        text="No message in your groups carries these tags."
      >
        <ActionButton label="Change your interests" kind="outlined" onPress={onEditInterests} />
      </EmptyState>
    );
  }

  return (
    <LegendList<Message | typeof FILTER_ROW>
      data={[FILTER_ROW, ...messages]}
      extraData={filter}
      keyExtractor={(item) => (item === FILTER_ROW ? item : item.id)}
      getItemType={(item) => (item === FILTER_ROW ? item : 'card')}
      renderItem={renderRow}
      recycleItems
      estimatedItemSize={140}
      stickyHeaderIndices={STICKY_INDICES}
      maintainVisibleContentPosition
      ListHeaderComponent={
        <>
          <DigestHeadline newCount={newMessages.length} />
          <InterestHighlights
            interests={filter.activeTags}
            newMessages={newMessages}
            isPartial={hasOlder && unreadCount > newMessages.length}
            onSelect={filter.selectTag}
          />
          <NewlyTaggedStrip />
        </>
      }
      ListFooterComponent={renderFooter()}
      onEndReached={loadOlder}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        handleVisibleMessages(
          viewableItems.map(({ item }) => item).filter((item) => item !== FILTER_ROW),
        )
      }
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  list: { flex: 1 },
  content: { paddingBottom: 12 },
  filter: { paddingVertical: 4, backgroundColor: palette.page },
}));
