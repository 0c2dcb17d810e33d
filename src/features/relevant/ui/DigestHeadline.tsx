import { StyleSheet } from 'react-native';
import { useProfile } from '@/features/profile';
import { useTotalUnread } from '@/features/unread';
import { useIsOnline } from '@/shared/hooks/deviceState';
import { GUTTER } from '@/shared/theme';
import { Column, formatUnreadCount, ThemedText } from '@/shared/ui';

/** `newCount` is the number of loaded cards labelled "New", which stays as they are read. */
export function DigestHeadline({ newCount }: { newCount: number }) {
  const [firstName] = useProfile().displayName.split(' ');
  const count = Math.max(useTotalUnread('relevant'), newCount);
  const idleText = useIsOnline() ? "You're caught up" : 'Your saved messages';
  return (
    <Column gap={4} style={styles.headline}>
      <ThemedText variant="header" color="muted" numberOfLines={1}>
        Hello, <ThemedText variant="header">{firstName}</ThemedText>
      </ThemedText>
      <ThemedText role="heading" variant="headline">
        {count > 0 && (
          <ThemedText
            variant="headline"
            color="orange"
          >{`${formatUnreadCount(count)} new `}</ThemedText>
        )}
        {count > 0 ? 'for you' : idleText}
      </ThemedText>
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 },
});
