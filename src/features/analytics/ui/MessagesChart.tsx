import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import type { Analytics } from '@domain/analytics';
import { MIN_DISCLOSED_COUNT } from '@domain/maskedCount';
import { convertToTimestamp } from '@domain/primitives';
import { createStyleHook } from '@/shared/theme';
import { Panel, Row, ThemedText } from '@/shared/ui';
import { formatShortDate } from '@/shared/utils/dates';

const CHART_HEIGHT = 120;
const MAX_LABELLED_BARS = 7;

function formatDay(date: string): string {
  return formatShortDate(convertToTimestamp(parseISO(date)));
}

export function MessagesChart({ days }: { days: Analytics['messagesPerDay'] }) {
  const styles = useStyles();
  const peak = Math.max(...days.map(({ count }) => (count === '<5' ? 0 : count)));
  const hasLabels = days.length <= MAX_LABELLED_BARS;
  return (
    <Panel>
      <Row style={styles.spread}>
        <ThemedText variant="title">Messages per day</ThemedText>
        {peak >= MIN_DISCLOSED_COUNT && (
          <ThemedText variant="caption" color="muted">{`Peak ${peak}`}</ThemedText>
        )}
      </Row>
      <Row
        accessible
        role="img"
        aria-label={days.map(({ date, count }) => `${formatDay(date)}: ${count}`).join(', ')}
        gap={hasLabels ? 10 : 1}
        style={styles.bars}
      >
        {days.map(({ date, count }) => (
          <View key={date} style={styles.column}>
            {hasLabels && (
              <ThemedText variant="meta" color="muted" isCentered>
                {count}
              </ThemedText>
            )}
            <View
              style={
                count === '<5'
                  ? styles.maskedBar
                  : [styles.bar, { height: (count / peak) * CHART_HEIGHT }]
              }
            />
          </View>
        ))}
      </Row>
      <Row style={styles.spread}>
        <ThemedText variant="meta" color="muted">
          {days[0] && formatDay(days[0].date)}
        </ThemedText>
        <ThemedText variant="meta" color="muted">
          Today
        </ThemedText>
      </Row>
    </Panel>
  );
}

const useStyles = createStyleHook((palette) => ({
  spread: { justifyContent: 'space-between' },
  bars: { minHeight: CHART_HEIGHT, alignItems: 'flex-end' },
  column: { flex: 1, gap: 4 },
  bar: {
    minHeight: 4,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: palette.accent,
  },
  maskedBar: { height: 4, backgroundColor: palette.inactiveFill },
}));
