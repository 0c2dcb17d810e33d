import { useRef, useState, type ReactNode } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { LIMITS } from '@domain/limits';
import { findMentionAtCursor } from '@domain/mentions';
import { findHashWordAtCursor } from '@domain/tagDirectory';
import { formatNumber } from '@domain/text';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';
import { createStyleHook, GUTTER, RADII, TOUCH_TARGET, usePalette } from '@/shared/theme';
import { Column, FieldError, Icon, Row, ThemedText, Touchable } from '@/shared/ui';
import { useComposer, type ComposerOptions } from '../model/useComposer';
import { ComposerToolbar } from './ComposerToolbar';

const COUNTER_THRESHOLD = LIMITS.messageLength - 400;

export function MessageEditor({
  channelPicker,
  ...options
}: ComposerOptions & { channelPicker: ReactNode }) {
  const styles = useStyles();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const {
    draft,
    cursorIndex,
    forcedSelection,
    canSend,
    limitError,
    messageLength,
    changeText,
    moveCursor,
    insertWord,
    sendDraft,
  } = useComposer(options);
  const settledText = useDebouncedValue(draft.text);
  const [wasFocused, setWasFocused] = useState(false);
  const label = options.parentId === null ? 'Message' : 'Reply';
  // A native multiline input grows with its text. A textarea needs its row count.
  const rowCount =
    Platform.OS === 'web'
      ? draft.text.split('\n').length + Math.floor(draft.text.length / 36)
      : undefined;
  return (
    <View style={styles.editor}>
      <ComposerToolbar
        groupId={options.groupId}
        isWriting={wasFocused}
        settledText={settledText}
        hashWord={findHashWordAtCursor(draft.text, cursorIndex)}
        mentionSearch={findMentionAtCursor(draft.text, cursorIndex, draft.mentions)}
        channelPicker={channelPicker}
        onInsert={(insertion) => {
          insertWord(insertion);
          inputRef.current?.focus();
        }}
      />
      <Row gap={10} style={styles.row}>
        <TextInput
          ref={inputRef}
          multiline
          numberOfLines={rowCount}
          aria-label={label}
          placeholder={`${label}, # to tag it`}
          placeholderTextColor={palette.muted}
          value={draft.text}
          selection={forcedSelection}
          onFocus={() => setWasFocused(true)}
          onChangeText={changeText}
          onSelectionChange={(event) => moveCursor(event.nativeEvent.selection.end)}
          style={styles.input}
        />
        <Touchable
          aria-label="Send"
          disabled={!canSend}
          onPress={sendDraft}
          style={[styles.send, canSend && styles.enabledSend]}
        >
          <Icon name="arrow-up" size={20} color={canSend ? 'onFill' : 'inactiveInk'} />
        </Touchable>
      </Row>
      {(limitError !== null || messageLength >= COUNTER_THRESHOLD) && (
        <Row style={styles.row}>
          <Column fill>
            <FieldError>{limitError}</FieldError>
          </Column>
          <ThemedText
            variant="meta"
            color="muted"
          >{`${formatNumber(messageLength)}/${formatNumber(LIMITS.messageLength)}`}</ThemedText>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  editor: { gap: 2, paddingTop: 2, paddingBottom: 10 },
  row: { alignItems: 'flex-end', paddingHorizontal: GUTTER },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 104,
    paddingHorizontal: 16,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
    borderColor: palette.inputOutline,
    backgroundColor: palette.faintFill,
    color: palette.ink,
    fontSize: 15,
    lineHeight: 20,
    outlineColor: palette.accent,
  },
  send: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: palette.inactiveFill,
  },
  enabledSend: { backgroundColor: palette.accent },
}));
