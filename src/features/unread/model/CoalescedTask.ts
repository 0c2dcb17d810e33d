import { isPermissionDenied } from '@/shared/api/errors';

const MAX_BACKOFF_MS = 60_000;

interface Options {
  /** Must settle: no other run starts until it has. */
  runTask: () => Promise<void>;
  delayMs: number;
  onError: (error: unknown) => void;
}

/** Runs once per burst of requests, never concurrently, and again with backoff after a failure. */
export class CoalescedTask {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRequested = false;
  private isRunning = false;
  private isCancelled = false;
  private failureCount = 0;

  constructor(private readonly options: Options) {}

  requestRun(): void {
    if (this.isRequested) return;
    this.isRequested = true;
    if (!this.isRunning) this.scheduleRun(this.options.delayMs);
  }

  cancelRuns(): void {
    this.isCancelled = true;
    clearTimeout(this.timer);
  }

  private scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isCancelled) this.timer = setTimeout(() => void this.executeRun(), delayMs);
  }

  private async executeRun(): Promise<void> {
    const { runTask, delayMs, onError } = this.options;
    this.isRequested = false;
    this.isRunning = true;
    try {
      await runTask();
      this.failureCount = 0;
    } catch (error) {
      this.failureCount = isPermissionDenied(error) ? 0 : this.failureCount + 1;
      onError(error);
    }
    this.isRunning = false;
    if (this.isRequested) this.scheduleRun(delayMs);
    else if (this.failureCount > 0)
      this.scheduleRun(Math.min(delayMs * 2 ** this.failureCount, MAX_BACKOFF_MS));
  }
}
