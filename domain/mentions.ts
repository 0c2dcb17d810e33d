import { escapeRegExp, orderBy } from 'es-toolkit';
import { z } from 'zod';
import { LIMITS } from './limits';

export const mentionSchema = z.object({ userId: z.string(), displayName: z.string() });
export type Mention = z.infer<typeof mentionSchema>;

// Unicode directional isolates delimit a mentioned name. They are invisible wherever the text is
// shown, and they stop a right-to-left name from reordering its neighbours.
const NAME_START = '\u2068';
const NAME_END = '\u2069';
export const MARKED_MENTION = /@\u2068[^\u2068\u2069]+\u2069/g;

const PARTIAL_MENTION = /(?<![\p{L}\p{Nd}_./])[@＠]((?:[^\s@＠][^\n@＠]*)?)$/u;
const MAX_SEARCH_WORDS = 3;

export interface MentionSearch {
  namePrefix: string;
  start: number;
  end: number;
}

/** The unfinished `@name` that ends at `cursorIndex`, unless it is a mention already picked. */
export function findMentionAtCursor(
  text: string,
  cursorIndex: number,
  picked: Mention[],
): MentionSearch | undefined {
  const match = PARTIAL_MENTION.exec(text.slice(0, cursorIndex));
  if (!match) return undefined;
  const namePrefix = match[1] ?? '';
  const isTooLong =
    namePrefix.length > LIMITS.displayName.max || namePrefix.split(' ').length > MAX_SEARCH_WORDS;
  const isPicked = picked.some(({ displayName }) => namePrefix.startsWith(displayName));
  return isTooLong || isPicked ? undefined : { namePrefix, start: match.index, end: cursorIndex };
}

export function stripMentionMarks(text: string): string {
  return text.replace(/[\u2068\u2069]/g, '');
}

/**
 * Delimits the `picked` names that are still in `text`, and returns their user ids. Of members with
 * the same name, the one that comes first in `picked` is mentioned.
 */
export function markMentions(text: string, picked: Mention[]): { text: string; userIds: string[] } {
  let markedText = stripMentionMarks(text);
  const userIds = new Set<string>();
  // Longest first, so that "@Ann Lee" is not consumed as "@Ann".
  const mentions = orderBy(picked, [({ displayName }) => displayName.length], ['desc']);
  for (const { userId, displayName } of mentions) {
    const markedName = `@${NAME_START}${displayName}${NAME_END}`;
    const pattern = new RegExp(`@${escapeRegExp(displayName)}(?!\\w)`, 'g');
    if (markedText.search(pattern) !== -1) userIds.add(userId);
    markedText = markedText.replace(pattern, () => markedName);
  }
  return { text: markedText, userIds: [...userIds] };
}
