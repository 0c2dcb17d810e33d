import { convertToTimestamp } from '@domain/primitives';
import { buildFeedRows } from '@/features/feed/model/feedRows';
import { buildMessage } from '../support/buildMessage';

function buildMessageAt(id, localTime, fields = {}) {
  return buildMessage({
    id,
    createdAt: convertToTimestamp(new Date(`2027-01-${localTime}`)),
    ...fields,
  });
}

function buildRows(messages, options = {}) {
  return buildFeedRows({ messages, outgoing: [], firstUnread: null, pageStartIds: [], ...options });
}

const first = buildMessageAt('a', '05T23:50');

test.each([
  ['the same sender soon after', buildMessageAt('b', '05T23:55'), false],
  ['another sender', buildMessageAt('b', '05T23:55', { authorId: 'other' }), true],
  ['another channel', buildMessageAt('b', '05T23:55', { channelId: 'jobs' }), true],
  ['the next day', buildMessageAt('b', '06T00:00'), true],
])('isRunStart for %s', (_, second, expected) => {
  expect(buildRows([first, second]).at(-1).isRunStart).toBe(expected);
});

test('a day marker and then the divider precede the first unread message of a day', () => {
  const second = buildMessageAt('b', '06T08:00');
  const rows = buildRows([first, second], { firstUnread: second });
  expect(rows.map(({ kind }) => kind)).toEqual([
    'day',
    'message',
    'day',
    'unreadDivider',
    'message',
  ]);
});

test('a delivered message replaces its outgoing copy', () => {
  const rows = buildRows([first], { outgoing: [{ message: first, job: { status: 'sent' } }] });
  expect(rows.filter(({ kind }) => kind === 'message')).toMatchObject([
    { key: 'a', job: undefined },
  ]);
});
