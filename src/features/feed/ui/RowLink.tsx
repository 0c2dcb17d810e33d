import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, type ColorName } from '@/shared/theme';
import { Icon, ThemedText, Touchable, type IconName } from '@/shared/ui';

interface Props {
  icon: IconName;
  label: string;
  color: ColorName;
  onPress: () => void;
}

/** A one-line link. Negative margins keep its full-size touch target from spreading the row. */
export function RowLink({ icon, label, color, onPress }: Props) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name={icon} size={14} color={color} />
      <ThemedText variant="chip" color={color} numberOfLines={1}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    marginVertical: -9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
