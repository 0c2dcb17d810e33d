import { collection, limit, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import { PAGE_SIZES } from '@domain/limits';
import { groupTagSchema, type GroupTag } from '@domain/tagDirectory';
import { getPrefixUpperBound } from '@domain/text';
import { fetchDocuments, subscribeToQuery } from '@/shared/api/firestore';
import { getFirebase } from '@/shared/firebase/firebaseClients';
import type { Observer } from '@/shared/services/observer';

const SEARCH_RESULT_COUNT = 30;

function buildTagQuery(groupId: string, ...constraints: QueryConstraint[]) {
  return query(
    collection(getFirebase().firestore, 'groupTags'),
    where('groupId', '==', groupId),
    ...constraints,
  );
}

function fetchTags(groupId: string, ...constraints: QueryConstraint[]): Promise<GroupTag[]> {
  return fetchDocuments(buildTagQuery(groupId, ...constraints), groupTagSchema);
}

export function fetchPopularTags(groupId: string) {
  return fetchTags(groupId, orderBy('useCount', 'desc'), limit(PAGE_SIZES.popularTags));
}

export function fetchTagsByPrefix(groupId: string, prefix: string) {
  return fetchTags(
    groupId,
    where('tag', '>=', prefix),
    where('tag', '<', getPrefixUpperBound(prefix)),
    limit(SEARCH_RESULT_COUNT),
  );
}

export function fetchTagsByKey(groupId: string, tags: string[]) {
  return fetchTags(groupId, where('tag', 'in', tags));
}

export function subscribeToRecentTags(groupId: string, observer: Observer<GroupTag[]>) {
  const recentQuery = buildTagQuery(
    groupId,
    orderBy('lastUsedAt', 'desc'),
    limit(PAGE_SIZES.recentTags),
  );
  return subscribeToQuery(recentQuery, groupTagSchema, observer);
}
