import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { createStyleHook, GUTTER, RADII } from '../theme';
import { ThemedText } from './ThemedText';

const TOAST_DURATION_MS = 4000;

const useToastStore = create<{ toast: { text: string } | null }>(() => ({ toast: null }));

export function showToast(text: string): void {
  useToastStore.setState({ toast: { text } });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Drawn at the top, where the keyboard cannot cover it. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useToastStore();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View role="status" style={[styles.toast, { top: insets.top + 6 }]}>
      <ThemedText variant="strong" color="page" isCentered>
        {toast.text}
      </ThemedText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  toast: {
    pointerEvents: 'none',
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    padding: 12,
    borderRadius: RADII.input,
    backgroundColor: palette.ink,
    boxShadow: palette.floatingShadow,
  },
}));
