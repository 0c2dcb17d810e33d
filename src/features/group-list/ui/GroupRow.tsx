import { compact } from 'es-toolkit';
import type { JoinedGroup } from '@/features/groups';
import { useSendJobs } from '@/features/messages';
import { usePreview } from '@/features/moderation';
import { useGroupUnread } from '@/features/unread';
import { useStackNavigation } from '@/shared/navigation/routes';
import { createStyleHook, GUTTER } from '@/shared/theme';
import {
  Avatar,
  Column,
  formatUnreadCount,
  Icon,
  Pill,
  Row,
  ThemedText,
  Touchable,
  UnreadCount,
} from '@/shared/ui';
import { formatRecency } from '@/shared/utils/dates';

export function GroupRow({ group }: { group: JoinedGroup }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { lastMessage, allCount, relevantCount } = useGroupUnread(group.id, (unread) => unread);
  const hasFailedSend = useSendJobs().some(
    ({ status, input }) => status === 'failed' && input.groupId === group.id,
  );
  const preview =
    usePreview(lastMessage) ?? (lastMessage === null ? 'No messages yet' : 'Loading…');
  const spokenLabel = compact([
    group.name,
    relevantCount > 0 && `${formatUnreadCount(relevantCount)} relevant`,
    allCount > 0 && `${formatUnreadCount(allCount)} unread`,
    group.pinCount > 0 && 'has pinned messages',
    hasFailedSend && 'a message was not sent',
    preview,
  ]).join(', ');
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => navigation.navigate('GroupChat', { groupId: group.id })}
      style={styles.row}
    >
      <Avatar isFilled name={group.name} size="list" />
      <Column fill gap={4}>
        <Row>
          <Row fill gap={6}>
            <ThemedText variant="title" numberOfLines={1}>
              {group.name}
            </ThemedText>
            {group.pinCount > 0 && <Icon name="pin" size={14} color="accent" />}
          </Row>
          {lastMessage && (
            <ThemedText variant="meta" color="muted">
              {formatRecency(lastMessage.createdAt)}
            </ThemedText>
          )}
        </Row>
        {group.roleLabel !== null && (
          <Row>
            <Pill icon="calendar-outline" label={group.roleLabel} />
          </Row>
        )}
        <Row gap={6}>
          <Column fill>
            <ThemedText color="muted" numberOfLines={1}>
              {preview}
            </ThemedText>
          </Column>
          {hasFailedSend && <Pill label="Not sent" hue="red" />}
          <UnreadCount count={relevantCount} kind="accent" />
          <UnreadCount count={allCount} kind="neutral" />
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: GUTTER,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
}));
