import { isSubset } from 'es-toolkit';
import { z } from 'zod';
import type { Message } from './message';

const groupFeedSchema = z.object({ groupId: z.string() });

/** Relevant is a `tags` feed over the member's interests; one tag's feed is the same with one. */
export const feedSchema = z.discriminatedUnion('kind', [
  groupFeedSchema.extend({ kind: z.literal('all') }),
  groupFeedSchema.extend({ kind: z.literal('channel'), channelId: z.string() }),
  groupFeedSchema.extend({ kind: z.literal('tags'), tags: z.array(z.string()).min(1) }),
  groupFeedSchema.extend({ kind: z.literal('city'), cityKey: z.string() }),
  groupFeedSchema.extend({ kind: z.literal('thread'), parentId: z.string() }),
  groupFeedSchema.extend({ kind: z.literal('pinned') }),
]);
export type Feed = z.infer<typeof feedSchema>;

type FeedCondition =
  | { field: keyof Message; operator: '=='; value: string | boolean }
  | { field: 'tags'; operator: 'array-contains-any'; value: string[] };

/** The single definition of a feed, from which the server query and the local test derive. */
export function getFeedConditions(feed: Feed): FeedCondition[] {
  const inGroup: FeedCondition = { field: 'groupId', operator: '==', value: feed.groupId };
  switch (feed.kind) {
    case 'all':
      return [inGroup];
    case 'channel':
      return [inGroup, { field: 'channelId', operator: '==', value: feed.channelId }];
    case 'tags':
      return [
        inGroup,
        { field: 'tags', operator: 'array-contains-any', value: [...feed.tags].sort() },
      ];
    case 'city':
      return [inGroup, { field: 'cityKey', operator: '==', value: feed.cityKey }];
    case 'thread':
      return [inGroup, { field: 'parentId', operator: '==', value: feed.parentId }];
    case 'pinned':
      return [inGroup, { field: 'pinned', operator: '==', value: true }];
  }
}

export function matchesFeed(feed: Feed, message: Message): boolean {
  return getFeedConditions(feed).every((condition) =>
    condition.operator === '=='
      ? message[condition.field] === condition.value
      : message.tags.some((tag) => condition.value.includes(tag)),
  );
}

/** Equal for feeds that select the same messages. */
export function getFeedKey(feed: Feed): string {
  return getFeedConditions(feed)
    .map(({ field, value }) => `${field}=${String(value)}`)
    .join('&');
}

/** Whether every message of `inner` also belongs to `outer`. Both must be of the same group. */
export function includesFeed(outer: Feed, inner: Feed): boolean {
  if (outer.kind === 'tags' && inner.kind === 'tags') return isSubset(outer.tags, inner.tags);
  return outer.kind === 'all' || getFeedKey(outer) === getFeedKey(inner);
}

/** Null without interests, because Firestore rejects an empty `array-contains-any`. */
export function getRelevantFeed(groupId: string, interests: string[]): Feed | null {
  return interests.length === 0 ? null : { groupId, kind: 'tags', tags: interests };
}
