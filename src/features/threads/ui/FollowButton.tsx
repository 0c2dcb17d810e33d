import { useQuery } from '@tanstack/react-query';
import { useAction } from '@/shared/hooks/useAction';
import { useUserSession } from '@/shared/session/UserSession';
import { ActionButton } from '@/shared/ui';
import { fetchIsFollowing, setFollowing } from '../api/threadFollows';

export function FollowButton({ messageId }: { messageId: string }) {
  const { userId } = useUserSession();
  const { data: isFollowing, refetch } = useQuery({
    queryKey: ['threadFollow', messageId],
    queryFn: () => fetchIsFollowing(userId, messageId),
  });
  const toggle = useAction(async () => {
    await setFollowing(userId, messageId, !isFollowing);
    await refetch();
  });
  return (
    <ActionButton
      kind="plain"
      size="small"
      icon={isFollowing ? 'notifications' : 'notifications-outline'}
      label={isFollowing ? 'Following' : 'Follow'}
      isDisabled={isFollowing === undefined}
      isBusy={toggle.isPending}
      onPress={toggle.runAction}
    />
  );
}
