import { useQuery } from '@tanstack/react-query';
import { difference } from 'es-toolkit';
import { findNearMisses } from '@domain/tagDirectory';
import { useProfile } from '@/features/profile';
import { fetchTagsByKey } from '../api/groupTags';
import { useTagStore } from './tagStore';
import { useTagDirectory } from './useTagDirectory';

const MAX_NEAR_MISSES = 4;

export function useInterestHints(groupId: string) {
  const { interests } = useProfile();
  const { tags, isLoaded } = useTagDirectory(groupId, 'daily');
  const dismissedTags = useTagStore((state) => state.dismissedHintsByGroupId[groupId]) ?? [];

  // The local copy holds only the most used tags, so absence from it is confirmed on the server.
  const unlistedInterests = difference(interests, [
    ...tags.map(({ tag }) => tag),
    ...dismissedTags,
  ]);
  const { data: rareTags } = useQuery({
    queryKey: ['tagsByKey', groupId, unlistedInterests],
    queryFn: () => fetchTagsByKey(groupId, unlistedInterests),
    enabled: isLoaded && unlistedInterests.length > 0,
  });

  return {
    nearMisses: findNearMisses(interests, tags)
      .filter(({ tag }) => !dismissedTags.includes(tag))
      .slice(0, MAX_NEAR_MISSES),
    unusedInterests: rareTags
      ? difference(
          unlistedInterests,
          rareTags.map(({ tag }) => tag),
        )
      : [],
  };
}
