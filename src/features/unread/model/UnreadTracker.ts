import { isEqual, takeWhile } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getRelevantFeed, matchesFeed, type Feed } from '@domain/feed';
import { UNREAD_COUNT_CAP } from '@domain/limits';
import type { Message } from '@domain/message';
import {
  isRelevantByRetag,
  isUnread,
  mergeCursors,
  type ReadCursors,
  type UnreadScope,
} from '@domain/unread';
import type { MessageGateway } from '@/shared/services/MessageGateway';
import type { Unsubscribe } from '@/shared/services/observer';
import type { UnreadGateway } from '../api/unreadGateway';
import { CoalescedTask } from './CoalescedTask';
import { subscribeToGroupActivity } from './groupActivity';
import type { GroupUnread } from './groupUnread';

const RECOUNT_DELAY_MS = 300;
const RETAG_PAGE_SIZE = 20;

interface Options {
  groupId: string;
  userId: string;
  initialState: GroupUnread;
  messageGateway: MessageGateway;
  unreadGateway: UnreadGateway;
  onError: (error: unknown) => void;
}

/** One group's last message, read cursors and unread counts. */
export class UnreadTracker {
  readonly store: StoreApi<GroupUnread>;
  private interests: string[] = [];
  private activity = { lastChangeAt: 0, revision: 0 };
  /** The messages that were on screen while a cursor had not passed them. */
  private readonly seenById = new Map<string, Message>();
  /** The inputs of each query's last run, so that an unchanged query is not billed again. */
  private readonly lastQueryInputs = new Map<string, string>();
  private readonly recountTask: CoalescedTask;

  constructor(private readonly options: Options) {
    this.store = createStore(() => options.initialState);
    this.recountTask = new CoalescedTask({
      delayMs: RECOUNT_DELAY_MS,
      onError: options.onError,
      runTask: async () => {
        const queries = [
          this.recountScope('all'),
          this.recountScope('relevant'),
          this.refreshRetags(),
        ];
        // A query left running after another failed could overwrite the result of the retry.
        await Promise.allSettled(queries);
        await Promise.all(queries);
      },
    });
  }

  startListening(): Unsubscribe {
    const { messageGateway, groupId, onError } = this.options;
    const unsubscribe = subscribeToGroupActivity(messageGateway, groupId, {
      next: ({ lastMessage, ...activity }) => {
        if (lastMessage !== undefined) this.updateState({ lastMessage });
        this.activity = { ...this.activity, ...activity };
        this.recountTask.requestRun();
      },
      error: onError,
    });
    return () => {
      unsubscribe();
      this.recountTask.cancelRuns();
    };
  }

  setInterests(interests: string[]): void {
    this.interests = interests;
    this.recountTask.requestRun();
  }

  advanceCursors(update: Partial<ReadCursors>): void {
    const { cursors } = this.store.getState();
    const mergedCursors = mergeCursors(cursors, update);
    if (isEqual(mergedCursors, cursors)) return;
    this.updateState({ cursors: mergedCursors });
    this.recountTask.requestRun();
  }

  /** `scope` names the tab whose own feed showed `messages`. It is null for every other view. */
  markSeen(messages: Message[], scope: UnreadScope | null): void {
    const { cursors, unseenRetags } = this.store.getState();
    const oldestCursor = Math.min(cursors.allReadAt, cursors.relevantReadAt);
    const pendingMessages = messages.filter(
      ({ createdAt, retaggedAt }) =>
        createdAt > oldestCursor || (retaggedAt ?? 0) > cursors.retagReadAt,
    );
    if (pendingMessages.length === 0) return;
    for (const message of pendingMessages) this.seenById.set(message.id, message);
    if (scope) this.markReadThrough(scope, Math.max(...messages.map(({ createdAt }) => createdAt)));
    this.updateState({
      unseenRetags: unseenRetags.filter((message) => this.isUnseenRetag(message)),
    });
    this.recountTask.requestRun();
  }

  markAllRead(): void {
    const readAt = this.store.getState().lastMessage?.createdAt;
    this.advanceCursors({
      allReadAt: readAt,
      relevantReadAt: readAt,
      retagReadAt: this.activity.lastChangeAt,
    });
    this.updateState({ allCount: 0, relevantCount: 0 });
  }

  /** Also lowers the count locally, because the server cannot be asked while offline. */
  private markReadThrough(scope: UnreadScope, readAt: number): void {
    const state = this.store.getState();
    const count = state[`${scope}Count`];
    const passedCount = this.getSeenUnread(scope).filter(
      ({ createdAt }) => createdAt <= readAt,
    ).length;
    const estimate = count < UNREAD_COUNT_CAP ? Math.max(0, count - passedCount) : count;
    this.advanceCursors({ [`${scope}ReadAt`]: readAt });
    this.updateState({ [`${scope}Count`]: this.hasMessagesAfter(readAt) ? estimate : 0 });
  }

