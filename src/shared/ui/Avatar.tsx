import { mapValues, sum } from 'es-toolkit';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { createStyleHook, RADII } from '../theme';

const DIAMETERS = { card: 24, reply: 32, chat: 38, member: 40, list: 48, profile: 56, hero: 72 };
const HUES = ['orange', 'green', 'amber', 'blue'] as const;

interface Props {
  name: string;
  size: keyof typeof DIAMETERS;
  /** White on orange, for groups and the user. Other people get a stable tint from their name. */
  isFilled?: boolean;
  style?: TextStyle;
}

function getHue(name: string) {
  const checksum = sum([...name].map((character) => character.charCodeAt(0)));
  return HUES[checksum % HUES.length] ?? 'orange';
}

export function Avatar({ name, size, isFilled, style }: Props) {
  const styles = useStyles();
  const [initial = '?'] = name;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.circle, sizeStyles[size], styles[isFilled ? 'filled' : getHue(name)], style]}
    >
      {initial.toUpperCase()}
    </Text>
  );
}

const sizeStyles = StyleSheet.create(
  mapValues(DIAMETERS, (diameter) => ({
    width: diameter,
    height: diameter,
    lineHeight: diameter,
    fontSize: diameter * 0.4,
  })),
);

const useStyles = createStyleHook((palette) => ({
  circle: { flexShrink: 0, borderRadius: RADII.round, textAlign: 'center', fontWeight: '700' },
  filled: { color: palette.onFill, backgroundColor: palette.accentFill },
  orange: { color: palette.orange, backgroundColor: palette.orangeTint },
  green: { color: palette.green, backgroundColor: palette.greenTint },
  amber: { color: palette.amber, backgroundColor: palette.amberTint },
  blue: { color: palette.blue, backgroundColor: palette.blueTint },
}));
