import { useState } from 'react';
import type { Channel } from '@domain/group';
import { useChannels, type GroupScreenProps } from '@/features/groups';
import { ActionButton, LoadingState, OptionRow, ScrollScreen } from '@/shared/ui';
import { ChannelSheet } from './ui/ChannelSheet';

export function ChannelsScreen({ group }: GroupScreenProps<'Channels'>) {
  const channels = useChannels(group.id);
  const [sheet, setSheet] = useState<{ channel: Channel | null } | null>(null);
  return (
    <ScrollScreen
      title="Channels"
      subtitle={group.name}
      footer={
        <ActionButton
          label="New channel"
          icon="add"
          size="large"
          onPress={() => setSheet({ channel: null })}
        />
      }
    >
      {channels.length === 0 && <LoadingState />}
      {channels.map((channel) => (
        <OptionRow
          key={channel.id}
          icon={channel.archived ? 'archive-outline' : 'chatbubbles-outline'}
          title={channel.name}
          description={
            channel.archived ? 'Archived: readable, but takes no new messages' : undefined
          }
          onPress={() => setSheet({ channel })}
        />
      ))}
      {sheet && (
        <ChannelSheet groupId={group.id} channel={sheet.channel} onClose={() => setSheet(null)} />
      )}
    </ScrollScreen>
  );
}
