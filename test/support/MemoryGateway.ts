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
    this.messages[index] = { ...this.messages[index], changedAt: ++this.clock, ...change };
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
    return this.addListener(observer, () => {
      // Stops at a full head, so that a benchmark is not charged for scanning the history.
      const head = [];
      for (let index = this.messages.length - 1; index >= 0 && head.length < count; index--) {
        if (matchesFeed(feed, this.messages[index])) head.unshift(this.messages[index]);
      }
      return head;
    });
  }

  subscribeToChanges(groupId, since, count, observer) {
    return this.addListener(observer, () =>
      this.messages
        .filter(({ changedAt }) => changedAt !== null && changedAt >= since)
        .filter((message) => message.groupId === groupId)
        .sort((first, second) => second.changedAt - first.changedAt)
        .slice(0, count),
    );
  }

  /** Like Firestore, emits only when the result has changed. */
  private addListener(observer, runQuery) {
    let previous;
    function emitSnapshot() {
      const result = runQuery();
      const isUnchanged =
        result.length === previous?.length &&
        result.every((message, index) => message === previous[index]);
      previous = result;
      if (!isUnchanged) observer.next(result);
    }
    this.listeners.add(emitSnapshot);
    Promise.resolve().then(
      () => this.isOnline && this.listeners.has(emitSnapshot) && emitSnapshot(),
    );
    return () => this.listeners.delete(emitSnapshot);
  }
}
