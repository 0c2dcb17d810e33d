import { useState } from 'react';
import type { Channel } from '@domain/group';
import { ActionSheet, Chip, Icon } from '@/shared/ui';

interface Props {
  channel: Channel;
  channels: Channel[];
  /** Omitted where the channel is fixed, as in a thread. */
  onSelect?: (channelId: string) => void;
}

export function ChannelPicker({ channel, channels, onSelect }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="chatbubbles-outline"
        kind="outlined"
        label={channel.name}
        aria-label={`Channel: ${channel.name}`}
        disabled={!onSelect}
        trailing={onSelect && <Icon name="chevron-down" size={14} color="muted" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title="Post in"
          onClose={() => setIsOpen(false)}
          actions={channels
            .filter(({ archived }) => !archived)
            .map(({ id, name }) => ({
              icon: id === channel.id ? 'checkmark-circle' : 'ellipse-outline',
              label: name,
              onPress: () => onSelect?.(id),
            }))}
        />
      )}
    </>
  );
}
