import { createStore } from 'zustand/vanilla';
import type { Feed } from '@domain/feed';
import { comparePositions, getPosition, type Message, type Position } from '@domain/message';
import type { MessageGateway, PageDirection } from '@/shared/services/MessageGateway';
import { subscribeThrottled, type Unsubscribe } from '@/shared/services/observer';
import type { GroupMessageCache } from './GroupMessageCache';
import {
  appendPage,
  createHeadRange,
  hasOlderMessages,
  joinHead,
  keepNewest,
  prependPage,
  reachesBackTo,
  type MessageRange,
} from './messageRange';
import { INITIAL_TIMELINE_STATE, type Anchor, type PageStatus } from './timelineState';

const MAX_PAGES_AT_HEAD = 20;
const PAGES_AFTER_TRIM = 4;

interface Options {
  feed: Feed;
  pageSize: number;
  gateway: MessageGateway;
  cache: GroupMessageCache;
  /** Called whenever the timeline opens or reloads. Null opens at the newest message. */
  getAnchor: () => Anchor | null;
  onHeadReceived: (messages: Message[]) => void;
}

function findTarget(range: MessageRange, anchor: Anchor | null): Position | null {
  const message = anchor && range.messages.find(anchor.isTarget);
  return message ? getPosition(message) : null;
}

/** One gapless range of a feed. It pages in both directions and joins the live head on overlap. */
export class Timeline {
  readonly store = createStore(() => INITIAL_TIMELINE_STATE);
  private head: MessageRange | null = null;
  private unsubscribeFromHead: Unsubscribe | null = null;
  private isOpening = false;
  /** Incremented to discard the results of requests in flight. */
  private generation = 0;

  constructor(private readonly options: Options) {
    this.showCachedRange();
  }

  startListening(): Unsubscribe {
    const { cache } = this.options;
    let isStopped = false;
    let removeChangeListener: Unsubscribe | undefined;
    void cache.restoration.then(() => {
      if (isStopped) return;
      this.showCachedRange();
      removeChangeListener = cache.addChangeListener((hasGap) => this.handleChanges(hasGap));
      this.subscribeToHead();
    });
    return () => {
      isStopped = true;
      removeChangeListener?.();
      this.unsubscribeFromHead?.();
    };
  }

  async loadPage(direction: PageDirection): Promise<void> {
    const { gateway, feed, pageSize } = this.options;
    const { range, isSynced, hasNewer, pageStatus } = this.store.getState();
    if (!range || !isSynced || pageStatus[direction] === 'loading') return;
    if (direction === 'older' ? !hasOlderMessages(range) : !hasNewer) return;

    const { generation } = this;
    const from = direction === 'older' ? range.start : range.end;
    this.setPageStatus(direction, 'loading');
    try {
      const page = await gateway.fetchPage(feed, direction, from, pageSize);
      if (generation !== this.generation) return;
      this.addPage(direction, from, page);
      this.setPageStatus(direction, 'idle');
    } catch {
      if (generation === this.generation) this.setPageStatus(direction, 'failed');
    }
  }

  jumpToLatest(): void {
    if (this.store.getState().hasNewer) void this.openAt(null);
  }

  /** Call while the newest message is on screen. It bounds the range of a chat that stays open. */
  trimOlderMessages(): void {
    const { pageSize } = this.options;
    const { range, hasNewer, pageStatus } = this.store.getState();
    if (!range || hasNewer || pageStatus.older === 'loading') return;
    if (range.messages.length > pageSize * MAX_PAGES_AT_HEAD)
      this.store.setState({ range: keepNewest(range, pageSize * PAGES_AFTER_TRIM) });
  }

  /** Repeats whichever requests failed. */
  retryRequests(): void {
    const { error, pageStatus } = this.store.getState();
    if (error !== null) this.subscribeToHead();
    if (pageStatus.older === 'failed') void this.loadPage('older');
    if (pageStatus.newer === 'failed') void this.loadPage('newer');
  }

  private showCachedRange(): void {
    const { cache, feed, getAnchor } = this.options;
    const range = this.store.getState().range ? null : cache.findRange(feed);
    if (range) this.store.setState({ range, target: findTarget(range, getAnchor()) });
  }

