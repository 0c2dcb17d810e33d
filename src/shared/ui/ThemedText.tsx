import { mapValues } from 'es-toolkit';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { createStyleHook, TEXT_VARIANTS, type ColorName } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  isCentered?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'ink',
  isCentered,
  style,
  ...props
}: Props) {
  const colorStyles = useColorStyles();
  return (
    <Text
      {...props}
      style={[
        styles.base,
        styles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});

const useColorStyles = createStyleHook(({ isDark, raisedShadow, floatingShadow, ...colors }) =>
  mapValues(colors, (color) => ({ color })),
);
