import { z } from 'zod';
import { create } from 'zustand';
import { formatPreview, type Message } from '@domain/message';
import { blockSchema, type Block } from '@domain/moderation';
import { useUserSession, type UserSession } from '@/shared/session/UserSession';
import { persistStore } from '@/shared/storage/persistStore';
import { reportError } from '@/shared/utils/reportError';
import { subscribeToBlocks } from '../api/blockDocuments';

export const BLOCKED_MESSAGE_TEXT = 'Message from a blocked member';

const blockStateSchema = z.object({ blocks: z.array(blockSchema) });

const useBlockStore = create<z.infer<typeof blockStateSchema>>(() => ({ blocks: [] }));

export async function startBlockSync(session: UserSession): Promise<void> {
  await persistStore(session, 'blocks', useBlockStore, blockStateSchema);
  session.addCleanup(
    subscribeToBlocks(session.userId, {
      next: (blocks) => useBlockStore.setState({ blocks }),
      error: reportError,
    }),
  );
}

export function useBlocks(): Block[] {
  return useBlockStore(({ blocks }) => blocks);
}

export function useIsBlocked(userId: string | undefined): boolean {
  return useBlocks().some(({ blockedId }) => blockedId === userId);
}

/** A message's one-line preview, withheld if its author is blocked. Null without a message. */
export function usePreview(message: Message | null | undefined): string | null {
  const { userId } = useUserSession();
  const isBlocked = useIsBlocked(message?.authorId);
  if (!message) return null;
  return isBlocked ? BLOCKED_MESSAGE_TEXT : formatPreview(message, userId);
}
