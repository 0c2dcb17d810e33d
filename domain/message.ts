import { difference } from 'es-toolkit';
import { z } from 'zod';
import { LIMITS } from './limits';
import { timestampSchema } from './primitives';
import { TAG_LIST_LIMITS } from './tagList';
import { parseTags } from './tags';
import { collapseWhitespace, formatNumber } from './text';

export const messageSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  channelId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  text: z.string(),
  tags: z.array(z.string()),
  mentions: z.array(z.string()),
  city: z.string().nullable(),
  cityKey: z.string().nullable(),
  parentId: z.string().nullable(),
  replyCount: z.int(),
  pinned: z.boolean(),
  pinnedBy: z.string().nullable(),
  createdAt: timestampSchema,
  changedAt: timestampSchema.nullable(),
  retaggedAt: timestampSchema.nullable(),
  deletedAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

/** The fields that the author chooses. */
export const messageInputSchema = messageSchema.pick({
  groupId: true,
  channelId: true,
  text: true,
  mentions: true,
  parentId: true,
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export type MessageAuthor = Pick<Message, 'authorId' | 'authorName' | 'city' | 'cityKey'>;

export const DELETED_MESSAGE_TEXT = 'Message deleted';

export function buildMessageFields(
  input: MessageInput,
  author: MessageAuthor,
): Omit<Message, 'id' | 'createdAt'> {
  return {
    ...input,
    ...author,
    tags: parseTags(input.text),
    replyCount: 0,
    pinned: false,
    pinnedBy: null,
    changedAt: null,
    retaggedAt: null,
    deletedAt: null,
  };
}

/** Returns user-facing text if the message exceeds a limit. */
export function validateMessageLimits(text: string, mentions: string[]): string | null {
  if (text.length > LIMITS.messageLength) {
    return `A message can have up to ${formatNumber(LIMITS.messageLength)} characters.`;
  }
  if (parseTags(text).length > LIMITS.tagsPerMessage) return TAG_LIST_LIMITS.messageTags.error;
  if (mentions.length > LIMITS.mentionsPerMessage) {
    return `A message can mention up to ${LIMITS.mentionsPerMessage} people.`;
  }
  return null;
}

/** The tags that were added by retagging and do not occur in the text. */
export function getAddedTags(message: Message): string[] {
  return message.retaggedAt === null ? [] : difference(message.tags, parseTags(message.text));
}

const PREVIEW_LENGTH = 200;

/** One line naming the author, or "You" if the author is `viewerId`. */
export function formatPreview(message: Message, viewerId?: string): string {
  if (message.deletedAt !== null) return DELETED_MESSAGE_TEXT;
  const author = message.authorId === viewerId ? 'You' : message.authorName;
  return `${author}: ${collapseWhitespace(message.text).slice(0, PREVIEW_LENGTH)}`;
}

/** A reply to a reply belongs to the thread of the original message. */
export function getThreadId(message: Message): string {
  return message.parentId ?? message.id;
}

/** A point in a feed's order. An empty `id` sorts before every message with that timestamp. */
export const positionSchema = messageSchema.pick({ createdAt: true, id: true });
export type Position = z.infer<typeof positionSchema>;

export function getPosition({ createdAt, id }: Position): Position {
  return { createdAt, id };
}

/** Sorts as Firestore does: by `createdAt`, then by document id. */
export function comparePositions(first: Position, second: Position): number {
  if (first.createdAt !== second.createdAt) return first.createdAt - second.createdAt;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}
