import { Pressable } from 'react-native';
import { usePreview } from '@/features/moderation';
import { createStyleHook, RADII } from '@/shared/theme';
import { Icon, Row, ThemedText } from '@/shared/ui';
import type { MessageRowData } from '../model/feedRows';
import { useRowContext } from '../model/rowContext';
import { usePlaceholderText } from './MessageExcerpt';
import { MessageText } from './MessageText';
import { RowLink } from './RowLink';

export function MessageBody({ row, isOwn }: { row: MessageRowData; isOwn: boolean }) {
  const styles = useStyles();
  const { isThread, openMenu, openTag, openThread } = useRowContext();
  const { message, parent } = row;
  const placeholderText = usePlaceholderText(message);
  const parentPreview = usePreview(parent);
  const shape = [styles.bubble, isOwn ? styles.ownCorner : styles.otherCorner];

  if (placeholderText !== null) {
    return (
      <ThemedText color="muted" style={[shape, styles.placeholder]}>
        {placeholderText}
      </ThemedText>
    );
  }

  const isOnFill = isOwn && !message.pinned;
  const handleLongPress = () => openMenu(row);
  return (
    // Not an accessibility element, so that its links stay reachable. The time opens the same menu.
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID="message-body"
      onLongPress={handleLongPress}
      style={[shape, isOnFill && styles.own, message.pinned && styles.pinned]}
    >
      {message.pinned && (
        <Row gap={4} style={styles.pinLabel}>
          <Icon name="pin" size={12} color="amber" />
          <ThemedText variant="badge" color="amber">
            Pinned
          </ThemedText>
        </Row>
      )}
      {message.parentId !== null && !isThread && (
        <RowLink
          icon="return-down-forward"
          label={parentPreview ?? 'Replied in a thread'}
          color={isOnFill ? 'onFill' : 'muted'}
          onPress={() => openThread(message)}
        />
      )}
      <MessageText
        message={message}
        isOnFill={isOnFill}
        onTagPress={openTag}
        onLongPress={handleLongPress}
      />
    </Pressable>
  );
}

const useStyles = createStyleHook((palette) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.message,
    backgroundColor: palette.quietFill,
  },
  ownCorner: { borderBottomRightRadius: 4 },
  otherCorner: { borderBottomLeftRadius: 4 },
  own: { backgroundColor: palette.accentFill },
  pinned: { backgroundColor: palette.pinnedFill },
  pinLabel: { marginBottom: 4 },
  placeholder: {
    fontStyle: 'italic',
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.page,
  },
}));
