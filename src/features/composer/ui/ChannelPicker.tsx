import { useState } from 'react';
import type { Channel } from '@domain/group';
import { Chip, Icon, SelectionSheet } from '@/shared/ui';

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
      {isOpen && onSelect && (
        <SelectionSheet
          title="Post in"
          options={channels.filter(({ archived }) => !archived)}
          selectedId={channel.id}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
