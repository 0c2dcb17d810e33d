import { useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import { PAGE_SIZES } from '@domain/limits';
import { filterTagsByPrefix, type GroupTag } from '@domain/tagDirectory';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';
import { reportError } from '@/shared/utils/reportError';
import { fetchPopularTags, fetchTagsByPrefix, subscribeToRecentTags } from '../api/groupTags';
import { updateDirectory, useTagStore } from './tagStore';

const POPULAR_TAGS_TTL_MS = 30 * 60_000;

/** Most used first. For a tag in both lists, the entry of `preferred` is kept. */
function mergeTags(preferred: GroupTag[] = [], others: GroupTag[] = []): GroupTag[] {
  return uniqBy([...preferred, ...others], ({ tag }) => tag).sort(
    (first, second) => second.useCount - first.useCount || (first.tag < second.tag ? -1 : 1),
  );
}

/** The local copy of a group's most used and recent tags, kept current while `shouldSync` holds. */
export function useTagDirectory(groupId: string, shouldSync = true) {
  const directory = useTagStore(({ directories }) =>
    directories.find((entry) => entry.groupId === groupId),
  );
  const query = useQuery({
    queryKey: ['popularTags', groupId],
    async queryFn() {
      const popular = await fetchPopularTags(groupId);
      updateDirectory({ groupId, popular });
      return popular.length;
    },
    enabled: shouldSync,
    staleTime: directory?.popular ? POPULAR_TAGS_TTL_MS : 0,
  });
  useEffect(() => {
    if (!shouldSync) return;
    return subscribeToRecentTags(groupId, {
      next: (recent) => updateDirectory({ groupId, recent }),
      error: reportError,
    });
  }, [groupId, shouldSync]);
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
export function useTagCompletion(groupId: string) {
  const { tags } = useTagDirectory(groupId);
  return (prefix: string) => filterTagsByPrefix(tags, prefix).map(({ tag }) => tag);
}
