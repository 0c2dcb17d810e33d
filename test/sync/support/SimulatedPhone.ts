import { MessagingClient } from '@/features/messages/model/MessagingClient';
import { ScopedStorage } from '@/shared/storage/ScopedStorage';
import { TEST_AUTHOR } from '../../support/buildMessage';
import { MemoryGateway } from '../../support/MemoryGateway';
import { MemoryStore } from '../../support/MemoryStore';

const TUNING = { pageSize: 5, timeoutMs: 1000, retryDelayMs: 100 };
const PAGE_LATENCY_MS = 300;

/** Each send attempt consumes one of `sendFaults`. Pages arrive late, so they can be stale. */
class FaultyGateway extends MemoryGateway {
  sendFaults = [];
  attemptCount = 0;

  async sendMessage(...sendArguments) {
    this.attemptCount++;
    const fault = this.sendFaults.shift();
    if (fault === 'reject') throw new Error('Injected failure');
    if (fault === 'refuse')
      throw Object.assign(new Error('Injected refusal'), { code: 'permission-denied' });
    if (fault !== 'stall') await super.sendMessage(...sendArguments);
    if (fault === 'stall' || fault === 'loseAcknowledgement') await new Promise(() => {});
  }

  async fetchPage(...pageArguments) {
    const page = await super.fetchPage(...pageArguments);
    await new Promise((resolve) => setTimeout(resolve, PAGE_LATENCY_MS));
    if (!this.isOnline) throw new Error('Offline');
    return page;
  }
}

/** The app's MessagingClient on an in-memory server and store. Requires Jest's fake timers. */
export class SimulatedPhone {
  server = new FaultyGateway();
  store = new MemoryStore();

  /** Kills the running app, if any, and starts it from storage. Returns the damaged job count. */
  async launchApp() {
    this.client?.queue.stopSending();
    this.store = this.store.cloneStore();
    this.closeFeed?.();
    this.client = new MessagingClient(
      {
        gateway: this.server,
        storage: new ScopedStorage(this.store, 'user:me'),
        getAuthor: () => ({ ...TEST_AUTHOR, authorId: 'me' }),
        isOnline: () => this.server.isOnline,
        onError: () => {},
      },
      TUNING,
    );
    const damagedCount = await this.client.queue.restoreJobs();
    this.client.queue.resumeSending();
    return damagedCount;
  }

  async openFeed(feed, anchor = null) {
    this.closeFeed?.();
    this.feed = { groupId: 'group', ...feed };
    this.timeline = this.client.createTimeline(this.feed, () => anchor);
    this.closeFeed = this.timeline.startListening();
    await jest.advanceTimersByTimeAsync(0);
  }

  setOnline(isOnline) {
    this.server.isOnline = isOnline;
    this.server.notifyListeners();
    this.client.queue.resumeSending();
    this.timeline?.retryRequests();
  }

  getJobs() {
    return this.client.queue.store.getState().jobs;
  }

  getTimelineState() {
    return this.timeline.store.getState();
  }
}
