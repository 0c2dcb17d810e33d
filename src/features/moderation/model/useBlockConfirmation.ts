import type { Message } from '@domain/message';
import { useAction } from '@/shared/hooks/useAction';
import { useUserSession } from '@/shared/session/UserSession';
import { requestConfirmation } from '@/shared/ui';
import { blockMember } from '../api/blockDocuments';

export function useBlockConfirmation({ authorId, authorName }: Message): () => void {
  const { userId } = useUserSession();
  const block = useAction(() =>
    blockMember(userId, { blockedId: authorId, blockedName: authorName }),
  );
  return () =>
    requestConfirmation({
      title: `Block ${authorName}?`,
      text: "Their messages are collapsed in all your groups and never alert you. They aren't told.",
      confirmLabel: 'Block',
      isDestructive: true,
      onConfirm: block.runAction,
    });
}
