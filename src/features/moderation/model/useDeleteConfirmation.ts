import { callFunction, refreshCallable } from '@/shared/api/callables';
import { useAction } from '@/shared/hooks/useAction';
import { requestConfirmation } from '@/shared/ui';

export function useDeleteConfirmation(messageId: string): () => void {
  const deletion = useAction(async () => {
    await callFunction('deleteMessage', { messageId });
    await refreshCallable('listReports');
  });
  return () =>
    requestConfirmation({
      title: 'Delete this message?',
      text: 'Everyone will see “Message deleted” in its place.',
      confirmLabel: 'Delete message',
      isDestructive: true,
      onConfirm: deletion.runAction,
    });
}
