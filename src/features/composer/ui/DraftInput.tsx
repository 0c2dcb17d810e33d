import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Platform, TextInput } from 'react-native';
import { createStyleHook, TOUCH_TARGET, usePalette } from '@/shared/theme';
import { changeDraftText, moveDraftCursor } from '../model/composerCommands';
import { useDraft } from '../model/draftStore';

export interface DraftInputHandle {
  focusAt: (cursorIndex: number) => void;
}

interface Props {
  ref: Ref<DraftInputHandle>;
  draftKey: string;
  label: string;
  onFocus: () => void;
}

export function DraftInput({ ref, draftKey, label, onFocus }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const text = useDraft(draftKey, (draft) => draft.text);
  const inputRef = useRef<TextInput>(null);
  // Set only after an insertion: a permanently controlled selection breaks typing on Android.
  const [forcedSelection, setForcedSelection] = useState<{ start: number; end: number }>();
  useImperativeHandle(ref, () => ({
    focusAt(cursorIndex) {
      setForcedSelection({ start: cursorIndex, end: cursorIndex });
      inputRef.current?.focus();
    },
  }));

  function releaseSelection() {
    if (forcedSelection) setForcedSelection(undefined);
  }

  // A native multiline input grows with its text. A textarea needs its row count.
  const rowCount =
    Platform.OS === 'web' ? text.split('\n').length + Math.floor(text.length / 36) : undefined;
  return (
    <TextInput
      ref={inputRef}
      multiline
      numberOfLines={rowCount}
      aria-label={label}
      placeholder={`${label}, # to tag it`}
      placeholderTextColor={palette.muted}
      value={text}
      selection={forcedSelection}
      onFocus={onFocus}
      onChangeText={(nextText) => {
        changeDraftText(draftKey, nextText);
        releaseSelection();
      }}
      onSelectionChange={(event) => {
        moveDraftCursor(draftKey, event.nativeEvent.selection.end);
        releaseSelection();
      }}
      style={styles.input}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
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
}));
