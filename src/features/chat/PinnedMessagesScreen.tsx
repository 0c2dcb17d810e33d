import { FeedView } from '@/features/feed';
import type { GroupScreenProps } from '@/features/groups';
import { EmptyState, ScreenFrame } from '@/shared/ui';

export function PinnedMessagesScreen({ group }: GroupScreenProps<'PinnedMessages'>) {
  return (
    <ScreenFrame title="Pinned messages" subtitle={group.name}>
      <FeedView
        isTopAligned
        group={group}
        feed={{ groupId: group.id, kind: 'pinned' }}
        emptyState={
          <EmptyState
            icon="pin-outline"
            title="Nothing is pinned"
            text="Admins can press and hold a message to pin it."
          />
        }
      />
    </ScreenFrame>
  );
}
