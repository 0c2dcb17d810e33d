import { matchesFeed } from '@domain/feed';
import { UNREAD_COUNT_CAP } from '@domain/limits';
import { createGroupUnread } from '@/features/unread/model/groupUnread';
import { UnreadTracker } from '@/features/unread/model/UnreadTracker';
import { MemoryGateway } from '../../support/MemoryGateway';

/** The app's UnreadTracker on an in-memory server that answers late. Requires Jest's fake timers. */
export class SimulatedReader {
  server = new MemoryGateway();
  interests = ['design'];
  latencyMs = 50;
  countQueryCount = 0;

  launchApp() {
    this.stopListening?.();
    this.tracker = new UnreadTracker({
      groupId: 'group',
      userId: 'me',
      initialState: this.tracker?.store.getState() ?? createGroupUnread(0),
      messageGateway: this.server,
      unreadGateway: {
        countUnread: (feed, readAt) => {
          this.countQueryCount++;
          return this.sendReply(this.selectUnread(feed, readAt).length);
        },
        fetchUnread: (...query) => this.sendReply(this.selectUnread(...query)),
        fetchRetagged: () => this.sendReply([]),
      },
      onError: () => {},
    });
    this.tracker.setInterests(this.interests);
    this.stopListening = this.tracker.startListening();
  }

  selectUnread(feed, readAt, count = UNREAD_COUNT_CAP) {
    return this.server.messages
      .filter(({ authorId, deletedAt }) => authorId !== 'me' && deletedAt === null)
      .filter((message) => message.createdAt > readAt && matchesFeed(feed, message))
      .slice(0, count);
  }

  setOnline(isOnline) {
    this.server.isOnline = isOnline;
    this.server.notifyListeners();
  }

  private async sendReply(result) {
    await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (!this.server.isOnline) throw new Error('Offline');
    return result;
  }
}
