import fc from 'fast-check';
import { getRelevantFeed } from '@domain/feed';
import { MAX_COMMIT_LAG_MS } from '@domain/limits';
import { convertToTimestamp } from '@domain/primitives';
import { buildMessage } from '../support/buildMessage';
import { createStepsArbitrary, pickItem, TAG_SETS } from './support/scenarios';
import { SimulatedReader } from './support/SimulatedReader';

const ALL_FEED = { groupId: 'group', kind: 'all' };

/** Like Firestore, dates a write now and commits it later. */
function commitLater(server, lagMs, applyWrite) {
  const timestamp = convertToTimestamp(new Date());
  setTimeout(() => {
    applyWrite(timestamp);
    server.notifyListeners();
  }, lagMs % MAX_COMMIT_LAG_MS);
}

function postMessage({ server }, value) {
  const fields = { tags: pickItem(TAG_SETS, value), authorId: value % 7 === 1 ? 'me' : 'author' };
  commitLater(server, value, (createdAt) =>
    server.addMessage(buildMessage({ id: server.createMessageId(), createdAt, ...fields })),
  );
}

/** Each step takes the reader and one random natural number. */
const STEPS = {
  postMessage,
  changeMessage({ server }, value) {
    const change = value % 2 ? { deletedAt: 1, tags: [] } : { tags: pickItem(TAG_SETS, value / 2) };
    commitLater(server, value, (changedAt) => {
      if (server.messages.length > 0)
        server.changeMessage(value % server.messages.length, { ...change, changedAt });
    });
  },
  seeMessages({ server, tracker, interests }, value) {
    const scope = pickItem(['all', 'relevant', null], value);
    const messages = server.selectFeed(
      scope === 'relevant' ? getRelevantFeed('group', interests) : ALL_FEED,
    );
    tracker.markSeen(messages.slice(value % messages.length).slice(0, 2), scope);
  },
  markAllRead: ({ tracker }, value) => value % 4 === 0 && tracker.markAllRead(),
  changeInterests(reader, value) {
    reader.interests = pickItem(TAG_SETS.slice(1), value);
    reader.tracker.setInterests(reader.interests);
  },
  changeLatency: (reader, value) => (reader.latencyMs = value % 2000),
  toggleNetwork: (reader) => reader.setOnline(!reader.server.isOnline),
  restartApp: (reader) => reader.launchApp(),
  advanceTime: (_, value) => jest.advanceTimersByTimeAsync(value),
};

async function startReader() {
  const reader = new SimulatedReader();
  reader.launchApp();
  await jest.runAllTimersAsync();
  return reader;
}

beforeEach(() => jest.useFakeTimers());

test('once activity stops, both counts equal a scan of the server', () =>
  fc.assert(
    fc.asyncProperty(createStepsArbitrary(STEPS), async (steps) => {
      const reader = await startReader();
      for (const [name, value] of steps) await STEPS[name](reader, value);
      reader.setOnline(true);
      await jest.runAllTimersAsync();
      const { cursors, allCount, relevantCount } = reader.tracker.store.getState();
      const relevantFeed = getRelevantFeed('group', reader.interests);
      expect(allCount).toBe(reader.selectUnread(ALL_FEED, cursors.allReadAt).length);
      expect(relevantCount).toBe(reader.selectUnread(relevantFeed, cursors.relevantReadAt).length);
    }),
    { numRuns: 500 },
  ));

test('a message that commits after a later-dated one is counted', async () => {
  const reader = await startReader();
  postMessage(reader, 3000);
  await jest.advanceTimersByTimeAsync(10);
  postMessage(reader, 0);
  await jest.runAllTimersAsync();
  expect(reader.tracker.store.getState().allCount).toBe(2);
});

test('starting in a quiet group counts each scope once', async () => {
  const reader = new SimulatedReader();
  reader.server.addMessage(buildMessage({ createdAt: 1 }));
  reader.launchApp();
  await jest.runAllTimersAsync();
  expect(reader.countQueryCount).toBe(2);
});
