import { compact } from 'es-toolkit';
import { Text, View } from 'react-native';
import { createStyleHook, GUTTER, TEXT_VARIANTS, TOUCH_TARGET } from '@/shared/theme';
import { Avatar } from '@/shared/ui';
import { formatClockTime } from '@/shared/utils/dates';
import type { MessageRowData } from '../model/feedRows';
import { useRowContext } from '../model/rowContext';
import { MessageBody } from './MessageBody';
import { MessageLinks } from './MessageLinks';

const AVATAR_INDENT = 48;

function formatStatus({ message, job }: MessageRowData): string {
  if (job?.status === 'queued') return 'Queued';
  return job?.status === 'failed' ? 'Failed' : formatClockTime(message.createdAt);
}

/** Uses plain Text elements, because every component in a row adds to the cost of scrolling. */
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
  const menuButtonProps = message.deletedAt === null && {
    role: 'button' as const,
    'aria-label': `${status}, from ${isOwn ? 'you' : message.authorName}. Message actions`,
    onPress: () => openMenu(row),
  };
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
        <Avatar name={message.authorName} size="chat" style={styles.avatar} />
      )}
      {isRunStart && heading !== '' && (
        <Text numberOfLines={1} style={styles.heading}>
          {heading}
        </Text>
      )}
      <View style={[styles.bodyLine, isOwn && styles.ownBodyLine]}>
        <MessageBody row={row} isOwn={isOwn} />
        <Text
          {...menuButtonProps}
          style={[styles.status, job?.status === 'failed' && styles.failed]}
        >
          {status}
        </Text>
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
  otherRow: { alignItems: 'flex-start', paddingLeft: GUTTER + AVATAR_INDENT },
  avatar: { position: 'absolute', top: 10, left: GUTTER },
  heading: { ...TEXT_VARIANTS.meta, marginBottom: 4, marginHorizontal: 4, color: palette.muted },
  bodyLine: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  ownBodyLine: { flexDirection: 'row-reverse' },
  status: {
    ...TEXT_VARIANTS.meta,
    flexShrink: 0,
    minWidth: TOUCH_TARGET,
    marginTop: -4,
    paddingTop: TOUCH_TARGET - TEXT_VARIANTS.meta.lineHeight,
    textAlign: 'center',
    color: palette.muted,
  },
  failed: { color: palette.red },
}));
