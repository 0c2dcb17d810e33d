import { StyleSheet } from 'react-native';
import type { Gig } from '@domain/gigs';
import { Avatar, Column, Panel, Pill, Row, ThemedText } from '@/shared/ui';
import { formatRecency, formatShortDate } from '@/shared/utils/dates';

function GigPills({ gig }: { gig: Gig }) {
  return (
    <Row wrap style={styles.pills}>
      {gig.kind === 'job' ? <Pill label="Job" hue="blue" /> : <Pill label="Gig" hue="orange" />}
      {gig.status === 'closed' && <Pill label="Closed" hue="red" />}
      {gig.city !== null && <Pill icon="location-outline" label={gig.city} />}
      {gig.budgetText !== null && <Pill icon="cash-outline" label={gig.budgetText} />}
    </Row>
  );
}

export function GigCard({ gig, onPress }: { gig: Gig; onPress: () => void }) {
  return (
    <Panel onPress={onPress}>
      <ThemedText variant="title" numberOfLines={2}>
        {gig.title}
      </ThemedText>
      <ThemedText
        color="muted"
        numberOfLines={1}
      >{`${gig.posterName} · ${formatRecency(gig.createdAt)}`}</ThemedText>
      <GigPills gig={gig} />
    </Panel>
  );
}

export function GigDetails({ gig }: { gig: Gig }) {
  return (
    <Column gap={16}>
      <GigPills gig={gig} />
      <ThemedText role="heading" variant="headline">
        {gig.title}
      </ThemedText>
      <Row gap={12}>
        <Avatar name={gig.posterName} size="member" />
        <Column fill>
          <ThemedText variant="strong">{gig.posterName}</ThemedText>
          <ThemedText
            variant="caption"
            color="muted"
          >{`Posted ${formatShortDate(gig.createdAt)}`}</ThemedText>
        </Column>
      </Row>
      {gig.description !== '' && (
        <Panel kind="accent">
          <ThemedText selectable>{gig.description}</ThemedText>
        </Panel>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ pills: { rowGap: 6 } });
