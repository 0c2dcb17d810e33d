import { Composer } from '@/features/composer';
import { FeedView } from '@/features/feed';
import { useChannels, type GroupScreenProps } from '@/features/groups';
import { EmptyState, ScreenFrame } from '@/shared/ui';

export function MessageContextScreen({ route, group }: GroupScreenProps<'MessageContext'>) {
  const { groupId, channelId, messageId, createdAt } = route.params;
  const channel = useChannels(groupId).find(({ id }) => id === channelId);
  return (
    <ScreenFrame
      title={channel?.name ?? 'Channel'}
      subtitle={group.name}
      footer={<Composer groupId={groupId} channelId={channelId} parentId={null} />}
    >
      <FeedView
        key={messageId}
        group={group}
        feed={{ groupId, kind: 'channel', channelId }}
        openAt={{ id: messageId, createdAt }}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title="Nothing here yet"
            text="The message will show once this channel has loaded."
          />
        }
      />
    </ScreenFrame>
  );
}
