import { decideAlertLevel } from '@domain/alerts';
import { buildMessage } from '../support/buildMessage';

const RECIPIENT = {
  userId: 'me',
  interests: ['design', 'noisy'],
  silencedTags: ['offtopic', 'noisy'],
  hasBlockedAuthor: false,
  followsThread: false,
};

const SETTINGS = [
  { notifyMode: 'all', notifyRelevant: false },
  { notifyMode: 'mentions', notifyRelevant: false },
  { notifyMode: 'mentions', notifyRelevant: true },
  { notifyMode: 'off', notifyRelevant: true },
];

// Expected levels under: all, mentions only, mentions and interests, off.
test.each([
  ['an untagged message', {}, 'loud none none none'],
  ['a tag that is neither followed nor silenced', { tags: ['sales'] }, 'loud none none none'],
  ['an interest', { tags: ['design'] }, 'loud none loud none'],
  ['a silenced tag', { tags: ['offtopic'] }, 'silent none none none'],
  ['a silenced and an ordinary tag', { tags: ['offtopic', 'sales'] }, 'loud none none none'],
  ['a silenced interest', { tags: ['noisy'] }, 'silent none silent none'],
  ['a mention', { mentions: ['me'] }, 'loud loud loud none'],
  ["someone else's mention", { mentions: ['other'] }, 'loud none none none'],
  [
    'a mention under a silenced tag',
    { mentions: ['me'], tags: ['offtopic'] },
    'silent silent silent none',
  ],
  ['a followed thread', { followsThread: true }, 'loud loud loud none'],
  [
    'an untagged reply to a silenced message',
    { parentTags: ['offtopic'] },
    'silent none none none',
  ],
  [
    'a tagged reply to a silenced message',
    { parentTags: ['offtopic'], tags: ['sales'] },
    'loud none none none',
  ],
  ['an untagged reply to an interest', { parentTags: ['design'] }, 'loud none none none'],
  [
    'a followed, silenced thread',
    { followsThread: true, parentTags: ['offtopic'] },
    'silent silent silent none',
  ],
  ["the recipient's own message", { authorId: 'me', tags: ['design'] }, 'none none none none'],
  [
    "a blocked author's mention",
    { hasBlockedAuthor: true, mentions: ['me'] },
    'none none none none',
  ],
])('%s', (_, fields, expectedLevels) => {
  const levels = SETTINGS.map((settings) =>
    decideAlertLevel(buildMessage(fields), fields.parentTags ?? [], {
      ...RECIPIENT,
      ...settings,
      ...fields,
    }),
  );
  expect(levels.join(' ')).toBe(expectedLevels);
});
