import { throttle } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { comparePositions, type Message, type Position } from '@domain/message';
import type { Unsubscribe } from '@/shared/services/observer';
import { hasOlderMessages } from './messageRange';
import type { Timeline } from './Timeline';

const MERGE_DELAY_MS = 20;

interface MergedState {
  /** Newest first, without gaps: it stops where any source has unloaded older messages. */
  messages: Message[];
  hasOlder: boolean;
  isSynced: boolean;
  hasFailed: boolean;
}

/** The newest position before which some source has unloaded messages, with that source. */
function findBoundary(sources: Timeline[]): { source: Timeline; start: Position } | undefined {
  return sources
    .flatMap((source) => {
      const { range } = source.store.getState();
      return range && hasOlderMessages(range) ? { source, start: range.start } : [];
    })
    .sort((first, second) => comparePositions(second.start, first.start))[0];
}

function mergeSources(sources: Timeline[]): MergedState {
  const states = sources.map(({ store }) => store.getState());
  const boundary = findBoundary(sources);
  return {
    messages: states
      .flatMap(({ range }) => range?.messages ?? [])
      .filter((message) => !boundary || comparePositions(message, boundary.start) >= 0)
      .sort((first, second) => comparePositions(second, first)),
    hasOlder: boundary !== undefined,
    isSynced: states.every(({ isSynced }) => isSynced),
    hasFailed: states.some(
      ({ error, pageStatus }) => error !== null || pageStatus.older === 'failed',
    ),
  };
}

/** Merges the timelines of several groups, each of which stays at its live head. */
export class MergedTimeline {
  readonly store: StoreApi<MergedState>;
  private isLoadingOlder = false;

  constructor(private readonly sources: Timeline[]) {
    this.store = createStore(() => mergeSources(sources));
  }

  startListening(): Unsubscribe {
    // The sources answer one after another, and each answer would otherwise reorder the screen.
    const publishMerge = throttle(
      () => this.store.setState(mergeSources(this.sources)),
      MERGE_DELAY_MS,
      { edges: ['trailing'] },
    );
    const cleanups = this.sources.flatMap((source) => [
      source.store.subscribe(() => {
        source.jumpToLatest();
        publishMerge();
      }),
      source.startListening(),
    ]);
    return () => [...cleanups, publishMerge.cancel].forEach((cleanup) => cleanup());
  }

  /** Pages whichever source limits the merge until `count` more messages can be shown. */
  async loadOlder(count: number): Promise<void> {
    if (this.isLoadingOlder) return;
    this.isLoadingOlder = true;
    const targetLength = this.store.getState().messages.length + count;
    let boundary = findBoundary(this.sources);
    while (boundary && mergeSources(this.sources).messages.length < targetLength) {
      await boundary.source.loadPage('older');
      const nextBoundary = findBoundary(this.sources);
      // An unchanged boundary means that the page failed to load.
      if (nextBoundary && comparePositions(nextBoundary.start, boundary.start) === 0) break;
      boundary = nextBoundary;
    }
    this.isLoadingOlder = false;
  }

  retryRequests(): void {
    for (const source of this.sources) source.retryRequests();
  }
}
