import { z } from 'zod';
import { timestampSchema } from './primitives';
import { findHashWords, parseTags, type HashWord } from './tags';
import { foldText } from './text';

export const groupTagSchema = z.object({
  tag: z.string(),
  useCount: z.int(),
  lastUsedAt: timestampSchema,
});
export type GroupTag = z.infer<typeof groupTagSchema>;

const URL_OR_WORD = /https?:\/\/\S*|[\p{L}\p{Nd}\p{M}_]+/gu;
const MAX_WORDS_PER_TAG = 3;

/** Tags that start with `prefix` come first, then those with a later word that does. */
export function filterTagsByPrefix(directory: GroupTag[], prefix: string): GroupTag[] {
  return [
    ...directory.filter(({ tag }) => tag.startsWith(prefix)),
    ...directory.filter(({ tag }) => !tag.startsWith(prefix) && tag.includes(`_${prefix}`)),
  ];
}

export function findHashWordAtCursor(text: string, cursorIndex: number): HashWord | undefined {
  return findHashWords(text).find(({ start, end }) => start < cursorIndex && cursorIndex <= end);
}

/** Strips an English plural ending. Words in other languages compare unchanged. */
function stemWord(word: string): string {
  if (word.length <= 3 || word === 'news') return word;
  return word.replace(/ies$/, 'y').replace(/(?<=ch|sh|x|ss)es$|(?<!s)s$/, '');
}

function stemTag(tag: string): string[] {
  return tag.split('_').filter(Boolean).map(stemWord);
}

/** Maps each tag's joined stems to the tag. Among tags with equal stems, the earliest wins. */
export function buildStemIndex(directory: GroupTag[]): Map<string, string> {
  return new Map(directory.map(({ tag }) => [stemTag(tag).join(''), tag] as const).reverse());
}

/** The indexed tags that `text` contains as plain words and does not carry as tags yet. */
export function suggestTags(text: string, stemIndex: Map<string, string>): string[] {
  const stems = (foldText(text).match(URL_OR_WORD) ?? []).flatMap(stemTag);
  const taggedStems = parseTags(text).map(stemTag);
  const excludedPhrases = new Set([
    ...taggedStems.flat(),
    ...taggedStems.map((tagStems) => tagStems.join('')),
  ]);
  const suggestions = new Set<string>();
  for (let index = 0; index < stems.length; index++) {
    for (let wordCount = MAX_WORDS_PER_TAG; wordCount > 0; wordCount--) {
      const phrase = stems.slice(index, index + wordCount).join('');
      const tag = stemIndex.get(phrase);
      if (tag !== undefined && !excludedPhrases.has(phrase)) suggestions.add(tag);
    }
  }
  return [...suggestions];
}

interface NearMiss extends GroupTag {
  interest: string;
}

function containsAll(container: string[], parts: string[]): boolean {
  return parts.length > 0 && parts.every((part) => container.includes(part));
}

function areStemsRelated(first: string[], second: string[]): boolean {
  return (
    first.join('') === second.join('') || containsAll(first, second) || containsAll(second, first)
  );
}

/** Tags that are a plural, a respelling, a compound or a part of one of `interests`. */
export function findNearMisses(interests: string[], directory: GroupTag[]): NearMiss[] {
  const stemmedInterests = interests.map((interest) => ({ interest, stems: stemTag(interest) }));
  return directory.flatMap((entry) => {
    if (interests.includes(entry.tag)) return [];
    const tagStems = stemTag(entry.tag);
    const match = stemmedInterests.find(({ stems }) => areStemsRelated(stems, tagStems));
    return match ? { ...entry, interest: match.interest } : [];
  });
}
