import { groupBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Message } from '@domain/message';
import type { UnreadScope } from '@domain/unread';
import { useIsScreenVisible } from '@/shared/hooks/deviceState';
import { markSeen } from './unreadSync';

/**
 * Returns the handler for a list's visible messages, which count as seen only on a visible screen.
 * `scope` is set if the list is the whole feed of that scope.
 */
export function useSeenReporter(scope: UnreadScope | null) {
  const isScreenVisible = useIsScreenVisible();
  const visibleMessagesRef = useRef<Message[]>([]);

  function reportSeen() {
    if (!isScreenVisible) return;
    const messagesByGroupId = groupBy(visibleMessagesRef.current, ({ groupId }) => groupId);
    for (const [groupId, messages] of Object.entries(messagesByGroupId))
      markSeen(groupId, messages, scope);
  }
  const reportSeenAgain = useEffectEvent(reportSeen);
  useEffect(() => reportSeenAgain(), [isScreenVisible, scope]);

  return (visibleMessages: Message[]) => {
    visibleMessagesRef.current = visibleMessages;
    reportSeen();
  };
}
