import { View } from 'react-native';
import type { UnreadScope } from '@domain/unread';
import { useGroupUnread } from '@/features/unread';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';
import { createStyleHook, GUTTER, RADII } from '@/shared/theme';
import { IconButton, UnreadCount } from '@/shared/ui';

interface Props {
  groupId: string;
  scope: UnreadScope | undefined;
  isAwayFromEnd: boolean;
  onPress: () => void;
}

export function JumpToLatestButton({ groupId, scope, isAwayFromEnd, onPress }: Props) {
  const styles = useStyles();
  const unreadCount = useGroupUnread(groupId, (unread) => (scope ? unread[`${scope}Count`] : 0));
  // Debounced because the end is briefly out of view whenever a message arrives.
  const hasStayedAway = useDebouncedValue(isAwayFromEnd);
  if (!hasStayedAway || !isAwayFromEnd) return null;
  return (
    <View style={styles.button}>
      <IconButton icon="chevron-down" label="Jump to latest" onPress={onPress} />
      <View style={styles.count}>
        <UnreadCount count={unreadCount} kind="accent" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: 12,
    borderWidth: 1,
    borderRadius: RADII.round,
    borderColor: palette.outline,
    backgroundColor: palette.panel,
    boxShadow: palette.floatingShadow,
  },
  count: { pointerEvents: 'none', position: 'absolute', top: -9, alignSelf: 'center' },
}));
