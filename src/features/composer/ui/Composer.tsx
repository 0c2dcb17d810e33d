import { StyleSheet } from 'react-native';
import { useChannels } from '@/features/groups';
import { ThemedText } from '@/shared/ui';
import { ChannelPicker } from './ChannelPicker';
import { MessageEditor, type MessageEditorProps } from './MessageEditor';

interface Props extends Omit<MessageEditorProps, 'channelId' | 'channelPicker'> {
  /** Undefined while the channels are loading. */
  channelId: string | undefined;
  onSelectChannel?: (channelId: string) => void;
}

export function Composer({ channelId, onSelectChannel, ...options }: Props) {
  const channels = useChannels(options.groupId);
  const channel = channels.find(({ id }) => id === channelId);
  if (!channel || channel.archived) {
    return (
      <ThemedText color="muted" isCentered style={styles.notice}>
        {channel ? 'This channel is archived and takes no new messages.' : 'Loading channels…'}
      </ThemedText>
    );
  }
  return (
    <MessageEditor
      {...options}
      channelId={channel.id}
      channelPicker={
        <ChannelPicker channel={channel} channels={channels} onSelect={onSelectChannel} />
      }
    />
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: 16, paddingVertical: 41 } });
