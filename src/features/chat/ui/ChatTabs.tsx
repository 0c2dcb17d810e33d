import { isEqual } from 'es-toolkit';
import type { Channel } from '@domain/group';
import { useGroupUnread } from '@/features/unread';
import { Chip, ChipRow, formatUnreadCount, UnreadCount, type IconName } from '@/shared/ui';
import type { ChatTab } from '../model/chatTab';

interface Props {
  groupId: string;
  channels: Channel[];
  selectedTab: ChatTab;
  onSelect: (tab: ChatTab) => void;
}

interface TabChipProps extends Omit<Props, 'channels'> {
  tab: ChatTab;
  label: string;
  icon?: IconName;
}

function TabChip({ groupId, tab, label, icon, selectedTab, onSelect }: TabChipProps) {
  const { kind } = tab;
  const unreadCount = useGroupUnread(groupId, (unread) =>
    kind === 'all' || kind === 'relevant' ? unread[`${kind}Count`] : 0,
  );
  const isSelected = isEqual(tab, selectedTab);
  const restingCountKind = kind === 'relevant' ? 'accent' : 'neutral';
  return (
    <Chip
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? `${label}, ${formatUnreadCount(unreadCount)} unread` : label}
      label={label}
      icon={icon}
      kind={isSelected ? 'filled' : 'quiet'}
      trailing={
        <UnreadCount count={unreadCount} kind={isSelected ? 'inverted' : restingCountKind} />
      }
      onPress={() => onSelect(tab)}
    />
  );
}

export function ChatTabs({ channels, ...chip }: Props) {
  return (
    <ChipRow role="tablist" aria-label="Chat tabs">
      <TabChip {...chip} tab={{ kind: 'all' }} label="All" />
      <TabChip {...chip} tab={{ kind: 'relevant' }} label="Relevant" icon="sparkles" />
      <TabChip {...chip} tab={{ kind: 'city' }} label="City" icon="location" />
      {channels.map(({ id, name, archived }) => (
        <TabChip
          key={id}
          {...chip}
          tab={{ kind: 'channel', channelId: id }}
          label={name}
          icon={archived ? 'archive-outline' : undefined}
        />
      ))}
    </ChipRow>
  );
}
