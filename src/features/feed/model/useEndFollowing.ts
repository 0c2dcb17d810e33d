import { useState } from 'react';
import { useIsScreenVisible } from '@/shared/hooks/deviceState';
import type { FeedRow } from './feedRows';

const MAX_FOLLOWED_ROWS = 5;

/**
 * Whether the list may scroll to rows that are appended. Following pauses for a large batch and
 * on a hidden screen, where it would scroll messages past unseen and mark them read.
 */
export function useEndFollowing(rows: FeedRow[], hasNewer: boolean) {
  const isScreenVisible = useIsScreenVisible();
  const lastKey = rows.at(-1)?.key;
  const [previousLastKey, setPreviousLastKey] = useState(lastKey);
  const [isPaused, setIsPaused] = useState(false);
  // A key, not a flag: the list's last report can predate the rows that were appended since.
  const [visibleEndKey, setVisibleEndKey] = useState<string | null>();
  const isAtEnd = !hasNewer && visibleEndKey === lastKey;

  if (lastKey !== previousLastKey) {
    const previousEndIndex = rows.findLastIndex(({ key }) => key === previousLastKey);
    const appendedCount = previousEndIndex === -1 ? 0 : rows.length - 1 - previousEndIndex;
    setPreviousLastKey(lastKey);
    if (appendedCount > (isScreenVisible ? MAX_FOLLOWED_ROWS : 0)) setIsPaused(true);
  }
  if (isPaused && isAtEnd) setIsPaused(false);

  return {
    isFollowing: !isPaused && !hasNewer,
    isAwayFromEnd: visibleEndKey !== undefined && !isAtEnd,
    /** Takes the key of the list's last row if that is visible, and otherwise null. */
    setVisibleEndKey,
  };
}
