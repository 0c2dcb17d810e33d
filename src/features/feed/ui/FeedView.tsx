import { impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { getFeedKey, type Feed } from '@domain/feed';
import { getThreadId } from '@domain/message';
import { useChannels, type JoinedGroup } from '@/features/groups';
import { ReportSheet } from '@/features/moderation';
import { TagSheet } from '@/features/tags';
import { getContextParams, useStackNavigation } from '@/shared/navigation/routes';
import type { MessageRowData } from '../model/feedRows';
import { RowContext } from '../model/rowContext';
import { FeedList, type FeedListProps } from './FeedList';
import { MessageMenu } from './MessageMenu';
import { RetagSheet } from './RetagSheet';

type OpenSheet =
  { kind: 'menu' | 'retag' | 'report'; row: MessageRowData } | { kind: 'tag'; tag: string };

function getChannelLabel({ kind }: Feed, channelCount: number) {
  if (kind === 'tags' || kind === 'pinned') return 'contextLink';
  return (kind === 'all' || kind === 'city') && channelCount > 1 ? 'header' : 'none';
}

/** Any feed of a group, with the sheets that its rows open. */
export function FeedView({ group, ...list }: FeedListProps & { group: JoinedGroup }) {
  const navigation = useStackNavigation();
  const channels = useChannels(group.id);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  return (
    <RowContext
      value={{
        userId: group.membership.userId,
        channels,
        channelLabel: getChannelLabel(list.feed, channels.length),
        isThread: list.feed.kind === 'thread',
        highlightedId: typeof list.openAt === 'object' ? list.openAt.id : undefined,
        openMenu(row) {
          void impactAsync();
          setSheet({ kind: 'menu', row });
        },
        openTag: (tag) => setSheet({ kind: 'tag', tag }),
        openContext: (message) => navigation.push('MessageContext', getContextParams(message)),
        openThread(message) {
          const { groupId, channelId } = message;
          navigation.push('Thread', { groupId, channelId, parentId: getThreadId(message) });
        },
      }}
    >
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
