import { FeedView } from '@/features/feed';
import type { GroupScreenProps } from '@/features/groups';
import { toggleInterest, useProfile } from '@/features/profile';
import { useAction } from '@/shared/hooks/useAction';
import { ActionButton, EmptyState, ScreenFrame } from '@/shared/ui';

export function TagFeedScreen({ route, group }: GroupScreenProps<'TagFeed'>) {
  const { groupId, tag } = route.params;
  const isFollowed = useProfile().interests.includes(tag);
  const toggleFollow = useAction(() => toggleInterest(tag));
  return (
    <ScreenFrame
      title={`#${tag}`}
      subtitle={group.name}
      actions={
        <ActionButton
          kind="plain"
          size="small"
          label={isFollowed ? 'Unfollow' : 'Follow'}
          onPress={toggleFollow.runAction}
        />
      }
    >
      <FeedView
        isTopAligned
        group={group}
        feed={{ groupId, kind: 'tags', tags: [tag] }}
        emptyState={
          <EmptyState
            icon="pricetag-outline"
            title="No messages carry this tag"
            text={`Write #${tag} in a message to start it.`}
          />
        }
      />
    </ScreenFrame>
  );
}
