import { xor } from 'es-toolkit';
import { TAG_LIST_LIMITS } from '@domain/tagList';
import { formatCount } from '@domain/text';
import { updatePreferences, type JoinedGroup } from '@/features/groups';
import { toggleInterest, useProfile } from '@/features/profile';
import { useAction } from '@/shared/hooks/useAction';
import { useStackNavigation } from '@/shared/navigation/routes';
import { ActionSheet, showToast } from '@/shared/ui';
import { useTagDirectory } from '../model/useTagDirectory';

interface Props {
  group: JoinedGroup;
  tag: string;
  onClose: () => void;
}

export function TagSheet({ group, tag, onClose }: Props) {
  const navigation = useStackNavigation();
  const isFollowed = useProfile().interests.includes(tag);
  const isSilenced = group.membership.silencedTags.includes(tag);
  const directoryEntry = useTagDirectory(group.id).tags.find((entry) => entry.tag === tag);

  const toggleFollow = useAction(async () => {
    await toggleInterest(tag);
    showToast(
      isFollowed ? `#${tag} removed from your interests` : `#${tag} added to your interests`,
    );
  });
  const toggleSilence = useAction(async () => {
    const silencedTags = xor(group.membership.silencedTags, [tag]);
    const { maxCount, error } = TAG_LIST_LIMITS.silencedTags;
    if (silencedTags.length > maxCount) return showToast(error);
    await updatePreferences(group.membership, { silencedTags });
    showToast(isSilenced ? `#${tag} is no longer silenced` : `#${tag} is silenced in this group`);
  });

  return (
    <ActionSheet
      title={`#${tag}`}
      subtitle={
        directoryEntry
          ? `${formatCount(directoryEntry.useCount, 'message')} in ${group.name}`
          : group.name
      }
      onClose={onClose}
      actions={[
        {
          icon: 'chatbubbles-outline',
          label: 'See all messages',
          onPress: () => navigation.push('TagFeed', { groupId: group.id, tag }),
        },
        {
          icon: isFollowed ? 'remove-circle-outline' : 'sparkles-outline',
          label: isFollowed ? 'Remove from interests' : 'Add to interests',
          onPress: toggleFollow.runAction,
        },
        {
          icon: isSilenced ? 'notifications-outline' : 'notifications-off-outline',
          label: isSilenced ? 'Unsilence' : 'Silence in this group',
          onPress: toggleSilence.runAction,
        },
      ]}
    />
  );
}
