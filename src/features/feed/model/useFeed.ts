import { useEffect, useEffectEvent, useRef } from 'react';
import { matchesFeed, type Feed } from '@domain/feed';
import type { Message, Position } from '@domain/message';
import { isUnread, type UnreadScope } from '@domain/unread';
import { reachesBackTo, useOutgoingMessages, useTimeline, type Anchor } from '@/features/messages';
import { getReadAt, markSeen } from '@/features/unread';
import { useIsScreenVisible } from '@/shared/hooks/deviceState';
import { useUserSession } from '@/shared/session/UserSession';
import { buildFeedRows, UNREAD_DIVIDER_KEY, type FeedRow } from './feedRows';

export interface FeedOptions {
  feed: Feed;
  /** A message, or the scope at whose first unread message to open. The default is the end. */
  openAt?: Position | UnreadScope;
  /** Set if `feed` is the whole feed of this scope, so that its cursor follows the screen. */
  readScope?: UnreadScope;
}

function createAnchor({ feed, openAt }: FeedOptions, userId: string): Anchor | null {
  if (openAt === undefined) return null;
  if (typeof openAt === 'object')
    return { timestamp: openAt.createdAt, isTarget: ({ id }) => id === openAt.id };
  const readAt = getReadAt(feed.groupId, openAt);
  return { timestamp: readAt + 1, isTarget: (message) => isUnread(message, userId, readAt) };
}

/** Returns the handler for the list's visible rows. They count as seen only on a visible screen. */
function useSeenReporter(groupId: string, getScope: () => UnreadScope | null, isSynced: boolean) {
  const isScreenVisible = useIsScreenVisible();
  const visibleMessagesRef = useRef<Message[]>([]);

  function reportSeen() {
    if (isScreenVisible) markSeen(groupId, visibleMessagesRef.current, getScope());
  }
  const reportSeenAgain = useEffectEvent(reportSeen);
  useEffect(() => reportSeenAgain(), [isScreenVisible, isSynced]);

  return (visibleRows: FeedRow[]) => {
    visibleMessagesRef.current = visibleRows.flatMap((row) =>
      row.kind === 'message' && !row.job ? row.message : [],
    );
    reportSeen();
  };
}

export function useFeed(options: FeedOptions) {
  const { feed, openAt, readScope } = options;
  const { userId } = useUserSession();
  const { timeline, state } = useTimeline(feed, () => createAnchor(options, userId));
  const { range, target, hasNewer, isSynced, pageStartIds } = state;
  const outgoing = useOutgoingMessages().filter(({ message }) => matchesFeed(feed, message));
  const opensAtUnread = typeof openAt === 'string';

  // A cached page that starts after the cursor must not move it past messages that never loaded.
  function getScope() {
    if (!readScope || !range) return null;
    return isSynced || reachesBackTo(range, getReadAt(feed.groupId, readScope) + 1)
      ? readScope
      : null;
  }
  const handleVisibleRows = useSeenReporter(feed.groupId, getScope, isSynced);

  return {
    timeline,
    state,
    handleVisibleRows,
    rows: buildFeedRows({
      messages: range?.messages ?? [],
      outgoing: hasNewer ? [] : outgoing,
      firstUnread: opensAtUnread ? target : null,
      pageStartIds,
    }),
    initialRowKey: target && (opensAtUnread ? UNREAD_DIVIDER_KEY : target.id),
    lastQueuedAt: outgoing.at(-1)?.job.queuedAt ?? 0,
  };
}
