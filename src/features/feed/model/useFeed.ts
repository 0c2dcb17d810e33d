import type { Feed } from '@domain/feed';
import type { Position } from '@domain/message';
import { isUnread, type UnreadScope } from '@domain/unread';
import { reachesBackTo, useOutgoingMessages, useTimeline, type Anchor } from '@/features/messages';
import { getReadAt, useGroupUnread, useSeenReporter } from '@/features/unread';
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

export function useFeed(options: FeedOptions) {
  const { feed, openAt, readScope } = options;
  const { userId } = useUserSession();
  const { timeline, state } = useTimeline(feed, () => createAnchor(options, userId));
  const { range, target, hasNewer, isSynced, pageStartIds } = state;
  const outgoing = useOutgoingMessages(feed);
  const opensAtUnread = typeof openAt === 'string';

  // A cached page that starts after the cursor must not move it past messages that never loaded.
  const scope = useGroupUnread(feed.groupId, ({ cursors }) => {
    if (!readScope || !range) return null;
    return isSynced || reachesBackTo(range, cursors[`${readScope}ReadAt`] + 1) ? readScope : null;
  });
  const reportVisibleMessages = useSeenReporter(scope);

  return {
    timeline,
    state,
    handleVisibleRows: (visibleRows: FeedRow[]) =>
      reportVisibleMessages(
        visibleRows.flatMap((row) => (row.kind === 'message' && !row.job ? row.message : [])),
      ),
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
