import fc from 'fast-check';
import { splitIntoSegments } from '@/features/feed/model/textSegments';

test('finds tags, links and marked mentions', () => {
  const segments = splitIntoSegments('@\u2068Ann Lee\u2069 see example.org/a#top, #Design');
  expect(segments.filter(({ kind }) => kind !== 'plain')).toEqual([
    { kind: 'mention', text: '@\u2068Ann Lee\u2069', target: '' },
    { kind: 'link', text: 'example.org/a#top', target: 'http://example.org/a#top' },
    { kind: 'tag', text: '#Design', target: 'design' },
  ]);
});

test.each(['javascript:alert(1)', 'file:///etc/hosts'])('does not link %s', (text) => {
  expect(splitIntoSegments(text)).toEqual([{ kind: 'plain', text, target: '' }]);
});

test('the segments always join to the original text', () => {
  const unit = fc.constantFrom(
    '#ab',
    ' ',
    'a.org',
    '/',
    '@\u2068',
    '\u2069',
    'x',
    'https://',
    '😀',
  );
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(
        splitIntoSegments(text)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { numRuns: 500 },
  );
});
