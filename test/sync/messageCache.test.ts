import { range, sumBy } from 'es-toolkit';
import { MergedTimeline } from '@/features/messages/model/MergedTimeline';
import { createHeadRange } from '@/features/messages/model/messageRange';
import { PageStorage, TOTAL_BYTE_BUDGET } from '@/features/messages/model/PageStorage';
import { ScopedStorage } from '@/shared/storage/ScopedStorage';
import { buildMessage } from '../support/buildMessage';
import { SimulatedPhone } from './support/SimulatedPhone';

let phone;
const getShownTexts = () => phone.getTimelineState().range.messages.map(({ text }) => text);
const getStoredText = () => [...phone.store.entries.values()].join();

function addMessages(texts, getGroupId = () => 'group') {
  texts.forEach((text, index) =>
    phone.server.addMessage(
      buildMessage({
        id: `id${index}`,
        createdAt: ++phone.server.clock,
        text,
        groupId: getGroupId(index),
      }),
    ),
  );
}

function createMerge(groupIds) {
  return new MergedTimeline(
    groupIds.map((groupId) => phone.client.createTimeline({ groupId, kind: 'all' }, () => null)),
  );
}

async function visitFeed(feed) {
  await phone.openFeed(feed);
  await jest.runAllTimersAsync();
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = new SimulatedPhone();
  await phone.launchApp();
});

test('offline, an unvisited feed shows its part of the cached All page', async () => {
  addMessages(['one #design', 'two']);
  await visitFeed({ kind: 'all' });
  phone.setOnline(false);
  await phone.launchApp();
  await visitFeed({ kind: 'tags', tags: ['design'] });
  expect(getShownTexts()).toEqual(['one #design']);
});

test('deleted text leaves the stored pages of feeds that are not open', async () => {
  addMessages(['secret #design']);
  await visitFeed({ kind: 'tags', tags: ['design'] });
  expect(getStoredText()).toContain('secret');
  await phone.launchApp();
  phone.server.changeMessage(0, { text: '', tags: [], deletedAt: 9 });
  await visitFeed({ kind: 'pinned' });
  expect(getStoredText()).not.toContain('secret');
});

test('a deletion that commits after a later-dated change still reaches the stored pages', async () => {
  addMessages(['secret', 'other']);
  phone.server.changeMessage(1, { pinned: true, changedAt: 9_000_000 });
  await visitFeed({ kind: 'all' });
  await phone.launchApp();
  phone.server.changeMessage(0, { text: '', deletedAt: 9, changedAt: 8_000_000 });
  await visitFeed({ kind: 'pinned' });
  expect(getStoredText()).not.toContain('secret');
});

test('purging a group removes its stored messages', async () => {
  addMessages(['secret']);
  await visitFeed({ kind: 'all' });
  await phone.client.purgeGroup('group');
  await jest.runAllTimersAsync();
  expect(getStoredText()).not.toContain('secret');
});

test('stored pages stay within the byte budget by evicting the least recent groups', async () => {
  const pageStorage = new PageStorage(new ScopedStorage(phone.store, 'user:me'));
  const messages = range(50).map((index) =>
    buildMessage({ id: `id${index}`, text: 'ड'.repeat(4000) }),
  );
  const pages = [{ feed: { groupId: 'group', kind: 'all' }, range: createHeadRange(messages, 50) }];
  await Promise.all(
    range(10).map((index) => pageStorage.savePages(`group${index}`, { lastChangeAt: 0, pages })),
  );
  expect(
    sumBy([...phone.store.entries.values()], (value) => Buffer.byteLength(value)),
  ).toBeLessThan(TOTAL_BYTE_BUDGET);
  expect(await pageStorage.loadPages('group9')).toEqual({ lastChangeAt: 0, pages });
});

test('a merge of unevenly busy groups is always a gapless prefix of their messages', async () => {
  const texts = range(60).map(String);
  addMessages(texts, (index) => (index % 7 === 0 ? 'quiet' : 'busy'));
  const merge = createMerge(['quiet', 'busy']);
  const newestFirst = [...texts].reverse();
  merge.startListening();
  do {
    void merge.loadOlder(6);
    await jest.runAllTimersAsync();
    const shownTexts = merge.store.getState().messages.map(({ text }) => text);
    expect(shownTexts).toEqual(newestFirst.slice(0, shownTexts.length));
  } while (merge.store.getState().hasOlder);
  expect(merge.store.getState().messages).toHaveLength(60);
});

test('groups that answer together update the merge once', async () => {
  const groupIds = range(10).map(String);
  addMessages(groupIds, String);
  const merge = createMerge(groupIds);
  const shownCounts = [];
  merge.store.subscribe(({ messages }) => shownCounts.push(messages.length));
  merge.startListening();
  await jest.runAllTimersAsync();
  expect(shownCounts).toEqual([10]);
});

test('after missing changes, a row that has just left the head is not kept stale', async () => {
  addMessages(range(10).map(String));
  await visitFeed({ kind: 'all' });
  phone.setOnline(false);
  // The change to the head's oldest row is pushed out of the change window by five others.
  for (const index of [5, 0, 1, 2, 3, 4])
    phone.server.changeMessage(index, { text: '', deletedAt: 1 });
  phone.server.addMessage(buildMessage({ id: 'newest', createdAt: ++phone.server.clock }));
  phone.setOnline(true);
  await jest.runAllTimersAsync();
  expect(getShownTexts()).not.toContain('5');
});
