import { StyleSheet } from 'react-native';
import type { Analytics } from '@domain/analytics';
import type { MaskedCount } from '@domain/maskedCount';
import type { ColorName } from '@/shared/theme';
import { Column, Panel, ProgressBar, Row, ThemedText } from '@/shared/ui';
import { MessagesChart } from './MessagesChart';

function Figure({ label, count, color }: { label: string; count: MaskedCount; color: ColorName }) {
  return (
    <Panel testID="figure" style={styles.figure}>
      <ThemedText variant="headline" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {count}
      </ThemedText>
      <ThemedText variant="caption" color="muted">
        {label}
      </ThemedText>
    </Panel>
  );
}

function TopChannels({ channels }: { channels: Analytics['topChannels'] }) {
  const topCount = channels[0]?.count;
  return (
    <Panel style={styles.channels}>
      <ThemedText variant="title">Top channels</ThemedText>
      {channels.map(({ name, count }) => (
        <Column key={name} gap={4}>
          <Row>
            <Column fill>
              <ThemedText numberOfLines={1}>{name}</ThemedText>
            </Column>
            <ThemedText variant="strong">{count}</ThemedText>
          </Row>
          <ProgressBar
            fraction={
              typeof count === 'number' && typeof topCount === 'number' ? count / topCount : 0
            }
          />
        </Column>
      ))}
    </Panel>
  );
}

export function AnalyticsReport({ analytics }: { analytics: Analytics }) {
  return (
    <>
      <Row gap={10} style={styles.figures}>
        <Figure label="Active members" count={analytics.activeMembers} color="orange" />
        <Figure label="Joined" count={analytics.joins} color="green" />
        <Figure label="Left" count={analytics.leaves} color="ink" />
      </Row>
      <MessagesChart days={analytics.messagesPerDay} />
      <TopChannels channels={analytics.topChannels} />
      <ThemedText variant="caption" color="muted">
        {
          'Figures under 5 show as <5, so that nobody can be singled out. A count that would give one away shows as 5+. Days follow UTC.'
        }
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch' },
  figure: { flex: 1, gap: 0, padding: 12 },
  channels: { gap: 12 },
});
