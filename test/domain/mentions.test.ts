import { findMentionAtCursor, markMentions } from '@domain/mentions';

const ann = { userId: 'ann', displayName: 'Ann' };
const annLee = { userId: 'annLee', displayName: 'Ann Lee' };

test.each([
  ['@Ann Lee hello', ['annLee']],
  ['@Ann and @Ann Lee', ['annLee', 'ann']],
  ['@Annie', []],
  ['the name was deleted', []],
])('markMentions in %j', (text, expectedIds) => {
  expect(markMentions(text, [ann, annLee]).userIds).toEqual(expectedIds);
});

test('markMentions treats pattern syntax in a name as text', () => {
  expect(markMentions('hi @A.* $&', [{ userId: 'a', displayName: 'A.* $&' }]).text).toBe(
    'hi @\u2068A.* $&\u2069',
  );
});

test.each([
  ['hi @', ''],
  ['hi @Ravi Me', 'Ravi Me'],
  ['ravi@exam', undefined],
  ['meet @ noon', undefined],
  ['@Ann thanks', undefined],
])('findMentionAtCursor at the end of %j', (text, expectedPrefix) => {
  expect(findMentionAtCursor(text, text.length, [ann])?.namePrefix).toBe(expectedPrefix);
});
