import { useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import { DAY_MS } from '@domain/days';
import { PAGE_SIZES } from '@domain/limits';
import { filterTagsByPrefix, type GroupTag } from '@domain/tagDirectory';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';
import { reportError } from '@/shared/utils/reportError';
import { fetchPopularTags, fetchTagsByPrefix, subscribeToRecentTags } from '../api/groupTags';
import { updateDirectory, useTagStore } from './tagStore';

/** Only `live` listens to the recent tags, which costs a read for every use of a tag. */
type SyncMode = 'live' | 'daily' | 'off';

const LIVE_TTL_MS = 30 * 60_000;

/** Most used first. For a tag in both lists, the entry of `preferred` is kept. */
function mergeTags(preferred: GroupTag[] = [], others: GroupTag[] = []): GroupTag[] {
  return uniqBy([...preferred, ...others], ({ tag }) => tag).sort(
    (first, second) => second.useCount - first.useCount || (first.tag < second.tag ? -1 : 1),
  );
}

/** The local copy of a group's most used and recent tags. */
export function useTagDirectory(groupId: string, syncMode: SyncMode = 'live') {
  const directory = useTagStore(({ directories }) =>
    directories.find((entry) => entry.groupId === groupId),
  );
  const popularTtlMs = syncMode === 'live' ? LIVE_TTL_MS : DAY_MS;
  const query = useQuery({
    queryKey: ['popularTags', groupId],
    async queryFn() {
      const popular = await fetchPopularTags(groupId);
      updateDirectory({ groupId, popular, fetchedAtMs: Date.now() });
      return popular.length;
    },
    enabled: syncMode !== 'off',
    initialData: directory?.popular?.length,
    initialDataUpdatedAt: directory?.fetchedAtMs ?? 0,
    staleTime: directory?.popular ? popularTtlMs : 0,
  });
  useEffect(() => {
    if (syncMode !== 'live') return;
    return subscribeToRecentTags(groupId, {
      next: (recent) => updateDirectory({ groupId, recent }),
      error: reportError,
    });
  }, [groupId, syncMode]);
  return {
    query,
    tags: mergeTags(directory?.recent, directory?.popular),
    recentTags: directory?.recent ?? [],
    isLoaded: directory?.popular !== undefined,
  };
}

/** Searches `localTags`, and the server too if the group has more tags than the local copy holds. */
export function useTagSearch(groupId: string, localTags: GroupTag[], prefix: string) {
  const debouncedPrefix = useDebouncedValue(prefix);
  const needsServer = prefix !== '' && localTags.length >= PAGE_SIZES.popularTags;
  const { data: serverTags, isFetching } = useQuery({
    queryKey: ['tagSearch', groupId, debouncedPrefix],
    queryFn: () => fetchTagsByPrefix(groupId, debouncedPrefix),
    enabled: needsServer && debouncedPrefix !== '',
  });
  return {
    matches: filterTagsByPrefix(mergeTags(serverTags, localTags), prefix),
    isSearching: needsServer && (isFetching || debouncedPrefix !== prefix),
  };
}

/** Returns a function for TagListField's `getSuggestions`. */
export function useTagCompletion(groupId: string, isEditing = true) {
  const { tags } = useTagDirectory(groupId, isEditing ? 'live' : 'off');
  return (prefix: string) => filterTagsByPrefix(tags, prefix).map(({ tag }) => tag);
}
