import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { hasOlderMessages } from '@/features/messages';
import type { PageDirection } from '@/shared/services/MessageGateway';
import { Column, ErrorState, LoadingState } from '@/shared/ui';
import { useEndFollowing } from '../model/useEndFollowing';
import { useFeed, type FeedOptions } from '../model/useFeed';
import { JumpToLatestButton } from './JumpToLatestButton';
import { FeedStart, PageEdge } from './markers';
import { MessageList, type MessageListHandle } from './MessageList';

export interface FeedListProps extends FeedOptions {
  emptyState: ReactElement;
  /** Shown after the last message once the server has confirmed that it is the last. */
  endMarker?: ReactElement;
  isTopAligned?: boolean;
}

export function FeedList({
  emptyState,
  endMarker,
  isTopAligned = false,
  ...options
}: FeedListProps) {
  const { timeline, state, rows, initialRowKey, lastQueuedAt, handleVisibleRows } =
    useFeed(options);
  const { range, rangeVersion, hasNewer, isSynced, pageStatus, error } = state;
  const listRef = useRef<MessageListHandle>(null);
  const { isAtEnd, isAwayFromEnd, isFollowing, resumeFollowing, trackVisibleRows } =
    useEndFollowing(rows, state);
  const hasOlder = range === null || hasOlderMessages(range);

  useEffect(() => {
    if (isAtEnd) timeline.trimOlderMessages();
  }, [timeline, isAtEnd]);

  function jumpToLatest() {
    resumeFollowing();
    timeline.jumpToLatest();
    listRef.current?.scrollToEnd();
  }

  const shownQueuedAtRef = useRef(lastQueuedAt);
  const revealOwnMessage = useEffectEvent(jumpToLatest);
  useEffect(() => {
    if (lastQueuedAt <= shownQueuedAtRef.current) return;
    shownQueuedAtRef.current = lastQueuedAt;
    revealOwnMessage();
  }, [lastQueuedAt]);

  if (rows.length === 0) {
    if (error !== null)
      return <ErrorState error={error} onRetry={() => timeline.retryRequests()} />;
    if (hasOlder) return <LoadingState />;
    if (!hasNewer)
      return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          {emptyState}
        </ScrollView>
      );
  }

  function loadPage(direction: PageDirection) {
    void timeline.loadPage(direction);
  }

  function renderHeader() {
    if (!hasOlder) return state.pageStartIds.length > 0 ? <FeedStart /> : null;
    const status = isSynced ? pageStatus.older : 'loading';
    return <PageEdge direction="older" status={status} onLoad={() => loadPage('older')} />;
  }

  function renderFooter() {
    if (error !== null)
      return <PageEdge direction="newer" status="failed" onLoad={() => timeline.retryRequests()} />;
    if (hasNewer)
      return (
        <PageEdge direction="newer" status={pageStatus.newer} onLoad={() => loadPage('newer')} />
      );
    return (isSynced && endMarker) || null;
  }

  return (
    <Column fill>
      <MessageList
        key={`${rangeVersion}:${state.target?.id}`}
        ref={listRef}
        rows={rows}
        isFollowing={isFollowing}
        isTopAligned={isTopAligned}
        initialRowKey={initialRowKey}
        header={renderHeader()}
        footer={renderFooter()}
        onEdgeReached={loadPage}
        onVisibleRowsChange={(visibleRows) => {
          handleVisibleRows(visibleRows);
          trackVisibleRows(visibleRows);
        }}
      />
      <JumpToLatestButton
        groupId={options.feed.groupId}
        scope={options.readScope}
        isAwayFromEnd={isAwayFromEnd}
        onPress={jumpToLatest}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
