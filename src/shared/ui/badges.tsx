import { View } from 'react-native';
import { UNREAD_COUNT_CAP } from '@domain/limits';
import { createStyleHook, RADII, usePalette, type Hue } from '../theme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface PillProps {
  label: string;
  /** Grey when omitted. */
  hue?: Hue;
  icon?: IconName;
}

export function Pill({ label, hue, icon }: PillProps) {
  const palette = usePalette();
  const backgroundColor = hue ? palette[`${hue}Tint`] : palette.quietFill;
  return (
    <View style={[useStyles().pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={hue ?? 'muted'} />}
      <ThemedText variant="badge" color={hue ?? 'muted'} numberOfLines={1}>
        {label}
      </ThemedText>
    </View>
  );
}

export function formatUnreadCount(count: number): string {
  return count >= UNREAD_COUNT_CAP ? `${UNREAD_COUNT_CAP - 1}+` : String(count);
}

const COUNT_COLORS = { accent: 'onFill', neutral: 'ink', inverted: 'accentFill' } as const;

interface UnreadCountProps {
  count: number;
  kind: keyof typeof COUNT_COLORS;
}

export function UnreadCount({ count, kind }: UnreadCountProps) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.count, styles[kind]]}>
      <ThemedText variant="badge" color={COUNT_COLORS[kind]}>
        {formatUnreadCount(count)}
      </ThemedText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.round,
  },
  count: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  accent: { backgroundColor: palette.accentFill },
  neutral: { backgroundColor: palette.inactiveFill },
  inverted: { backgroundColor: palette.onFill },
}));
