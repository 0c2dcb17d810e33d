import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { getFeedKey, type Feed } from '@domain/feed';
import { PAGE_SIZES } from '@domain/limits';
import { useMessaging } from './hooks';
import { MergedTimeline } from './MergedTimeline';
import type { MessagingClient } from './MessagingClient';

const MIN_PAGE_SIZE = 5;

function getMergeKey(feeds: Feed[]): string {
  return feeds.map(getFeedKey).sort().join('|');
}

/** The feeds share one page of reads between them. */
function createMerge(messaging: MessagingClient, feeds: Feed[]) {
  const pageSize = clamp(
    Math.ceil(PAGE_SIZES.messages / feeds.length),
    MIN_PAGE_SIZE,
    PAGE_SIZES.messages,
  );
  const sources = feeds.map((feed) => messaging.createTimeline(feed, () => null, pageSize));
  return { key: getMergeKey(feeds), timeline: new MergedTimeline(sources) };
}

export function useMergedTimeline(feeds: Feed[]) {
  const messaging = useMessaging();
  const [{ key, timeline }, setMerge] = useState(() => createMerge(messaging, feeds));
  if (key !== getMergeKey(feeds)) setMerge(createMerge(messaging, feeds));
  useEffect(() => timeline.startListening(), [timeline]);
  return { timeline, state: useStore(timeline.store) };
}
