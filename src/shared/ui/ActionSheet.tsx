import { compact } from 'es-toolkit';
import { View } from 'react-native';
import { createStyleHook } from '../theme';
import { Icon, type IconName } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface SheetAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  isDestructive?: boolean;
}

interface Props extends SheetProps {
  /** `false` entries are skipped, so actions can be written conditionally. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheet }: Props) {
  const styles = useStyles();
  return (
    <Sheet {...sheet}>
      <View>
        {compact(actions).map(({ icon, label, onPress, isDestructive }, index) => (
          <Touchable
            key={index}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
            style={styles.action}
          >
            <Icon name={icon} size={20} color={isDestructive ? 'red' : 'glyph'} />
            <ThemedText variant="input" color={isDestructive ? 'red' : 'ink'}>
              {label}
            </ThemedText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyleHook((palette) => ({
  action: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderTopWidth: 1,
    borderColor: palette.rule,
  },
}));
