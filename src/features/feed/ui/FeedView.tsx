import { impactAsync } from 'expo-haptics';
import { useMemo, useState } from 'react';
import { getFeedKey, type Feed } from '@domain/feed';
import { getThreadId } from '@domain/message';
import { useChannels, type JoinedGroup } from '@/features/groups';
import { ReportSheet } from '@/features/moderation';
import { TagSheet } from '@/features/tags';
import { getContextParams, useStackNavigation } from '@/shared/navigation/routes';
import { useUserSession } from '@/shared/session/UserSession';
import type { MessageRowData } from '../model/feedRows';
import { RowContext, type RowContextValue } from '../model/rowContext';
import { FeedList, type FeedListProps } from './FeedList';
import { MessageMenu } from './MessageMenu';
import { RetagSheet } from './RetagSheet';

type OpenSheet =
  { kind: 'menu' | 'retag' | 'report'; row: MessageRowData } | { kind: 'tag'; tag: string };

function getChannelLabel(kind: Feed['kind'], channelCount: number) {
  if (kind === 'tags' || kind === 'pinned') return 'contextLink';
  return (kind === 'all' || kind === 'city') && channelCount > 1 ? 'header' : 'none';
}

/** Memoized on primitives, because a new value renders every mounted row. */
function useRowContextValue(
  { feed: { groupId, kind }, openAt }: FeedListProps,
  openSheet: (sheet: OpenSheet) => void,
) {
  const { userId } = useUserSession();
  const navigation = useStackNavigation();
  const channels = useChannels(groupId);
  const highlightedId = typeof openAt === 'object' ? openAt.id : undefined;
  return useMemo(
    (): RowContextValue => ({
      userId,
      channels,
      highlightedId,
      channelLabel: getChannelLabel(kind, channels.length),
      isThread: kind === 'thread',
      openMenu(row) {
        void impactAsync();
        openSheet({ kind: 'menu', row });
      },
      openTag: (tag) => openSheet({ kind: 'tag', tag }),
      openContext: (message) => navigation.push('MessageContext', getContextParams(message)),
      openThread: (message) =>
        navigation.push('Thread', {
          groupId,
          channelId: message.channelId,
          parentId: getThreadId(message),
        }),
    }),
    [userId, channels, highlightedId, groupId, kind, navigation, openSheet],
  );
}

/** Any feed of a group, with the sheets that its rows open. */
export function FeedView({ group, ...list }: FeedListProps & { group: JoinedGroup }) {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const rowContext = useRowContextValue(list, setSheet);
  const closeSheet = () => setSheet(null);
  return (
    <RowContext value={rowContext}>
      <FeedList key={`${getFeedKey(list.feed)}:${list.readScope}`} {...list} />
      {sheet?.kind === 'menu' && (
        <MessageMenu
          group={group}
          row={sheet.row}
          onOpenSheet={(kind) => setSheet({ kind, row: sheet.row })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'retag' && <RetagSheet message={sheet.row.message} onClose={closeSheet} />}
      {sheet?.kind === 'report' && (
        <ReportSheet messageId={sheet.row.message.id} onClose={closeSheet} />
      )}
      {sheet?.kind === 'tag' && <TagSheet group={group} tag={sheet.tag} onClose={closeSheet} />}
    </RowContext>
  );
}
