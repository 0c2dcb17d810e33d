import fc from 'fast-check';
import { parseTags, tagKey, tagKeySchema } from '@domain/tags';
import { taggedTextArbitrary, tagWordArbitrary } from '../support/arbitraries';

describe('parseTags', () => {
  test.each([
    ['#Design', ['design']],
    ['＃design', ['design']],
    ['(#DESIGN)', ['design']],
    ['#ｄｅｓｉｇｎ', ['design']],
    ['#डिज़ाइन', ['डिज़ाइन']],
    ['#माँ', ['माँ']],
    ['#设计。', ['设计']],
    ['#__proto__ #constructor', ['__proto__', 'constructor']],
    ['#b2 #a1, #B2', ['b2', 'a1']],
    ['❤️#design', ['design']],
    ['https://example.org #top', ['top']],
    [`#${'a'.repeat(30)}`, ['a'.repeat(30)]],
  ])('reads %s', (text, expectedTags) => {
    expect(parseTags(text)).toEqual(expectedTags);
  });

  test.each([
    'https://example.org/a#top',
    'https://example.org/#top',
    'example.org/?q=#top',
    'F#major',
    'डिज़ाइनें#टैग',
    '#a',
    '#e\u0301',
    '# design',
    '#️⃣',
    `#${'a'.repeat(31)}`,
  ])('finds no tag in %s', (text) => {
    expect(parseTags(text)).toEqual([]);
  });

  test('returns distinct valid keys for any text', () => {
    const textArbitrary = fc.oneof(taggedTextArbitrary, fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const tags = parseTags(text);
        expect([...new Set(tags)].map((tag) => tagKeySchema.parse(tag))).toEqual(tags);
      }),
      { numRuns: 1000 },
    );
  });

  // At 250 times the message limit, a quadratic parser would need hours instead of milliseconds.
  test.each(['#', 'a', '.a', '#a', ' #a', '\u0301', '\u0301\u0316', 'www.', '://'])(
    'stays linear on a long run of %j',
    (unit) => {
      expect(parseTags(`#a${unit.repeat(1_000_000 / unit.length)} #end`).at(-1)).toBe('end');
    },
  );
});

describe('tagKey', () => {
  test.each([
    ['ΟΔΟΣ', 'οδος'],
    ['Дизайн', 'дизайн'],
    ['STRASSE', 'Straße'],
    ['İstanbul', 'istanbul'],
    ['caf\u00e9', 'cafe\u0301'],
    ['ﾃﾞｻﾞｲﾝ', 'デザイン'],
    ['می\u200cخواهم', 'میخواهم'],
  ])('equates %s and %s', (first, second) => {
    expect(tagKey(first)).toBe(tagKey(second));
  });

  test.each([
    ['café', 'cafe'],
    ['má', 'mà'],
  ])('distinguishes %s from %s', (first, second) => {
    expect(tagKey(first)).not.toBe(tagKey(second));
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(tagWordArbitrary, (word) => {
        expect(tagKey(tagKey(word))).toBe(tagKey(word));
      }),
      { numRuns: 5000 },
    );
  });
});
