import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { createStyleHook, GUTTER, RADII, TOUCH_TARGET } from '../theme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  quiet: 'muted',
  filled: 'onFill',
  tinted: 'orange',
  outlined: 'muted',
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Lighter text after the label, such as a count. */
  detail?: string;
  trailing?: ReactNode;
}

export function Chip({ label, kind = 'quiet', icon, detail, trailing, ...props }: Props) {
  const styles = useStyles();
  const color = LABEL_COLORS[kind];
  return (
    <Touchable aria-label={label} {...props} style={styles.target}>
      <View style={[styles.chip, styles[kind]]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <ThemedText variant={color === 'muted' ? 'chip' : 'label'} color={color} numberOfLines={1}>
          {label}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText variant="caption" color={color}>
            {detail}
          </ThemedText>
        )}
        {trailing}
      </View>
    </Touchable>
  );
}

export function ChipRow({
  children,
  ...props
}: PropsWithChildren<Pick<ViewProps, 'role' | 'aria-label'>>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View {...props} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  );
}

interface ChipSelectProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipSelect<Value>({ label, options, value, onChange }: ChipSelectProps<Value>) {
  return (
    <ChipRow role="tablist" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          label={option.label}
          kind={option.value === value ? 'filled' : 'quiet'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 280,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
  quiet: { backgroundColor: palette.quietFill, borderColor: palette.outline },
  filled: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
  tinted: { backgroundColor: palette.accentWash, borderColor: palette.accentOutline },
  outlined: { borderColor: palette.inactiveFill },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER },
}));
