import { groupBy } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import type { Feed } from '@domain/feed';
import type { Message } from '@domain/message';
import { isUnread } from '@domain/unread';
import type { JoinedGroup } from '@/features/groups';
import { useMergedTimeline } from '@/features/messages';
import { markSeen, useUnreadByGroupId } from '@/features/unread';
import { useIsOnline, useIsScreenVisible } from '@/shared/hooks/deviceState';
import { useUserSession } from '@/shared/session/UserSession';

/** The Relevant feeds of all `groups`, merged newest first. */
export function useRelevantDigest(groups: JoinedGroup[], tags: string[]) {
  const { userId } = useUserSession();
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  const { timeline, state } = useMergedTimeline(
    groups.map(({ id }): Feed => ({ groupId: id, kind: 'tags', tags })),
  );
  useEffect(() => {
    if (isOnline) timeline.retryRequests();
  }, [timeline, isOnline]);

  // Cards keep their "New" label for the whole visit, although seeing them moves the cursors.
  const [unreadAtEntry] = useState(useUnreadByGroupId());
  function isNew(message: Message): boolean {
    return isUnread(
      message,
      userId,
      unreadAtEntry[message.groupId]?.cursors.relevantReadAt ?? Infinity,
    );
  }

  const visibleMessagesRef = useRef<Message[]>([]);
  useEffect(() => {
    if (isScreenVisible) markSeenAcrossGroups(visibleMessagesRef.current);
  }, [isScreenVisible]);
  function handleVisibleMessages(messages: Message[]) {
    visibleMessagesRef.current = messages;
    if (isScreenVisible) markSeenAcrossGroups(messages);
  }

  return { ...state, timeline, isNew, handleVisibleMessages };
}

function markSeenAcrossGroups(messages: Message[]): void {
  for (const [groupId, groupMessages] of Object.entries(
    groupBy(messages, (message) => message.groupId),
  )) {
    markSeen(groupId, groupMessages, null);
  }
}
