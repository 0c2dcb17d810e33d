import { StyleSheet } from 'react-native';
import type { Message } from '@domain/message';
import { MessageExcerpt } from '@/features/feed';
import { getContextParams, useStackNavigation } from '@/shared/navigation/routes';
import { GUTTER } from '@/shared/theme';
import { Avatar, Column, Icon, Panel, Row, ThemedText } from '@/shared/ui';
import { formatRecency } from '@/shared/utils/dates';

export function ThreadParent({ message }: { message: Message }) {
  const navigation = useStackNavigation();
  return (
    <Panel
      testID="thread-parent"
      style={styles.panel}
      onPress={() => navigation.push('MessageContext', getContextParams(message))}
    >
      <Row gap={10}>
        <Avatar name={message.authorName} size="reply" />
        <Column fill>
          <ThemedText variant="strong" numberOfLines={1}>
            {message.authorName}
          </ThemedText>
          <ThemedText variant="meta" color="muted">
            {formatRecency(message.createdAt)}
          </ThemedText>
        </Column>
        <Icon name="chevron-forward" color="hint" />
      </Row>
      <MessageExcerpt message={message} numberOfLines={4} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: GUTTER, marginVertical: 4, padding: 12 },
});
