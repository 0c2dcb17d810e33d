import { View } from 'react-native';
import type { PageStatus } from '@/features/messages';
import { useIsOnline } from '@/shared/hooks/deviceState';
import type { PageDirection } from '@/shared/services/MessageGateway';
import { createStyleHook, GUTTER, RADII } from '@/shared/theme';
import { ActionButton, Row, Spinner, ThemedText } from '@/shared/ui';
import { formatDayLabel } from '@/shared/utils/dates';

export function DayMarker({ timestamp }: { timestamp: number }) {
  const styles = useStyles();
  return (
    <View style={styles.dayRow}>
      <ThemedText variant="meta" color="muted" style={styles.day}>
        {formatDayLabel(timestamp)}
      </ThemedText>
    </View>
  );
}

export function UnreadDivider() {
  const styles = useStyles();
  return (
    <Row style={styles.divider}>
      <View style={styles.line} />
      <ThemedText variant="label" color="orange">
        New
      </ThemedText>
      <View style={styles.line} />
    </Row>
  );
}

/** Takes the place of the last PageEdge, whose removal would shift the list. */
export function FeedStart() {
  return <View style={useStyles().edge} />;
}

interface PageEdgeProps {
  direction: PageDirection;
  status: PageStatus;
  onLoad: () => void;
}

/** Stands where more messages can load. Its height is constant, so the list does not shift. */
export function PageEdge({ direction, status, onLoad }: PageEdgeProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const label =
    status === 'failed'
      ? `Couldn't load ${direction} messages. Try again`
      : `Load ${direction} messages`;
  return (
    <View style={styles.edge}>
      {!isOnline && (
        <ThemedText
          variant="caption"
          color="muted"
        >{`Reconnect to load ${direction} messages`}</ThemedText>
      )}
      {isOnline &&
        (status === 'loading' ? (
          <Spinner />
        ) : (
          <ActionButton kind="plain" size="small" label={label} onPress={onLoad} />
        ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  dayRow: { alignItems: 'center', paddingTop: 16, paddingBottom: 6 },
  day: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.input,
    backgroundColor: palette.quietFill,
  },
  divider: { paddingHorizontal: GUTTER, paddingTop: 12 },
  line: { flex: 1, height: 1, backgroundColor: palette.accent },
  edge: { minHeight: 56, alignItems: 'center', justifyContent: 'center' },
}));
