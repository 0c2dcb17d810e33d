import { createStyleHook, GUTTER, RADII, TOUCH_TARGET, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 22,
  color,
}: Props & { size?: number; color?: ColorName }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

export function FloatingButton({ icon, label, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles.floating]}>
      <Icon name={icon} size={28} color="onFill" />
    </Touchable>
  );
}

/** The bottom padding that keeps a list's last row clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = 100;

const useStyles = createStyleHook((palette) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: 56,
    height: 56,
    borderRadius: RADII.round,
    backgroundColor: palette.accent,
    boxShadow: palette.floatingShadow,
  },
}));
