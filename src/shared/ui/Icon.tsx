import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { createStyleHook, RADII, usePalette, type ColorName } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control provides the spoken label. */
export function Icon({ name, size = 18, color = 'glyph' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

export function IconTile({ name, color }: Omit<Props, 'size'>) {
  return (
    <View style={useStyles().tile}>
      <Icon name={name} color={color} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: {
    width: 34,
    height: 34,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accentWash,
  },
}));
