import {
  buildStemIndex,
  filterTagsByPrefix,
  findHashWordAtCursor,
  findNearMisses,
  suggestTags,
} from '@domain/tagDirectory';

const directory = [
  'ux_design',
  'design',
  'designs',
  'figma',
  'react_native',
  'news',
  '__proto__',
  'constructor',
  'resign',
].map((tag) => ({ tag, useCount: 1, lastUsedAt: 0 }));
const getKeys = (entries) => entries.map(({ tag }) => tag);

test.each([
  ['any good Figma course?', ['figma']],
  ['we use React Native', ['react_native']],
  ['figma is great #figma', []],
  ['two designs #design', []],
  ['see https://figma.com/file', []],
  ['a new toString constructor', ['constructor']],
])('suggestTags for %j', (text, expectedTags) => {
  expect(suggestTags(text, buildStemIndex(directory))).toEqual(expectedTags);
});

test.each([
  [['design'], ['ux_design', 'designs']],
  [['reactnative'], ['react_native']],
  [['product_design'], ['design', 'designs']],
  [['__'], []],
])('findNearMisses for %j', (interests, expectedTags) => {
  expect(getKeys(findNearMisses(interests, directory))).toEqual(expectedTags);
});

test('filterTagsByPrefix ranks a matching start above a matching later word', () => {
  expect(getKeys(filterTagsByPrefix(directory, 'des'))).toEqual(['design', 'designs', 'ux_design']);
});

test('findHashWordAtCursor returns the whole word around the cursor', () => {
  expect(findHashWordAtCursor('#a #desk top', 6)).toEqual({ word: 'desk', start: 3, end: 8 });
});
