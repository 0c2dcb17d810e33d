import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStyleHook, MAX_COLUMN_WIDTH } from '@/shared/theme';

/** In a wide window the app is a centred column of phone width. */
export function AppColumn({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.window}>
      <View style={styles.column}>{children}</View>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyleHook((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.quietFill },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
}));
