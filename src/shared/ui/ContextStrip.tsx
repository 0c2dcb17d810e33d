import { View } from 'react-native';
import { createStyleHook, GUTTER, RADII, TOUCH_TARGET } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './layout';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  text: string;
  onPress: () => void;
  /** A dismissible strip is highlighted and has a close button in place of the chevron. */
  onDismiss?: () => void;
}

export function ContextStrip({ icon, label, text, onPress, onDismiss }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.strip, onDismiss && styles.highlighted]}>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.content}>
        <Icon name={icon} size={16} color="accent" />
        <Column fill>
          <ThemedText variant="meta" color="muted" numberOfLines={1}>
            {label}
          </ThemedText>
          <ThemedText numberOfLines={1}>{text}</ThemedText>
        </Column>
        {!onDismiss && <Icon name="chevron-forward" color="hint" />}
      </Touchable>
      {onDismiss && (
        <IconButton icon="close" size={18} label={`Dismiss ${label}`} onPress={onDismiss} />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginVertical: 4,
    borderWidth: 1,
    borderRadius: RADII.strip,
    borderColor: palette.outline,
    backgroundColor: palette.faintFill,
  },
  highlighted: { backgroundColor: palette.accentWash, borderColor: palette.accentOutline },
  content: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
}));
