import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { createStyleHook, RADII } from '../theme';
import { ActionButton } from './ActionButton';
import { ThemedText } from './ThemedText';

interface Confirmation {
  title: string;
  text: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
}

const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

export function requestConfirmation(confirmation: Confirmation): void {
  useConfirmationStore.setState({ confirmation });
}

export function confirmDiscard(onConfirm: () => void): void {
  requestConfirmation({
    title: 'Discard your changes?',
    text: "What you typed here hasn't been saved.",
    confirmLabel: 'Discard',
    isDestructive: true,
    onConfirm,
  });
}

function closeConfirmation(): void {
  useConfirmationStore.setState({ confirmation: null });
}

export function ConfirmationHost() {
  const styles = useStyles();
  const { confirmation } = useConfirmationStore();
  if (!confirmation) return null;
  const { title, text, confirmLabel, isDestructive, onConfirm } = confirmation;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      animationType="fade"
      onRequestClose={closeConfirmation}
    >
      <View style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={closeConfirmation}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.dialog}>
          <ThemedText role="heading" variant="title" isCentered>
            {title}
          </ThemedText>
          <ThemedText color="muted" isCentered style={styles.text}>
            {text}
          </ThemedText>
          <ActionButton
            label={confirmLabel}
            kind={isDestructive ? 'destructive' : 'filled'}
            onPress={() => {
              closeConfirmation();
              onConfirm();
            }}
          />
          <ActionButton label="Cancel" kind="outlined" onPress={closeConfirmation} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.backdrop,
  },
  dialog: {
    width: '86%',
    maxWidth: 420,
    gap: 8,
    padding: 20,
    borderRadius: RADII.sheet,
    backgroundColor: palette.panel,
  },
  text: { marginBottom: 8 },
}));
