import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook, RADII, TOUCH_TARGET, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  filled: 'onFill',
  outlined: 'ink',
  plain: 'orange',
  destructive: 'onFill',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LABEL_COLORS;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton(props: Props) {
  const {
    label,
    onPress,
    kind = 'filled',
    size = 'medium',
    icon,
    isBusy,
    isDisabled,
    style,
  } = props;
  const styles = useStyles();
  const palette = usePalette();
  const labelColor = isDisabled ? 'inactiveInk' : LABEL_COLORS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.base,
        styles[size],
        styles[kind],
        isDisabled && kind !== 'plain' && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[labelColor]} />
      ) : (
        <>
          {icon && <Icon name={icon} color={labelColor} />}
          <ThemedText variant="strong" color={labelColor} isCentered>
            {label}
          </ThemedText>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  base: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 12, borderRadius: RADII.strip },
  medium: { minHeight: 46, paddingHorizontal: 16, borderRadius: RADII.input },
  large: { minHeight: 52, paddingHorizontal: 18, borderRadius: RADII.panel },
  filled: { backgroundColor: palette.accentFill },
  outlined: { backgroundColor: palette.panel, borderWidth: 1, borderColor: palette.inactiveFill },
  plain: {},
  destructive: { backgroundColor: palette.dangerFill },
  disabled: { backgroundColor: palette.inactiveFill },
}));
