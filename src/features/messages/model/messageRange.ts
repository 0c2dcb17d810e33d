import { z } from 'zod';
import { matchesFeed, type Feed } from '@domain/feed';
import {
  comparePositions,
  getPosition,
  messageSchema,
  positionSchema,
  type Message,
  type Position,
} from '@domain/message';

/** Every message of a feed from `start` to `end`, both inclusive, in ascending order. */
export const messageRangeSchema = z.object({
  messages: z.array(messageSchema),
  start: positionSchema,
  end: positionSchema,
});
export type MessageRange = z.infer<typeof messageRangeSchema>;

const FEED_START: Position = { createdAt: 0, id: '' };

function isBefore(first: Position, second: Position): boolean {
  return comparePositions(first, second) < 0;
}

function getEarlier(first: Position, second: Position): Position {
  return isBefore(first, second) ? first : second;
}

/** A page that is not full has reached the start of the feed. */
function getPageStart(page: Message[], pageSize: number): Position {
  const [oldest] = page;
  return oldest && page.length >= pageSize ? getPosition(oldest) : FEED_START;
}

export function hasOlderMessages(range: MessageRange): boolean {
  return isBefore(FEED_START, range.start);
}

/** Whether no message from `timestamp` to the end of the range can be missing. */
export function reachesBackTo(range: MessageRange, timestamp: number): boolean {
  return !isBefore({ createdAt: timestamp, id: '' }, range.start);
}

export function createHeadRange(newestMessages: Message[], pageSize: number): MessageRange {
  return {
    messages: newestMessages,
    start: getPageStart(newestMessages, pageSize),
    end: getPosition(newestMessages.at(-1) ?? FEED_START),
  };
}

/** `page` must have been fetched backwards from a position inside `range`. */
export function prependPage(range: MessageRange, page: Message[], pageSize: number): MessageRange {
  return {
    messages: [...page.filter((message) => isBefore(message, range.start)), ...range.messages],
    start: getEarlier(getPageStart(page, pageSize), range.start),
    end: range.end,
  };
}

/** `page` must have been fetched forwards from `range.end`. */
export function appendPage(range: MessageRange, page: Message[]): MessageRange {
  return {
    ...range,
    messages: [...range.messages, ...page],
    end: getPosition(page.at(-1) ?? range.end),
  };
}

/** Null if messages may lie between the two. From `head.start` onwards, `head` is authoritative. */
export function joinHead(range: MessageRange, head: MessageRange): MessageRange | null {
  if (isBefore(range.end, head.start)) return null;
  return {
    messages: [
      ...range.messages.filter((message) => isBefore(message, head.start)),
      ...head.messages,
    ],
    start: getEarlier(range.start, head.start),
    end: head.end,
  };
}

export function keepNewest(range: MessageRange, count: number): MessageRange {
  if (range.messages.length <= count) return range;
  const messages = range.messages.slice(-count);
  return { ...range, messages, start: getPageStart(messages, count) };
}

/** Updates, inserts or removes each changed message that lies inside the range. */
export function applyChanges(range: MessageRange, feed: Feed, changes: Message[]): MessageRange {
  let { messages } = range;
  for (const change of changes) {
    if (isBefore(change, range.start) || isBefore(range.end, change)) continue;
    const current = messages.find(({ id }) => id === change.id);
    if (current && (current.changedAt ?? 0) >= (change.changedAt ?? 0)) continue;
    if (current) messages = messages.filter((message) => message !== current);
    if (matchesFeed(feed, change)) messages = [...messages, change].sort(comparePositions);
  }
  return messages === range.messages ? range : { ...range, messages };
}
