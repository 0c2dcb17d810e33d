import { useState } from 'react';
import type { Position } from '@domain/message';
import { useIsScreenVisible } from '@/shared/hooks/deviceState';
import type { FeedRow } from './feedRows';

const MAX_FOLLOWED_ROWS = 5;

/**
 * Whether the list may scroll to rows that are appended. Following pauses for a large batch and
 * on a hidden screen, where it would scroll messages past unseen and mark them read.
 */
export function useEndFollowing(
  rows: FeedRow[],
  { hasNewer, isSynced, target }: { hasNewer: boolean; isSynced: boolean; target: Position | null },
) {
  const isScreenVisible = useIsScreenVisible();
  const lastKey = rows.at(-1)?.key;
  // A feed that opens at its end follows whatever the server adds to the cached page.
  const settledLastKey = isSynced || target !== null ? lastKey : undefined;
  const [previousLastKey, setPreviousLastKey] = useState(settledLastKey);
  const [isPaused, setIsPaused] = useState(false);
  // A key, not a flag: the list's last report can predate the rows that were appended since.
  const [lastVisibleKey, setLastVisibleKey] = useState<string | null>();
  const isAtEnd = !hasNewer && lastVisibleKey === lastKey;

  if (settledLastKey !== previousLastKey) {
    const previousEndIndex = rows.findLastIndex(({ key }) => key === previousLastKey);
    const appendedCount = previousEndIndex === -1 ? 0 : rows.length - 1 - previousEndIndex;
    setPreviousLastKey(settledLastKey);
    if (appendedCount > (isScreenVisible ? MAX_FOLLOWED_ROWS : 0)) setIsPaused(true);
  }
  if (isPaused && isAtEnd) setIsPaused(false);

  return {
    isAtEnd,
    /** Unlike `!isAtEnd`, this is false until the list has reported its visible rows. */
    isAwayFromEnd: lastVisibleKey !== undefined && !isAtEnd,
    isFollowing: !isPaused && !hasNewer,
    resumeFollowing: () => setIsPaused(false),
    trackVisibleRows: (visibleRows: FeedRow[]) =>
      setLastVisibleKey(visibleRows.at(-1)?.key ?? null),
  };
}
