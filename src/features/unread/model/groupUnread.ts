import { z } from 'zod';
import { messageSchema } from '@domain/message';
import { createCursors, readCursorsSchema } from '@domain/unread';

export const groupUnreadSchema = z.object({
  /** Undefined until the server has answered, and null in a group without messages. */
  lastMessage: messageSchema.nullish(),
  cursors: readCursorsSchema,
  allCount: z.int(),
  relevantCount: z.int(),
  /** Messages that retagging made relevant and that have not been seen since, oldest retag first. */
  unseenRetags: z.array(messageSchema),
});
export type GroupUnread = z.infer<typeof groupUnreadSchema>;

export function createGroupUnread(joinedAt: number): GroupUnread {
  return {
    cursors: createCursors(joinedAt),
    allCount: 0,
    relevantCount: 0,
    unseenRetags: [],
  };
}

/** The retagged messages that lie behind the Relevant cursor, where no unread count covers them. */
export function getNewlyTagged({ unseenRetags, cursors }: GroupUnread) {
  return unseenRetags.filter(
    ({ createdAt, retaggedAt }) =>
      createdAt <= cursors.relevantReadAt && (retaggedAt ?? 0) > cursors.retagReadAt,
  );
}
