import { View } from 'react-native';
import { createStyleHook, RADII } from '../theme';

/** Decorative: the value is always given as text beside it. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { height: 6, borderRadius: RADII.round, backgroundColor: palette.quietFill },
  bar: { height: 6, borderRadius: RADII.round, backgroundColor: palette.accent },
}));
