import fc from 'fast-check';

const TRICKY_CHARACTERS = [
  ...'aZ9_ßẞİıΣςéÉǆǅﬁŀŉΐᾳｶﾞＡ＿डिज़ाइनไทย설계设计𐐀𝒜ﷺ',
  '\u0301',
  '\u0307',
  '\u0345',
  '\u200c',
  '\u200d',
  '\u3164',
];

export const tagWordArbitrary = fc.string({
  unit: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...TRICKY_CHARACTERS) },
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 32,
});

export const taggedTextArbitrary = fc
  .array(tagWordArbitrary, { maxLength: 20, size: 'max' })
  .map((words) => words.map((word) => `#${word}`).join(' '));
