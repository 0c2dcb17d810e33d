import { StyleSheet, View } from 'react-native';
import type { Message } from '@domain/message';
import { formatCount } from '@domain/text';
import { MessageExcerpt } from '@/features/feed';
import { useJoinedGroup } from '@/features/groups';
import { getContextParams, useStackNavigation } from '@/shared/navigation/routes';
import { GUTTER } from '@/shared/theme';
import { Avatar, Column, Icon, Panel, Pill, Row, ThemedText } from '@/shared/ui';
import { formatRecency } from '@/shared/utils/dates';

export function DigestCard({ message, isNew }: { message: Message; isNew: boolean }) {
  const navigation = useStackNavigation();
  const groupName = useJoinedGroup(message.groupId)?.name ?? '';
  return (
    <View style={styles.slot}>
      <Panel
        testID="digest-card"
        onPress={() => navigation.push('MessageContext', getContextParams(message))}
      >
        <Row>
          <Avatar isFilled name={groupName} size="card" />
          <Column fill>
            <ThemedText variant="title" numberOfLines={1}>
              {groupName}
            </ThemedText>
          </Column>
          {isNew && <Pill label="New" hue="orange" />}
          <ThemedText variant="meta" color="muted">
            {formatRecency(message.createdAt)}
          </ThemedText>
        </Row>
        <View>
          <MessageExcerpt message={message} numberOfLines={6} />
        </View>
        <Row gap={6} style={styles.footer}>
          <Icon name="person-outline" size={14} color="muted" />
          <Column fill>
            <ThemedText variant="chip" color="muted" numberOfLines={1}>
              {message.authorName}
            </ThemedText>
          </Column>
          {message.replyCount > 0 && (
            <ThemedText variant="label" color="orange">
              {formatCount(message.replyCount, 'reply', 'replies')}
            </ThemedText>
          )}
          <Icon name="chevron-forward" size={16} color="hint" />
        </Row>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: GUTTER, paddingVertical: 6 },
  footer: { marginTop: 4 },
});
