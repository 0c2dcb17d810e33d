import type { Feed } from '@domain/feed';
import { PAGE_SIZES } from '@domain/limits';
import type { MessageAuthor, MessageInput } from '@domain/message';
import type { MessageGateway } from '@/shared/services/MessageGateway';
import type { ScopedStorage } from '@/shared/storage/ScopedStorage';
import { GroupMessageCache } from './GroupMessageCache';
import { PageStorage } from './PageStorage';
import { SendQueue } from './SendQueue';
import { Timeline } from './Timeline';
import type { Anchor } from './timelineState';

interface Dependencies {
  gateway: MessageGateway;
  storage: ScopedStorage;
  /** Read at each attempt, because the rules compare it with the current profile. */
  getAuthor: () => MessageAuthor;
  isOnline: () => boolean;
  onError: (error: unknown) => void;
}

interface Tuning {
  pageSize: number;
  timeoutMs: number;
  retryDelayMs: number;
}

const DEFAULT_TUNING: Tuning = {
  pageSize: PAGE_SIZES.messages,
  timeoutMs: 15_000,
  retryDelayMs: 1500,
};

/** One user's send queue, message caches and timelines. Independent of React and Firebase. */
export class MessagingClient {
  readonly queue: SendQueue;
  private readonly pageStorage: PageStorage;
  private readonly cachesByGroupId = new Map<string, GroupMessageCache>();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly tuning = DEFAULT_TUNING,
  ) {
    const { gateway, storage, getAuthor, isOnline, onError } = dependencies;
    this.pageStorage = new PageStorage(storage);
    this.queue = new SendQueue({
      ...tuning,
      storage,
      isOnline,
      onError,
      sendMessage: (clientId, input) => gateway.sendMessage(clientId, input, getAuthor()),
    });
  }

  sendMessage(input: MessageInput): Promise<void> {
    return this.queue.enqueueMessage(this.dependencies.gateway.createMessageId(), input);
  }

  createTimeline(
    feed: Feed,
    getAnchor: () => Anchor | null,
    pageSize = this.tuning.pageSize,
  ): Timeline {
    return new Timeline({
      feed,
      getAnchor,
      pageSize,
      gateway: this.dependencies.gateway,
      cache: this.getCache(feed.groupId),
      // Also resolves a job that was marked failed because only its acknowledgement was lost.
      onHeadReceived: (messages) =>
        this.queue.removeJobs(({ clientId }) => messages.some(({ id }) => id === clientId)),
    });
  }

  getCache(groupId: string): GroupMessageCache {
    const { gateway, onError } = this.dependencies;
    const cache =
      this.cachesByGroupId.get(groupId) ??
      new GroupMessageCache({
        groupId,
        gateway,
        onError,
        pageStorage: this.pageStorage,
        pageSize: this.tuning.pageSize,
      });
    this.cachesByGroupId.set(groupId, cache);
    return cache;
  }

  /** Removes the cached and unsent messages of a group that the user is no longer in. */
  purgeGroup(groupId: string): Promise<void> {
    this.queue.removeJobs(({ input }) => input.groupId === groupId);
    return this.getCache(groupId).clearPages();
  }
}
