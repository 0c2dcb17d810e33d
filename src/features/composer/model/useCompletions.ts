import { useQuery } from '@tanstack/react-query';
import { findMentionAtCursor } from '@domain/mentions';
import { filterTagsByPrefix, findHashWordAtCursor, type GroupTag } from '@domain/tagDirectory';
import { tagKey } from '@domain/tags';
import { toSearchKey } from '@domain/text';
import { getCallableQuery } from '@/shared/api/callables';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';
import { useUserSession } from '@/shared/session/UserSession';
import type { Draft } from './draftStore';
import type { Insertion } from './useComposer';

const MAX_COMPLETIONS = 6;
const MEMBER_SEARCH_TTL_MS = 60_000;

export function findTagCompletions(
  text: string,
  cursorIndex: number,
  directory: GroupTag[],
): Insertion[] {
  const hashWord = findHashWordAtCursor(text, cursorIndex);
  if (!hashWord) return [];
  const prefix = tagKey(hashWord.word);
  return filterTagsByPrefix(directory, prefix)
    .filter(({ tag }) => tag !== prefix)
    .slice(0, MAX_COMPLETIONS)
    .map(({ tag }) => ({ ...hashWord, word: `#${tag}` }));
}

export function useMentionCompletions(
  groupId: string,
  draft: Draft,
  cursorIndex: number,
): Insertion[] {
  const session = useUserSession();
  const mentionSearch = findMentionAtCursor(draft.text, cursorIndex, draft.mentions);
  const search = useDebouncedValue(mentionSearch?.namePrefix);
  const { data } = useQuery({
    // One extra, because the user may be among the results.
    ...getCallableQuery('listMembers', { groupId, search, pageSize: MAX_COMPLETIONS + 1 }),
    enabled: search !== undefined,
    staleTime: MEMBER_SEARCH_TTL_MS,
    placeholderData: (previousData) => previousData,
  });
  if (!mentionSearch || !data) return [];

  const { namePrefix, start, end } = mentionSearch;
  return data.items
    .filter(({ userId }) => userId !== session.userId)
    .filter(({ displayName }) => toSearchKey(displayName).startsWith(toSearchKey(namePrefix)))
    .map(({ userId, displayName }) => ({
      word: `@${displayName}`,
      start,
      end,
      mention: { userId, displayName },
    }));
}
