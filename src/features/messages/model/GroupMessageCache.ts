import { throttle } from 'es-toolkit';
import { getFeedKey, includesFeed, matchesFeed, type Feed } from '@domain/feed';
import { MAX_COMMIT_LAG_MS } from '@domain/limits';
import { comparePositions, type Message } from '@domain/message';
import type { MessageGateway } from '@/shared/services/MessageGateway';
import type { Unsubscribe } from '@/shared/services/observer';
import { applyChanges, joinHead, keepNewest, type MessageRange } from './messageRange';
import type { GroupPages, PageStorage } from './PageStorage';

const MAX_CACHED_FEEDS = 12;
const SAVE_INTERVAL_MS = 1000;

/** `hasGap` means that changes were missed, so every row outside a live head may be stale. */
type ChangeListener = (hasGap: boolean) => void;

interface Options {
  groupId: string;
  gateway: MessageGateway;
  pageStorage: PageStorage;
  /** The number of messages cached per feed, and the window of the change listener. */
  pageSize: number;
  onError: (error: unknown) => void;
}

/** The last page of each of a group's feeds, kept current by one listener on changed messages. */
export class GroupMessageCache {
  /** Settles when the stored pages have been loaded. Never rejects. */
  readonly restoration: Promise<void>;
  private state: GroupPages = { lastChangeAt: 0, pages: [] };
  // Retained so that they can be applied to a page whose fetch was in flight when they arrived.
  private readonly changesById = new Map<string, Message>();
  private readonly listeners = new Set<ChangeListener>();
  private unsubscribeFromChanges: Unsubscribe | null = null;
  private readonly scheduleSave = throttle(() => this.saveState(), SAVE_INTERVAL_MS);

  constructor(private readonly options: Options) {
    this.restoration = options.pageStorage.loadPages(options.groupId).then((storedState) => {
      if (storedState) this.state = storedState;
    }, options.onError);
  }

  /** Call after `restoration`. The server is listened to while there is any listener. */
  addChangeListener(listener: ChangeListener): Unsubscribe {
    const { gateway, groupId, pageSize, onError } = this.options;
    this.listeners.add(listener);
    this.unsubscribeFromChanges ??= gateway.subscribeToChanges(
      groupId,
      Math.max(0, this.state.lastChangeAt - MAX_COMMIT_LAG_MS * 1000),
      pageSize,
      {
        next: (changes) => this.handleChanges(changes),
        error: onError,
      },
    );
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size > 0) return;
      this.unsubscribeFromChanges?.();
      this.unsubscribeFromChanges = null;
      this.scheduleSave.flush();
    };
  }

  /** The feed's own page, or the matching part of a wider feed's page. */
  findRange(feed: Feed): MessageRange | null {
    const ranges = this.state.pages
      .filter((page) => includesFeed(page.feed, feed))
      .map(({ range }) => ({
        ...range,
        messages: range.messages.filter((message) => matchesFeed(feed, message)),
      }))
      .sort((first, second) => comparePositions(first.end, second.end));
    if (ranges.length === 0) return null;
    return ranges.reduce(
      (older, newer) =>
        joinHead(older, newer) ?? (newer.messages.length >= older.messages.length ? newer : older),
    );
  }

  findMessage(messageId: string): Message | undefined {
    const messages = this.state.pages.flatMap(({ range }) => range.messages);
    return this.changesById.get(messageId) ?? messages.find(({ id }) => id === messageId);
  }

  saveHead(feed: Feed, head: MessageRange): void {
    const { pages } = this.state;
    const previousPage = pages.find((page) => getFeedKey(page.feed) === getFeedKey(feed));
    const joinedRange = (previousPage && joinHead(previousPage.range, head)) ?? head;
    const range = this.applyKnownChanges(keepNewest(joinedRange, this.options.pageSize), feed);
    const otherPages = pages.filter((page) => page !== previousPage);
    this.updateState({ pages: [{ feed, range }, ...otherPages].slice(0, MAX_CACHED_FEEDS) });
  }

  applyKnownChanges(range: MessageRange, feed: Feed): MessageRange {
    return applyChanges(range, feed, [...this.changesById.values()]);
  }

  async clearPages(): Promise<void> {
    await this.restoration;
    this.changesById.clear();
    this.updateState({ pages: [] });
    this.scheduleSave.flush();
  }

  private handleChanges(latestFirst: Message[]): void {
    const { lastChangeAt, pages } = this.state;
    const isWindowFull = latestFirst.length >= this.options.pageSize;
    const hasGap = isWindowFull && (latestFirst.at(-1)?.changedAt ?? 0) >= lastChangeAt;
    if (hasGap) this.changesById.clear();
    for (const change of latestFirst) this.changesById.set(change.id, change);

    this.updateState({
      lastChangeAt: latestFirst[0]?.changedAt ?? lastChangeAt,
      pages: hasGap
        ? []
        : pages.map(({ feed, range }) => ({ feed, range: applyChanges(range, feed, latestFirst) })),
    });
    for (const listener of this.listeners) listener(hasGap);
  }

  private updateState(update: Partial<GroupPages>): void {
    this.state = { ...this.state, ...update };
    this.scheduleSave();
  }

  private saveState(): void {
    const { pageStorage, groupId, onError } = this.options;
    pageStorage.savePages(groupId, this.state).catch(onError);
  }
}
