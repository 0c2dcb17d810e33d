import { stripMentionMarks } from '@domain/mentions';
import { isGroupAdmin, type JoinedGroup } from '@/features/groups';
import { callFunction } from '@/shared/api/callables';
import { useAction } from '@/shared/hooks/useAction';
import { ActionSheet, requestConfirmation } from '@/shared/ui';
import { copyText } from '@/shared/utils/clipboard';
import type { MessageRowData } from '../model/feedRows';
import { useRowContext } from '../model/rowContext';

interface Props {
  group: JoinedGroup;
  row: MessageRowData;
  onRetag: () => void;
  onClose: () => void;
}

export function MessageMenu({ group, row: { message, job }, onRetag, onClose }: Props) {
  const { userId, isThread, openThread } = useRowContext();
  const isSent = job === undefined || job.status === 'sent';
  const canEdit = isSent && (message.authorId === userId || isGroupAdmin(group));
  const togglePin = useAction(() =>
    callFunction('pinMessage', { messageId: message.id, pinned: !message.pinned }),
  );
  const deleteMessage = useAction(() => callFunction('deleteMessage', { messageId: message.id }));

  function confirmDeletion() {
    requestConfirmation({
      title: 'Delete this message?',
      text: 'Everyone will see “Message deleted” in its place.',
      confirmLabel: 'Delete message',
      isDestructive: true,
      onConfirm: deleteMessage.run,
    });
  }

  return (
    <ActionSheet
      title={message.authorName}
      subtitle={message.text}
      onClose={onClose}
      actions={[
        isSent &&
          !isThread && {
            icon: 'return-down-forward',
            label: 'Reply in thread',
            onPress: () => openThread(message),
          },
        {
          icon: 'copy-outline',
          label: 'Copy text',
          onPress: () => copyText(stripMentionMarks(message.text)),
        },
        canEdit && { icon: 'pricetags-outline', label: 'Edit tags', onPress: onRetag },
        isSent &&
          isGroupAdmin(group) && {
            icon: 'pin-outline',
            label: message.pinned ? 'Unpin' : 'Pin',
            onPress: togglePin.run,
          },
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
