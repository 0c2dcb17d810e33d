import { delay, withTimeout } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { messageInputSchema, type MessageInput } from '@domain/message';
import { convertToTimestamp, timestampSchema } from '@domain/primitives';
import { isPermissionDenied } from '@/shared/api/errors';
import type { ScopedStorage } from '@/shared/storage/ScopedStorage';

const MAX_ATTEMPTS = 3;
const ENTRY_PREFIX = 'queue:';
/** How long an acknowledged job stays visible if no open feed delivers its message. */
const SENT_RETENTION_MS = 10_000;

const sendJobSchema = z.object({
  clientId: z.string(),
  input: messageInputSchema,
  status: z.enum(['queued', 'sent', 'failed']),
  attempts: z.int(),
  /** Whether the rules refused it, as opposed to the server being unreachable. */
  isRefused: z.boolean(),
  /** Strictly increasing, so it defines the send order even if the clock moves back. */
  queuedAt: timestampSchema,
});
export type SendJob = z.infer<typeof sendJobSchema>;

interface Options {
  storage: ScopedStorage;
  sendMessage: (clientId: string, input: MessageInput) => Promise<void>;
  isOnline: () => boolean;
  timeoutMs: number;
  retryDelayMs: number;
  onError: (error: unknown) => void;
}

/** Stores each message before sending it, and sends each group's messages one at a time. */
export class SendQueue {
  readonly store = createStore<{ jobs: SendJob[] }>(() => ({ jobs: [] }));
  private readonly drainingGroupIds = new Set<string>();
  private lastQueuedAt = 0;
  private isStopped = false;

  constructor(private readonly options: Options) {}

  /** Loads the stored jobs, drops those that cannot be parsed, and returns how many it dropped. */
  async restoreJobs(): Promise<number> {
    const { storage } = this.options;
    const names = await storage.listEntryNames(ENTRY_PREFIX);
    const entries = await Promise.all(names.map((name) => storage.readEntry(name, sendJobSchema)));
    const jobs = entries.filter((job) => job !== null);
    for (const job of jobs) this.publishJob(job);
    this.lastQueuedAt = Math.max(0, ...jobs.map(({ queuedAt }) => queuedAt));
    await storage.removeEntries(names.filter((_, index) => entries[index] === null));
    return names.length - jobs.length;
  }

  /** Rejects, and sends nothing, if the job cannot be stored. Also restarts a failed job. */
  async enqueueMessage(clientId: string, input: MessageInput): Promise<void> {
    this.lastQueuedAt = Math.max(this.lastQueuedAt + 1, convertToTimestamp(new Date()));
    const job: SendJob = {
      clientId,
      input,
      status: 'queued',
      attempts: 0,
      isRefused: false,
      queuedAt: this.lastQueuedAt,
    };
    await this.options.storage.writeEntry(ENTRY_PREFIX + clientId, job);
    this.publishJob(job);
    this.resumeSending();
  }

  resumeSending(): void {
    for (const { input } of this.store.getState().jobs) void this.drainGroup(input.groupId);
  }

  stopSending(): void {
    this.isStopped = true;
  }

  removeJobs(shouldRemove: (job: SendJob) => boolean): void {
    const { jobs } = this.store.getState();
    const removedJobs = jobs.filter(shouldRemove);
    if (removedJobs.length === 0) return;
    this.store.setState({ jobs: jobs.filter((job) => !removedJobs.includes(job)) });
    this.removeEntries(removedJobs);
  }

  private async drainGroup(groupId: string): Promise<void> {
    if (this.drainingGroupIds.has(groupId)) return;
    this.drainingGroupIds.add(groupId);
    while (!this.isStopped && this.options.isOnline()) {
      const { jobs } = this.store.getState();
      const job = jobs.find(
        ({ input, status }) => input.groupId === groupId && status === 'queued',
      );
      if (!job) break;
      await this.attemptJob(job);
    }
    this.drainingGroupIds.delete(groupId);
  }

  private async attemptJob(job: SendJob): Promise<void> {
    const { sendMessage, timeoutMs, isOnline } = this.options;
    try {
      await withTimeout(() => sendMessage(job.clientId, job.input), timeoutMs);
      if (this.isCurrent(job)) this.completeJob(job);
    } catch (error) {
      // An attempt that was interrupted by going offline is not counted.
      if (this.isCurrent(job) && isOnline())
        await this.recordFailure(job, isPermissionDenied(error));
    }
  }

  /** False if the job was removed, for example by the message's arrival, during its attempt. */
  private isCurrent(job: SendJob): boolean {
    return !this.isStopped && this.store.getState().jobs.includes(job);
  }

  // The acknowledgement can precede the listener's delivery, and the row must not vanish between.
  private completeJob(job: SendJob): void {
    this.publishJob({ ...job, status: 'sent' });
    this.removeEntries([job]);
    setTimeout(
      () => this.removeJobs(({ clientId }) => clientId === job.clientId),
      SENT_RETENTION_MS,
    );
  }

  private async recordFailure(job: SendJob, isRefused: boolean): Promise<void> {
    const { storage, retryDelayMs, onError } = this.options;
    const attempts = job.attempts + 1;
    const status = isRefused || attempts >= MAX_ATTEMPTS ? 'failed' : 'queued';
    const updatedJob: SendJob = { ...job, attempts, status, isRefused };
    this.publishJob(updatedJob);
    storage.writeEntry(ENTRY_PREFIX + job.clientId, updatedJob).catch(onError);
    if (status === 'queued') await delay(retryDelayMs * attempts);
  }

  private publishJob(job: SendJob): void {
    const otherJobs = this.store
      .getState()
      .jobs.filter(({ clientId }) => clientId !== job.clientId);
    this.store.setState({
      jobs: [...otherJobs, job].sort((first, second) => first.queuedAt - second.queuedAt),
    });
  }

  private removeEntries(jobs: SendJob[]): void {
    const { storage, onError } = this.options;
    storage.removeEntries(jobs.map(({ clientId }) => ENTRY_PREFIX + clientId)).catch(onError);
  }
}
