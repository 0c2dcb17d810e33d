import { ScrollView, StyleSheet } from 'react-native';
import type { Message } from '@domain/message';
import { usePreview } from '@/features/moderation';
import { GUTTER } from '@/shared/theme';
import { Panel, Pill, Row, ThemedText } from '@/shared/ui';

const CARD_WIDTH = 160;
const CARD_GAP = 12;

interface CardProps {
  tag: string;
  countLabel: string;
  newest: Message;
  onPress: () => void;
}

function HighlightCard({ tag, countLabel, newest, onPress }: CardProps) {
  const preview = usePreview(newest);
  return (
    <Panel
      kind="raised"
      aria-label={`#${tag}, ${countLabel}`}
      style={styles.card}
      onPress={onPress}
    >
      <Row>
        <Pill hue="orange" icon="sparkles" label={countLabel} />
      </Row>
      <ThemedText variant="title" numberOfLines={1}>{`#${tag}`}</ThemedText>
      <ThemedText variant="caption" color="muted" numberOfLines={2}>
        {preview}
      </ThemedText>
    </Panel>
  );
}

interface Props {
  interests: string[];
  /** Newest first. */
  newMessages: Message[];
  /** Whether more new messages may lie beyond the loaded ones. */
  isPartial: boolean;
  onSelect: (tag: string) => void;
}

/** A card for each interest that has new messages, the busiest first. */
export function InterestHighlights({ interests, newMessages, isPartial, onSelect }: Props) {
  const highlights = interests
    .flatMap((tag) => {
      const matches = newMessages.filter(({ tags }) => tags.includes(tag));
      return matches[0] ? { tag, count: matches.length, newest: matches[0] } : [];
    })
    .sort((first, second) => second.count - first.count);
  if (highlights.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + CARD_GAP}
      decelerationRate="fast"
      contentContainerStyle={styles.cards}
    >
      {highlights.map(({ tag, count, newest }) => (
        <HighlightCard
          key={tag}
          tag={tag}
          countLabel={`${count}${isPartial ? '+' : ''} new`}
          newest={newest}
          onPress={() => onSelect(tag)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 18 },
  card: { width: CARD_WIDTH, gap: 6, padding: 12 },
});
