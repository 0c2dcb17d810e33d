import { sum } from 'es-toolkit';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { RADII, usePalette, type Hue } from '../theme';

const HUES: Hue[] = ['orange', 'green', 'amber', 'blue'];

interface Props {
  name: string;
  size: number;
  /** White on orange, for groups and the user. Other people get a stable tint from their name. */
  isFilled?: boolean;
  style?: ViewStyle;
}

function getHue(name: string): Hue {
  const checksum = sum([...name].map((character) => character.charCodeAt(0)));
  return HUES[checksum % HUES.length] ?? 'orange';
}

export function Avatar({ name, size, isFilled, style }: Props) {
  const palette = usePalette();
  const hue = getHue(name);
  const [initial = '?'] = name;
  const backgroundColor = isFilled ? palette.accentFill : palette[`${hue}Tint`];
  const color = isFilled ? palette.onFill : palette[hue];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }, style]}
    >
      <Text allowFontScaling={false} style={[styles.initial, { color, fontSize: size * 0.4 }]}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  initial: { fontWeight: '700' },
});
