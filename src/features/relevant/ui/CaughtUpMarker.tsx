import { StyleSheet } from 'react-native';
import { InterestHints } from '@/features/tags';
import { useIsOnline } from '@/shared/hooks/deviceState';
import { GUTTER } from '@/shared/theme';
import { Column, Icon, Row, ThemedText } from '@/shared/ui';

export function CaughtUpMarker({ groupId }: { groupId: string }) {
  const isOnline = useIsOnline();
  const color = isOnline ? 'green' : 'muted';
  return (
    <Column gap={14} style={styles.marker}>
      <InterestHints groupId={groupId} />
      <Row gap={6} style={styles.line}>
        <Icon name={isOnline ? 'checkmark-circle' : 'cloud-offline-outline'} color={color} />
        <ThemedText variant="strong" color={color}>
          {isOnline ? "You're caught up" : 'Reconnect to check for more'}
        </ThemedText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 4 },
  line: { justifyContent: 'center' },
});
