import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: Props) {
  return <View {...props} style={[{ gap }, fill && styles.fill, style]} />;
}

export function Row({ gap = 8, fill, wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <View
      {...props}
      style={[styles.row, { columnGap: gap }, fill && styles.fill, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
