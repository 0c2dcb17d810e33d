import { find as findLinks } from 'linkifyjs';
import { MARKED_MENTION } from '@domain/mentions';
import { findTags, tagKey } from '@domain/tags';

interface TextSegment {
  kind: 'plain' | 'tag' | 'mention' | 'link';
  text: string;
  /** The key of a tag, or the URL of a link. */
  target: string;
}

interface Span extends Omit<TextSegment, 'text'> {
  start: number;
  end: number;
}

const OPENABLE_URL = /^(?:https?|mailto):/i;
const POSSIBLE_LINK = /[.:]\S/;

function findSpans(text: string): Span[] {
  const links = POSSIBLE_LINK.test(text)
    ? findLinks(text).filter(({ href }) => OPENABLE_URL.test(href))
    : [];
  return [
    ...[...text.matchAll(MARKED_MENTION)].map(({ 0: name, index }): Span => ({
      kind: 'mention',
      target: '',
      start: index,
      end: index + name.length,
    })),
    ...findTags(text).map(({ word, start, end }): Span => ({
      kind: 'tag',
      target: tagKey(word),
      start,
      end,
    })),
    ...links.map(({ href, start, end }): Span => ({ kind: 'link', target: href, start, end })),
  ].sort((first, second) => first.start - second.start);
}

/** Splits `text` into consecutive segments. Of two overlapping spans, the earlier is kept. */
export function splitIntoSegments(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let index = 0;
  for (const { kind, target, start, end } of findSpans(text)) {
    if (start < index) continue;
    segments.push(
      { kind: 'plain', text: text.slice(index, start), target: '' },
      { kind, text: text.slice(start, end), target },
    );
    index = end;
  }
  segments.push({ kind: 'plain', text: text.slice(index), target: '' });
  return segments.filter((segment) => segment.text !== '');
}
