import { isEqual } from 'es-toolkit';
import { formatUtcDay } from '@domain/days';
import { convertToDate } from '@domain/primitives';
import { mergeCursors, type ReadCursors } from '@domain/unread';
import type { ReadState } from '../api/unreadGateway';
import { CoalescedTask } from './CoalescedTask';

const UPLOAD_DELAY_MS = 1000;

interface Options {
  /** The cursors that the server implies while it has no read state. */
  initialCursors: ReadCursors;
  getCursors: () => ReadCursors;
  saveCursors: (cursors: ReadCursors) => Promise<void>;
  onError: (error: unknown) => void;
}

/** Writes a group's read state when the local cursors are ahead, and once per day of activity. */
export class ReadStateUploader {
  /** Undefined until the server has answered; null if it has no read state. */
  private serverState: ReadState | null | undefined;
  private wasActive = false;
  readonly task: CoalescedTask;

  constructor(private readonly options: Options) {
    this.task = new CoalescedTask({
      runTask: () => this.uploadIfNeeded(),
      delayMs: UPLOAD_DELAY_MS,
      onError: options.onError,
    });
  }

  setServerState(serverState: ReadState | null): void {
    this.serverState = serverState;
    this.task.requestRun();
  }

  /** Analytics counts active members by the read state's `lastActiveAt`. */
  recordActivity(): void {
    this.wasActive = true;
    this.task.requestRun();
  }

  private async uploadIfNeeded(): Promise<void> {
    const { serverState } = this;
    if (serverState === undefined) return;
    const cursors = this.options.getCursors();
    const serverCursors = mergeCursors(this.options.initialCursors, serverState ?? {});
    const isAhead = !isEqual(mergeCursors(serverCursors, cursors), serverCursors);
    const lastActiveDay = formatUtcDay(convertToDate(serverState?.lastActiveAt ?? 0));
    const isFirstActivityToday = this.wasActive && lastActiveDay !== formatUtcDay(new Date());
    if (isAhead || isFirstActivityToday) await this.options.saveCursors(cursors);
    this.wasActive = false;
  }
}
