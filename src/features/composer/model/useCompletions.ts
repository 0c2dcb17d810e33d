import { useQuery } from '@tanstack/react-query';
import type { MentionSearch } from '@domain/mentions';
import { filterTagsByPrefix, type GroupTag } from '@domain/tagDirectory';
import { tagKey, type HashWord } from '@domain/tags';
import { toSearchKey } from '@domain/text';
import { getCallableQuery } from '@/shared/api/callables';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';
import { useUserSession } from '@/shared/session/UserSession';
import type { Insertion } from './composerCommands';

const MAX_COMPLETIONS = 6;
const MEMBER_SEARCH_TTL_MS = 60_000;

export function findTagCompletions(
  hashWord: HashWord | undefined,
  directory: GroupTag[],
): Insertion[] {
  if (!hashWord) return [];
  const prefix = tagKey(hashWord.word);
  return filterTagsByPrefix(directory, prefix)
    .filter(({ tag }) => tag !== prefix)
    .slice(0, MAX_COMPLETIONS)
    .map(({ tag }) => ({ word: `#${tag}`, span: hashWord }));
}

export function useMentionCompletions(
  groupId: string,
  mentionSearch: MentionSearch | undefined,
): Insertion[] {
  const session = useUserSession();
  const search = useDebouncedValue(mentionSearch?.namePrefix);
  const { data } = useQuery({
    // One extra, because the user may be among the results.
    ...getCallableQuery('listMembers', { groupId, search, pageSize: MAX_COMPLETIONS + 1 }),
    enabled: search !== undefined,
    staleTime: MEMBER_SEARCH_TTL_MS,
    placeholderData: (previousData) => previousData,
  });
  if (!mentionSearch || !data) return [];
  return data.items
    .filter(({ userId }) => userId !== session.userId)
    .filter(({ displayName }) =>
      toSearchKey(displayName).startsWith(toSearchKey(mentionSearch.namePrefix)),
    )
    .map(({ userId, displayName }) => ({
      word: `@${displayName}`,
      span: mentionSearch,
      mention: { userId, displayName },
    }));
}
