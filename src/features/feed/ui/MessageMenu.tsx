import { stripMentionMarks } from '@domain/mentions';
import { isGroupAdmin, type JoinedGroup } from '@/features/groups';
import { useBlockConfirmation, useDeleteConfirmation } from '@/features/moderation';
import { callFunction } from '@/shared/api/callables';
import { useAction } from '@/shared/hooks/useAction';
import { ActionSheet } from '@/shared/ui';
import { copyText } from '@/shared/utils/clipboard';
import type { MessageRowData } from '../model/feedRows';
import { useRowContext } from '../model/rowContext';

interface Props {
  group: JoinedGroup;
  row: MessageRowData;
  onOpenSheet: (kind: 'retag' | 'report') => void;
  onClose: () => void;
}

export function MessageMenu({ group, row: { message, job }, onOpenSheet, onClose }: Props) {
  const { userId, isThread, openThread } = useRowContext();
  const isSent = job === undefined || job.status === 'sent';
  const isOwn = message.authorId === userId;
  const canEdit = isSent && (isOwn || isGroupAdmin(group));
  const canPin = isSent && isGroupAdmin(group);
  const canReply = isSent && !isThread;
  const togglePin = useAction(() =>
    callFunction('pinMessage', { messageId: message.id, pinned: !message.pinned }),
  );
  const confirmDeletion = useDeleteConfirmation(message.id);
  const confirmBlock = useBlockConfirmation(message);
  return (
    <ActionSheet
      title={message.authorName}
      subtitle={message.text}
      onClose={onClose}
      actions={[
        canReply && {
          icon: 'return-down-forward',
          label: 'Reply in thread',
          onPress: () => openThread(message),
        },
        {
          icon: 'copy-outline',
          label: 'Copy text',
          onPress: () => copyText(stripMentionMarks(message.text)),
        },
        canEdit && {
          icon: 'pricetags-outline',
          label: 'Edit tags',
          onPress: () => onOpenSheet('retag'),
        },
        canPin && {
          icon: 'pin-outline',
          label: message.pinned ? 'Unpin' : 'Pin',
          onPress: togglePin.runAction,
        },
        !isOwn && { icon: 'flag-outline', label: 'Report', onPress: () => onOpenSheet('report') },
        !isOwn && { icon: 'ban-outline', label: 'Block this member', onPress: confirmBlock },
        canEdit && {
          icon: 'trash-outline',
          label: 'Delete',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
