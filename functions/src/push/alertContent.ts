import type { AlertData } from '@domain/alerts';
import type { Message } from '@domain/message';

// A code point takes at most 6 bytes in JSON. With the longest names and ids, this many keep both
// payloads under the 4,096 bytes that FCM and APNs accept.
const MAX_BODY_CODE_POINTS = 450;

export interface AlertContent {
  title: string;
  body: string;
  data: AlertData;
}

export function buildAlertContent(
  message: Message,
  groupName: string,
  level: AlertData['level'],
): AlertContent {
  const { id: messageId, groupId, channelId, createdAt } = message;
  const codePoints = [...`${message.authorName}: ${message.text}`];
  const ellipsis = codePoints.length > MAX_BODY_CODE_POINTS ? '…' : '';
  return {
    title: groupName,
    body: codePoints.slice(0, MAX_BODY_CODE_POINTS).join('') + ellipsis,
    data: { level, groupId, channelId, messageId, createdAt },
  };
}
