import { z } from 'zod';
import { getAddedTags, type Message } from './message';
import { timestampSchema } from './primitives';

export const readCursorsSchema = z.object({
  /** `createdAt` of the last message read in All. */
  allReadAt: timestampSchema,
  /** `createdAt` of the last message read in Relevant. */
  relevantReadAt: timestampSchema,
  /** `retaggedAt` of the last retagged message that was seen or dismissed. */
  retagReadAt: timestampSchema,
});
export type ReadCursors = z.infer<typeof readCursorsSchema>;
/** The feeds that have their own cursor and unread count. */
export type UnreadScope = 'all' | 'relevant';

export function createCursors(joinedAt: number): ReadCursors {
  return { allReadAt: joinedAt, relevantReadAt: joinedAt, retagReadAt: joinedAt };
}

/** Cursors only move forward, so merging takes the maximum of each. */
export function mergeCursors(current: ReadCursors, update: Partial<ReadCursors>): ReadCursors {
  return {
    allReadAt: Math.max(current.allReadAt, update.allReadAt ?? 0),
    relevantReadAt: Math.max(current.relevantReadAt, update.relevantReadAt ?? 0),
    retagReadAt: Math.max(current.retagReadAt, update.retagReadAt ?? 0),
  };
}

export function isUnread(message: Message, userId: string, readAt: number): boolean {
  return message.createdAt > readAt && message.authorId !== userId && message.deletedAt === null;
}

/**
 * Whether retagging made `message`, which matches `interests`, relevant. If no tag lies outside
 * the text, the retag restored a removed one, and the member may have missed the message meanwhile.
 */
export function isRelevantByRetag(message: Message, interests: string[]): boolean {
  const addedTags = getAddedTags(message);
  return addedTags.length === 0 || addedTags.some((tag) => interests.includes(tag));
}
