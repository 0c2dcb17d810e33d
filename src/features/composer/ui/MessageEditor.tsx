import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MessageInput } from '@domain/message';
import { useMessaging } from '@/features/messages';
import { GUTTER } from '@/shared/theme';
import { Row } from '@/shared/ui';
import { insertIntoDraft, queueDraft, type Destination } from '../model/composerCommands';
import { getDraftKey } from '../model/draftStore';
import { ComposerToolbar } from './ComposerToolbar';
import { DraftInput, type DraftInputHandle } from './DraftInput';
import { LimitNotice } from './LimitNotice';
import { SendButton } from './SendButton';

export interface MessageEditorProps extends Destination {
  channelPicker: ReactNode;
  onQueued?: (input: MessageInput) => void;
}

/** Each part selects what it needs from the draft, so most keystrokes render only the input. */
export function MessageEditor({ channelPicker, onQueued, ...destination }: MessageEditorProps) {
  const { groupId, parentId } = destination;
  const messaging = useMessaging();
  const inputRef = useRef<DraftInputHandle>(null);
  const [wasFocused, setWasFocused] = useState(false);
  const draftKey = getDraftKey(groupId, parentId);

  async function sendDraft() {
    const input = await queueDraft(messaging, destination);
    if (input) onQueued?.(input);
  }

  return (
    <View style={styles.editor}>
      <ComposerToolbar
        groupId={groupId}
        draftKey={draftKey}
        isWriting={wasFocused}
        channelPicker={channelPicker}
        onInsert={(insertion) => inputRef.current?.focusAt(insertIntoDraft(draftKey, insertion))}
      />
      <Row gap={10} style={styles.row}>
        <DraftInput
          ref={inputRef}
          draftKey={draftKey}
          label={parentId === null ? 'Message' : 'Reply'}
          onFocus={() => setWasFocused(true)}
        />
        <SendButton draftKey={draftKey} onPress={sendDraft} />
      </Row>
      <LimitNotice draftKey={draftKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 2, paddingTop: 2, paddingBottom: 10 },
  row: { alignItems: 'flex-end', paddingHorizontal: GUTTER },
});
