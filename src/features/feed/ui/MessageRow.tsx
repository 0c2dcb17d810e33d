import { compact } from 'es-toolkit';
import { View } from 'react-native';
import { createStyleHook, GUTTER, TOUCH_TARGET } from '@/shared/theme';
import { Avatar, ThemedText, Touchable } from '@/shared/ui';
import { formatClockTime } from '@/shared/utils/dates';
import type { MessageRowData } from '../model/feedRows';
import { useRowContext } from '../model/rowContext';
import { MessageBody } from './MessageBody';
import { MessageLinks } from './MessageLinks';

const AVATAR_SIZE = 38;

function formatStatus({ message, job }: MessageRowData): string {
  if (job?.status === 'queued') return 'Queued';
  return job?.status === 'failed' ? 'Failed' : formatClockTime(message.createdAt);
}

export function MessageRow({ row }: { row: MessageRowData }) {
  const styles = useStyles();
  const { userId, channels, channelLabel, highlightedId, openMenu } = useRowContext();
  const { message, isRunStart, job } = row;
  const isOwn = message.authorId === userId;
  const channelName = channels.find(({ id }) => id === message.channelId)?.name ?? 'Channel';
  const heading = compact([
    !isOwn && message.authorName,
    channelLabel === 'header' && channelName,
  ]).join(' · ');
  const status = formatStatus(row);
  return (
    <View
      testID="message"
      style={[
        styles.row,
        isOwn ? styles.ownRow : styles.otherRow,
        isRunStart && styles.runStart,
        message.id === highlightedId && styles.highlighted,
      ]}
    >
      {isRunStart && !isOwn && (
        <Avatar name={message.authorName} size={AVATAR_SIZE} style={styles.avatar} />
      )}
      {isRunStart && heading !== '' && (
        <ThemedText variant="meta" color="muted" numberOfLines={1} style={styles.heading}>
          {heading}
        </ThemedText>
      )}
      <View style={[styles.bodyLine, isOwn && styles.ownBodyLine]}>
        <MessageBody row={row} isOwn={isOwn} />
        <Touchable
          aria-label={`${status}, from ${isOwn ? 'you' : message.authorName}. Message actions`}
          disabled={message.deletedAt !== null}
          onPress={() => openMenu(row)}
          style={styles.status}
        >
          <ThemedText variant="meta" color={job?.status === 'failed' ? 'red' : 'muted'}>
            {status}
          </ThemedText>
        </Touchable>
      </View>
      <MessageLinks row={row} channelName={channelName} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { paddingHorizontal: GUTTER, paddingVertical: 2 },
  runStart: { paddingTop: 10 },
  highlighted: { paddingBottom: 8, backgroundColor: palette.accentWash },
  ownRow: { alignItems: 'flex-end' },
  otherRow: { alignItems: 'flex-start', paddingLeft: GUTTER + AVATAR_SIZE + 10 },
  avatar: { position: 'absolute', top: 10, left: GUTTER },
  heading: { marginBottom: 4, marginHorizontal: 4 },
  bodyLine: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  ownBodyLine: { flexDirection: 'row-reverse' },
  status: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginTop: -4,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
}));
