import { z } from 'zod';
import type { Membership, NotificationPreferences } from './group';
import type { Message } from './message';
import { timestampSchema } from './primitives';

export type AlertLevel = 'loud' | 'silent' | 'none';

export interface AlertRecipient
  extends NotificationPreferences, Pick<Membership, 'userId' | 'interests'> {
  hasBlockedAuthor: boolean;
  followsThread: boolean;
}

function concernsRecipient(message: Message, recipient: AlertRecipient): boolean {
  return (
    message.mentions.includes(recipient.userId) ||
    recipient.followsThread ||
    (recipient.notifyRelevant && message.tags.some((tag) => recipient.interests.includes(tag)))
  );
}

/** The alert policy. `parentTags` are those of the message replied to, or empty. */
export function decideAlertLevel(
  message: Message,
  parentTags: string[],
  recipient: AlertRecipient,
): AlertLevel {
  const { userId, notifyMode, silencedTags, hasBlockedAuthor } = recipient;
  if (message.authorId === userId || hasBlockedAuthor || notifyMode === 'off') return 'none';
  if (notifyMode === 'mentions' && !concernsRecipient(message, recipient)) return 'none';
  const tags = message.tags.length > 0 ? message.tags : parentTags;
  return tags.length > 0 && tags.every((tag) => silencedTags.includes(tag)) ? 'silent' : 'loud';
}

/** Travels with each push. It carries the policy's decision, which the foreground handler obeys. */
export const alertDataSchema = z.object({
  level: z.enum(['loud', 'silent']),
  groupId: z.string(),
  channelId: z.string(),
  messageId: z.string(),
  createdAt: timestampSchema,
});
export type AlertData = z.infer<typeof alertDataSchema>;

/** Android fixes a channel's importance when the channel is created, so these ids are permanent. */
export const ANDROID_CHANNEL_IDS = { loud: 'messages', silent: 'silenced' } as const;

export const deviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  // An APNs token becomes part of a request path.
  token: z.string().regex(/^[\w:-]{16,512}$/, 'Invalid device token'),
});
export type Device = z.infer<typeof deviceSchema>;