  private async recountScope(scope: UnreadScope): Promise<void> {
    const feed = this.getFeed(scope);
    const seenCount = this.getSeenUnread(scope).length;
    if (feed && seenCount > 0) {
      await this.runIfChanged(`${scope}Seen`, [feed, this.getReadAt(scope), seenCount], () =>
        this.passSeenMessages(scope, feed, seenCount),
      );
    }
    const readAt = this.getReadAt(scope);
    const state = this.store.getState();
    // A new message cannot change a count that is at its cap.
    const lastMessageId = state[`${scope}Count`] < UNREAD_COUNT_CAP ? state.lastMessage?.id : null;
    await this.runIfChanged(scope, [feed, readAt, lastMessageId], async () => {
      const canHaveUnread = feed !== null && this.hasMessagesAfter(readAt);
      const count = canHaveUnread ? await this.options.unreadGateway.countUnread(feed, readAt) : 0;
      if (readAt === this.getReadAt(scope)) this.updateState({ [`${scope}Count`]: count });
    });
  }

  /** Moves the cursor over messages seen in other views, up to the first one that was not seen. */
  private async passSeenMessages(scope: UnreadScope, feed: Feed, seenCount: number): Promise<void> {
    const { unreadGateway } = this.options;
    const readAt = this.getReadAt(scope);
    const [oldestUnread] = await unreadGateway.fetchUnread(feed, readAt, 1);
    if (!oldestUnread || !this.seenById.has(oldestUnread.id)) return;

    const unread = await unreadGateway.fetchUnread(feed, readAt, seenCount + 1);
    const firstUnseenAt = unread.find(({ id }) => !this.seenById.has(id))?.createdAt ?? Infinity;
    const lastPassed = takeWhile(unread, ({ createdAt }) => createdAt < firstUnseenAt).at(-1);
    this.advanceCursors({ [`${scope}ReadAt`]: lastPassed?.createdAt });
  }

  private async refreshRetags(): Promise<void> {
    const feed = this.getFeed('relevant');
    const { cursors, unseenRetags } = this.store.getState();
    const { retagReadAt } = cursors;
    if (!feed) return this.updateState({ unseenRetags: [] });
    if (this.activity.lastChangeAt <= retagReadAt) return;
    await this.runIfChanged('retags', [feed, retagReadAt, unseenRetags.length], async () => {
      const retagged = await this.options.unreadGateway.fetchRetagged(
        feed,
        retagReadAt,
        RETAG_PAGE_SIZE,
      );
      const lastPassed = takeWhile(retagged, (message) => !this.isUnseenRetag(message)).at(-1);
      this.advanceCursors({ retagReadAt: lastPassed?.retaggedAt ?? undefined });
      this.updateState({ unseenRetags: retagged.filter((message) => this.isUnseenRetag(message)) });
    });
  }

  private async runIfChanged(name: string, parameters: unknown[], runQuery: () => Promise<void>) {
    const inputs = JSON.stringify([...parameters, this.activity]);
    if (this.lastQueryInputs.get(name) === inputs) return;
    await runQuery();
    this.lastQueryInputs.set(name, inputs);
  }

  private isUnseenRetag(message: Message): boolean {
    return (
      message.authorId !== this.options.userId &&
      isRelevantByRetag(message, this.interests) &&
      this.seenById.get(message.id)?.retaggedAt !== message.retaggedAt
    );
  }

  private getSeenUnread(scope: UnreadScope): Message[] {
    const feed = this.getFeed(scope);
    const readAt = this.getReadAt(scope);
    return [...this.seenById.values()].filter(
      (message) =>
        isUnread(message, this.options.userId, readAt) &&
        feed !== null &&
        matchesFeed(feed, message),
    );
  }

  private getFeed(scope: UnreadScope): Feed | null {
    const { groupId } = this.options;
    return scope === 'all' ? { groupId, kind: 'all' } : getRelevantFeed(groupId, this.interests);
  }

  private getReadAt(scope: UnreadScope): number {
    return this.store.getState().cursors[`${scope}ReadAt`];
  }

  private hasMessagesAfter(timestamp: number): boolean {
    return (this.store.getState().lastMessage?.createdAt ?? 0) > timestamp;
  }

  private updateState(update: Partial<GroupUnread>): void {
    const state = this.store.getState();
    if (!isEqual({ ...state, ...update }, state)) this.store.setState(update);
  }
}
