import { matchesFeed } from '@domain/feed';
import { buildMessageFields, comparePositions } from '@domain/message';

/** An in-memory MessageGateway that answers immediately. */
export class MemoryGateway {
  messages = [];
  clock = 1;
  isOnline = true;
  private idCount = 0;
  private listeners = new Set();

  createMessageId() {
    // Scrambled, so that id order differs from insertion order among equal timestamps.
    return `m${(++this.idCount * 7919) % 1_000_003}`;
  }

  addMessage(message) {
    this.messages.splice(
      this.messages.findLastIndex((other) => comparePositions(other, message) < 0) + 1,
      0,
      message,
    );
  }

  changeMessage(index, change) {
    this.messages[index] = { ...this.messages[index], ...change, changedAt: ++this.clock };
  }

  notifyListeners() {
    if (this.isOnline) [...this.listeners].forEach((emitSnapshot) => emitSnapshot());
  }

  selectFeed(feed) {
    return this.messages.filter((message) => matchesFeed(feed, message));
  }

  async sendMessage(id, input, author) {
    if (this.messages.some((message) => message.id === id)) return;
    this.addMessage({ ...buildMessageFields(input, author), id, createdAt: ++this.clock });
    this.notifyListeners();
  }

  async fetchPage(feed, direction, from, count) {
    const messages = this.selectFeed(feed);
    return direction === 'older'
      ? messages.filter((message) => comparePositions(message, from) < 0).slice(-count)
      : messages.filter((message) => comparePositions(message, from) > 0).slice(0, count);
  }

  subscribeToHead(feed, count, observer) {
    return this.addListener(() => observer.next(this.selectFeed(feed).slice(-count)));
  }

  subscribeToChanges(groupId, since, count, observer) {
    return this.addListener(() => {
      const changes = this.messages.filter(
        (message) =>
          message.groupId === groupId && message.changedAt !== null && message.changedAt >= since,
      );
      observer.next(
        changes.sort((first, second) => second.changedAt - first.changedAt).slice(0, count),
      );
    });
  }

  private addListener(emitSnapshot) {
    this.listeners.add(emitSnapshot);
    Promise.resolve().then(
      () => this.isOnline && this.listeners.has(emitSnapshot) && emitSnapshot(),
    );
    return () => this.listeners.delete(emitSnapshot);
  }
}