  private subscribeToHead(): void {
    const { gateway, feed, pageSize } = this.options;
    this.unsubscribeFromHead?.();
    if (this.store.getState().error !== null) this.store.setState({ error: null });
    this.unsubscribeFromHead = subscribeThrottled<Message[]>(
      (observer) => gateway.subscribeToHead(feed, pageSize, observer),
      {
        next: (messages) => this.handleHead(messages),
        error: (error) => this.store.setState({ error }),
      },
    );
  }

  private handleHead(messages: Message[]): void {
    const { cache, feed, pageSize, getAnchor, onHeadReceived } = this.options;
    const { range, isSynced } = this.store.getState();
    this.head = createHeadRange(messages, pageSize);
    cache.saveHead(feed, this.head);
    if (isSynced && range) this.store.setState(this.reconcileRange(range));
    else if (!this.isOpening) void this.openAt(getAnchor());
    onHeadReceived(messages);
  }

  private handleChanges(hasGap: boolean): void {
    const { cache, feed } = this.options;
    const { range } = this.store.getState();
    if (hasGap) {
      this.restartFromServer();
    } else if (range) {
      const changedRange = cache.applyKnownChanges(range, feed);
      if (changedRange !== range) this.store.setState({ range: changedRange });
    }
  }

  /** The last head is discarded too, because it may predate the missed changes. */
  private restartFromServer(): void {
    const hadHead = this.head !== null;
    this.head = null;
    this.isOpening = false;
    this.generation++;
    this.store.setState(({ rangeVersion }) => ({
      ...INITIAL_TIMELINE_STATE,
      rangeVersion: rangeVersion + 1,
    }));
    if (hadHead) this.subscribeToHead();
  }

  private async openAt(anchor: Anchor | null): Promise<void> {
    if (!this.head) return;
    const generation = ++this.generation;
    const { range: shownRange, rangeVersion } = this.store.getState();
    // A shorter cached range is replaced: its list rests at the top and would load another page.
    const isShownShorter = !shownRange || comparePositions(shownRange.start, this.head.start) > 0;
    const extendedRange = isShownShorter ? null : joinHead(shownRange, this.head);
    let range = extendedRange ?? this.head;
    this.isOpening = true;
    try {
      if (anchor && !reachesBackTo(range, anchor.timestamp))
        range = await this.fetchAround(anchor.timestamp);
      if (generation !== this.generation) return;
      const reconciled = this.reconcileRange(range);
      this.store.setState({
        ...INITIAL_TIMELINE_STATE,
        ...reconciled,
        target: findTarget(reconciled.range, anchor),
        rangeVersion: range === extendedRange ? rangeVersion : rangeVersion + 1,
        isSynced: true,
      });
    } catch (error) {
      if (generation === this.generation) this.store.setState({ error });
    } finally {
      if (generation === this.generation) this.isOpening = false;
    }
  }

  private async fetchAround(timestamp: number): Promise<MessageRange> {
    const { gateway, feed, pageSize } = this.options;
    const position = { createdAt: timestamp, id: '' };
    const contextSize = Math.ceil(pageSize / 2);
    const [olderPage, newerPage] = await Promise.all([
      gateway.fetchPage(feed, 'older', position, contextSize),
      gateway.fetchPage(feed, 'newer', position, pageSize),
    ]);
    const emptyRange = { messages: [], start: position, end: position };
    return appendPage(prependPage(emptyRange, olderPage, contextSize), newerPage);
  }

  private addPage(direction: PageDirection, from: Position, page: Message[]): void {
    const { range, pageStartIds } = this.store.getState();
    if (!range) return;
    if (direction === 'older') {
      this.store.setState({
        ...this.reconcileRange(prependPage(range, page, this.options.pageSize)),
        pageStartIds: [...pageStartIds, from.id],
      });
    } else if (comparePositions(from, range.end) === 0) {
      // Otherwise the range joined the head while the page was in flight.
      this.store.setState(this.reconcileRange(appendPage(range, page)));
    }
  }

  /** Joins `range` to the head if they overlap, and applies the changes received so far. */
  private reconcileRange(range: MessageRange) {
    const { cache, feed } = this.options;
    const joinedRange = this.head && joinHead(range, this.head);
    return {
      range: cache.applyKnownChanges(joinedRange ?? range, feed),
      hasNewer: joinedRange === null,
    };
  }

  private setPageStatus(direction: PageDirection, status: PageStatus): void {
    this.store.setState(({ pageStatus }) => ({
      pageStatus: { ...pageStatus, [direction]: status },
    }));
  }
}
