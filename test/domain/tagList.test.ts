import { range } from 'es-toolkit';
import { appendTypedTags, parseTagList, TAG_LIST_LIMITS } from '@domain/tagList';

test.each([
  ['#UX, Product Design', ['ux', 'product_design']],
  ['#ux #ui#css', ['ux', 'ui', 'css']],
  ['ux;\r\n\r\n UX \tdata-science,', ['ux', 'data_science']],
  ['- design\n2. hiring\n• “sales”.', ['design', 'hiring', 'sales']],
  ['デザイン、採用', ['デザイン', '採用']],
  ['  ', []],
])('parseTagList reads %j', (text, tags) => {
  expect(parseTagList(text)).toEqual({ tags, error: null });
});

test.each([
  ['C++', '“C++” can only have letters, digits and underscores'],
  ['C#, go', '“C#” can only have letters, digits and underscores'],
  ['x', '“x” needs at least 2 characters'],
])('parseTagList names the problem in %j', (text, error) => {
  expect(parseTagList(text).error).toBe(error);
});

test('appendTypedTags refuses the 21st interest and keeps the list', () => {
  const tags = range(20).map((index) => `tag${index}`);
  expect(appendTypedTags(tags, 'extra', TAG_LIST_LIMITS.interests)).toEqual({
    tags,
    error: 'You can follow up to 20 interests. Remove one first.',
  });
});
