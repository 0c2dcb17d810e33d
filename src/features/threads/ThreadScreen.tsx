import { Composer } from '@/features/composer';
import { FeedView } from '@/features/feed';
import type { GroupScreenProps } from '@/features/groups';
import { useLiveMessage } from '@/features/messages';
import { useFlags } from '@/features/remote-config';
import { EmptyState, ScreenFrame } from '@/shared/ui';
import { FollowButton } from './ui/FollowButton';
import { ThreadParent } from './ui/ThreadParent';

export function ThreadScreen({ route, group }: GroupScreenProps<'Thread'>) {
  const { groupId, channelId, parentId } = route.params;
  const parent = useLiveMessage(groupId, parentId);
  const { threadFollow } = useFlags();
  return (
    <ScreenFrame
      title="Thread"
      subtitle={group.name}
      actions={threadFollow && <FollowButton messageId={parentId} />}
      footer={<Composer groupId={groupId} channelId={channelId} parentId={parentId} />}
    >
      {parent && <ThreadParent message={parent} />}
      <FeedView
        isTopAligned
        group={group}
        feed={{ groupId, kind: 'thread', parentId }}
        emptyState={
          <EmptyState
            icon="return-down-forward"
            title="No replies yet"
            text="Write the first one below."
          />
        }
      />
    </ScreenFrame>
  );
}
