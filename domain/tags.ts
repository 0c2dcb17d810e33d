import { z } from 'zod';
import { LIMITS } from './limits';
import { foldText } from './text';

// The first alternative consumes the rest of a URL, so that its fragment is never read as a tag.
const URL_OR_TAG =
  /(?::\/\/|\bwww\.|\.[a-z]{2,24}[/?])[^\s、。，]*|(?<![\p{L}\p{Nd}_＿][\p{M}\u200c\u200d]{0,8})[#＃]([\p{L}\p{Nd}\p{M}_＿\u200c\u200d]*)/giu;
const TAG_WORD = /^[\p{L}\p{Nd}_＿][\p{L}\p{Nd}\p{M}_＿\u200c\u200d]*$/u;
const NON_KEY_CHARACTERS = /[^\p{L}\p{Nd}\p{M}_]/gu;
const BASE_CHARACTERS = /[\p{L}\p{Nd}_＿]/gu;
const VISIBLE_CHARACTERS = /\P{Default_Ignorable_Code_Point}/gu;

/** A `#` and the word after it. `start` is the index of the `#`; `end` is exclusive. */
export interface HashWord {
  word: string;
  start: number;
  end: number;
}

/** The canonical form in which message tags, interests and silenced tags are compared. */
export function tagKey(word: string): string {
  // Folding can expand a letter into text with spaces, and removing those allows new compositions.
  return foldText(foldText(word).replace(NON_KEY_CHARACTERS, ''));
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function isTagKey(key: string): boolean {
  return key.length <= LIMITS.tagKeyLength && TAG_WORD.test(key) && key === tagKey(key);
}

export type TagWordError = 'invalidCharacter' | 'tooShort' | 'tooLong';

/** Marks count towards the minimum, because one letter with vowel signs is a word in Hindi. */
export function validateTagWord(word: string): TagWordError | null {
  if (!TAG_WORD.test(word)) return 'invalidCharacter';
  // Checked first: normalizing a long run of combining marks takes quadratic time.
  if (word.length > LIMITS.tagKeyLength) return 'tooLong';
  const composedWord = word.normalize('NFC');
  if (countMatches(composedWord, VISIBLE_CHARACTERS) < LIMITS.tagWord.min) return 'tooShort';
  if (countMatches(composedWord, BASE_CHARACTERS) > LIMITS.tagWord.max) return 'tooLong';
  return isTagKey(tagKey(word)) ? null : 'invalidCharacter';
}

/** Every position where a tag may begin, including words that are empty or of invalid length. */
export function findHashWords(text: string): HashWord[] {
  return [...text.matchAll(URL_OR_TAG)].flatMap((match) => {
    const [matchedText, word] = match;
    if (word === undefined) return [];
    return { word, start: match.index, end: match.index + matchedText.length };
  });
}

export function findTags(text: string): HashWord[] {
  return findHashWords(text).filter(({ word }) => validateTagWord(word) === null);
}

/** The distinct tag keys of `text`, in order of first appearance. */
export function parseTags(text: string): string[] {
  return [...new Set(findTags(text).map(({ word }) => tagKey(word)))];
}

export const tagKeySchema = z.string().refine(isTagKey, 'Invalid tag');

export function formatTags(tags: string[]): string {
  return [...new Set(tags)].map((tag) => `#${tag}`).join(', ');
}
