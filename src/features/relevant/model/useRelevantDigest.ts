import { useEffect, useState } from 'react';
import type { Feed } from '@domain/feed';
import type { Message } from '@domain/message';
import { isUnread } from '@domain/unread';
import type { JoinedGroup } from '@/features/groups';
import { useMergedTimeline } from '@/features/messages';
import { getUnreadByGroupId, useSeenReporter } from '@/features/unread';
import { useIsOnline } from '@/shared/hooks/deviceState';
import { useUserSession } from '@/shared/session/UserSession';

/** The Relevant feeds of all `groups`, merged newest first. */
export function useRelevantDigest(groups: JoinedGroup[], tags: string[]) {
  const { userId } = useUserSession();
  const isOnline = useIsOnline();
  const { timeline, state } = useMergedTimeline(
    groups.map(({ id }): Feed => ({ groupId: id, kind: 'tags', tags })),
  );
  useEffect(() => {
    if (isOnline) timeline.retryRequests();
  }, [timeline, isOnline]);

  // Cards keep their "New" label for the whole visit, although seeing them moves the cursors.
  const [unreadAtEntry] = useState(getUnreadByGroupId);
  function isNew(message: Message): boolean {
    return isUnread(
      message,
      userId,
      unreadAtEntry[message.groupId]?.cursors.relevantReadAt ?? Infinity,
    );
  }

  return { ...state, timeline, isNew, handleVisibleMessages: useSeenReporter(null) };
}
