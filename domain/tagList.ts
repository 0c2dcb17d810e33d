import { union } from 'es-toolkit';
import { z } from 'zod';
import { LIMITS } from './limits';
import { tagKey, validateTagWord, type TagWordError } from './tags';

const ENTRY_SEPARATORS = /[,;|/\n\r\t•·，、；،؛]|(?<![\p{L}\p{Nd}])[#＃]|[#＃](?=[\p{L}\p{Nd}])/u;
const LIST_MARKER = /^\s*(?:[-*]|\d+[.)])\s+/;
const OUTER_PUNCTUATION = /^[\s"'“‘([]+|[\s"'”’)\].!?。]+$/g;

const ERROR_DESCRIPTIONS: Record<TagWordError, string> = {
  invalidCharacter: 'can only have letters, digits and underscores',
  tooShort: `needs at least ${LIMITS.tagWord.min} characters`,
  tooLong: `is longer than ${LIMITS.tagWord.max} characters`,
};

interface TagListResult {
  tags: string[];
  /** User-facing text for the first entry that was refused. */
  error: string | null;
}

/** Reads typed or pasted tags: "#UX, Product Design" gives `ux` and `product_design`. */
export function parseTagList(text: string): TagListResult {
  const tags = new Set<string>();
  let error: string | null = null;
  for (const rawEntry of text.split(ENTRY_SEPARATORS)) {
    const entry = rawEntry.replace(LIST_MARKER, '').replace(OUTER_PUNCTUATION, '');
    if (entry === '') continue;
    const word = entry.replace(/[\s\-–]+/g, '_');
    const wordError = validateTagWord(word);
    if (wordError === null) tags.add(tagKey(word));
    else error ??= `“${entry}” ${ERROR_DESCRIPTIONS[wordError]}`;
  }
  return { tags: [...tags], error };
}

export interface TagListLimit {
  maxCount: number;
  error: string;
}

export const TAG_LIST_LIMITS = {
  interests: {
    maxCount: LIMITS.interestCount,
    error: `You can follow up to ${LIMITS.interestCount} interests. Remove one first.`,
  },
  silencedTags: {
    maxCount: LIMITS.silencedTagCount,
    error: `You can silence up to ${LIMITS.silencedTagCount} tags in a group. Remove one first.`,
  },
  messageTags: {
    maxCount: LIMITS.tagsPerMessage,
    error: `A message can have up to ${LIMITS.tagsPerMessage} tags. Remove one first.`,
  },
} satisfies Record<string, TagListLimit>;

/** Adds all the tags in `text` to `currentTags`, or none of them if there is an error. */
export function appendTypedTags(
  currentTags: string[],
  text: string,
  limit: TagListLimit,
): TagListResult {
  const parsed = parseTagList(text);
  const tags = union(currentTags, parsed.tags);
  const error = parsed.error ?? (tags.length > limit.maxCount ? limit.error : null);
  return { tags: error === null ? tags : currentTags, error };
}

const tagListDraftSchema = z.object({ tags: z.array(z.string()), text: z.string() });

/** A tag list being edited: the confirmed tags, and the text typed since. */
export type TagListDraft = z.infer<typeof tagListDraftSchema>;

/** Resolves a draft to its tags, so that text typed but not yet added is saved too. */
export function createTagListSchema(limit: TagListLimit) {
  return tagListDraftSchema.transform((draft, context) => {
    const { tags, error } = appendTypedTags(draft.tags, draft.text, limit);
    if (error !== null) context.addIssue(error);
    return tags;
  });
}
