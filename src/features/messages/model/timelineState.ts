import type { Message, Position } from '@domain/message';
import type { PageDirection } from '@/shared/services/MessageGateway';
import type { MessageRange } from './messageRange';

/** Where a timeline opens: at the first message from `timestamp` on for which `isTarget` holds. */
export interface Anchor {
  timestamp: number;
  isTarget: (message: Message) => boolean;
}

export type PageStatus = 'idle' | 'loading' | 'failed';

interface TimelineState {
  /** Null until the cache or the server has provided messages. */
  range: MessageRange | null;
  /** The message that the anchor resolved to. Null means that the view opens at the end. */
  target: Position | null;
  /** Changes when `range` is replaced instead of extended, which invalidates scroll offsets. */
  rangeVersion: number;
  /** The ids of the messages that were once the oldest in `range`. */
  pageStartIds: string[];
  /** False while `range` comes from the cache alone. */
  isSynced: boolean;
  /** Whether unloaded messages lie between `range` and the live head. */
  hasNewer: boolean;
  pageStatus: Record<PageDirection, PageStatus>;
  error: unknown;
}

export const INITIAL_TIMELINE_STATE: TimelineState = {
  range: null,
  target: null,
  rangeVersion: 0,
  pageStartIds: [],
  isSynced: false,
  hasNewer: false,
  pageStatus: { older: 'idle', newer: 'idle' },
  error: null,
};
