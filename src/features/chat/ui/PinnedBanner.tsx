import { formatCount } from '@domain/text';
import type { JoinedGroup } from '@/features/groups';
import { useTimeline } from '@/features/messages';
import { usePreview } from '@/features/moderation';
import { useStackNavigation } from '@/shared/navigation/routes';
import { ContextStrip } from '@/shared/ui';

export function PinnedBanner({ group }: { group: JoinedGroup }) {
  const navigation = useStackNavigation();
  const { state } = useTimeline({ groupId: group.id, kind: 'pinned' }, () => null);
  const preview = usePreview(state.range?.messages.at(-1));
  return (
    <ContextStrip
      icon="pin"
      label={formatCount(group.pinCount, 'pinned message')}
      text={preview ?? 'Open the list'}
      onPress={() => navigation.navigate('PinnedMessages', { groupId: group.id })}
    />
  );
}
