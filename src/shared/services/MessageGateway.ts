import type { Feed } from '@domain/feed';
import type { Message, MessageAuthor, MessageInput, Position } from '@domain/message';
import type { Observer, Unsubscribe } from './observer';

export type PageDirection = 'older' | 'newer';

/** The server's message store. Subscriptions emit server-confirmed results only. */
export interface MessageGateway {
  createMessageId(): string;
  /** Idempotent per `messageId`. Rejects if the server is unreachable. */
  sendMessage(messageId: string, input: MessageInput, author: MessageAuthor): Promise<void>;
  /** Up to `count` messages next to `from`, exclusive, in ascending order. */
  fetchPage(
    feed: Feed,
    direction: PageDirection,
    from: Position,
    count: number,
  ): Promise<Message[]>;
  /** The newest `count` messages, in ascending order. */
  subscribeToHead(feed: Feed, count: number, observer: Observer<Message[]>): Unsubscribe;
  /** The `count` most recently changed messages with `changedAt >= since`, latest change first. */
  subscribeToChanges(
    groupId: string,
    since: number,
    count: number,
    observer: Observer<Message[]>,
  ): Unsubscribe;
  subscribeToMessage(messageId: string, observer: Observer<Message | null>): Unsubscribe;
}
