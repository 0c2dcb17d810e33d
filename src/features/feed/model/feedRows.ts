import { endOfDay } from 'date-fns/endOfDay';
import { comparePositions, type Message, type Position } from '@domain/message';
import { convertToDate, convertToTimestamp } from '@domain/primitives';
import type { OutgoingMessage, SendJob } from '@/features/messages';

const MAX_RUN_GAP = 10 * 60 * 1_000_000;

export interface MessageRowData {
  kind: 'message';
  key: string;
  message: Message;
  /** The first of a sender's consecutive messages carries the avatar and the name. */
  isRunStart: boolean;
  /** The message replied to, if it is loaded. */
  parent: Message | undefined;
  /** Present until the server delivers the message. */
  job: SendJob | undefined;
}

export type FeedRow =
  | MessageRowData
  | { kind: 'day'; key: string; timestamp: number }
  | { kind: 'unreadDivider'; key: string };

export const UNREAD_DIVIDER_KEY = 'unread-divider';

interface Options {
  messages: Message[];
  outgoing: OutgoingMessage[];
  firstUnread: Position | null;
  /** Ids that keep their header when older messages load above them, so their height is stable. */
  pageStartIds: string[];
}

function continuesRun(previous: Message, message: Message): boolean {
  return (
    previous.authorId === message.authorId &&
    previous.channelId === message.channelId &&
    message.createdAt - previous.createdAt < MAX_RUN_GAP
  );
}

export function buildFeedRows({
  messages,
  outgoing,
  firstUnread,
  pageStartIds,
}: Options): FeedRow[] {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  const firstUnreadMessage =
    firstUnread && messages.find((message) => comparePositions(message, firstUnread) >= 0);
  const rows: FeedRow[] = [];
  let previous: Message | undefined;
  let nextDayAt = 0;

  function addMessage(message: Message, job?: SendJob) {
    if (message.createdAt >= nextDayAt) {
      nextDayAt = convertToTimestamp(endOfDay(convertToDate(message.createdAt))) + 1000;
      rows.push({ kind: 'day', key: `day-${message.id}`, timestamp: message.createdAt });
    }
    if (message === firstUnreadMessage)
      rows.push({ kind: 'unreadDivider', key: UNREAD_DIVIDER_KEY });

    const followsMessage = rows.at(-1)?.kind === 'message' && !pageStartIds.includes(message.id);
    const isRunStart = !previous || !followsMessage || !continuesRun(previous, message);
    const parent = message.parentId === null ? undefined : messagesById.get(message.parentId);
    rows.push({ kind: 'message', key: message.id, message, isRunStart, parent, job });
    previous = message;
  }

  for (const message of messages) addMessage(message);
  for (const { message, job } of outgoing) {
    if (!messagesById.has(message.id)) addMessage(message, job);
  }
  return rows;
}

/** Compares two rows with the same key. Other kinds of row are determined by their key. */
export function areRowsEqual(first: FeedRow, second: FeedRow): boolean {
  if (first.kind !== 'message' || second.kind !== 'message') return first.key === second.key;
  return (
    first.message === second.message &&
    first.isRunStart === second.isRunStart &&
    first.parent === second.parent &&
    first.job === second.job
  );
}
