import { range } from 'es-toolkit';
import { getNewlyTagged } from '@/features/unread/model/groupUnread';
import { seedMessages } from '../../dev/fixtures/messages';
import { connectAs } from '../support/client';
import { callAs, readStoredMessage, seedTeam } from '../support/server';
import { waitUntil } from '../support/waitUntil';
import { createUnreadTracker } from './support/emulatorClient';

let team, tracker, stopListening;

async function postMessages(texts, author = team.admin) {
  const messageIds = await seedMessages(
    team.group,
    texts.map((text) => ({ author, text })),
  );
  return Promise.all(messageIds.map(readStoredMessage));
}

function expectCounts(allCount, relevantCount) {
  return waitUntil(() =>
    expect(tracker.store.getState()).toMatchObject({ allCount, relevantCount }),
  );
}

function expectNewlyTagged(texts) {
  return waitUntil(() =>
    expect(getNewlyTagged(tracker.store.getState()).map(({ text }) => text)).toEqual(texts),
  );
}

function addTag(message, tag) {
  return callAs(team.admin, 'retagMessage', {
    messageId: message.id,
    addedTags: [tag],
    removedTags: [],
  });
}

beforeEach(async () => {
  team = await seedTeam();
  const user = { ...team.member, interests: ['design'] };
  tracker = createUnreadTracker({ firestore: connectAs(user), user, groupId: team.groupId });
  stopListening = tracker.startListening();
});
afterEach(() => stopListening());

test('counts stop at the cap', async () => {
  await postMessages(range(120).map(String));
  await expectCounts(100, 0);
});

test("the user's own messages are not unread", async () => {
  await postMessages(['mine #design'], team.member);
  await postMessages(['theirs']);
  await expectCounts(1, 0);
});

describe('with four unread messages, of which the first and third are relevant', () => {
  let messages;
  beforeEach(async () => {
    messages = await postMessages(['one #design', 'two #sales', 'three #design', 'four']);
    await expectCounts(4, 2);
  });

  test('reading Relevant passes only the unbroken seen prefix of All', async () => {
    tracker.markSeen([messages[0], messages[2]], 'relevant');
    await expectCounts(3, 0);
  });

  test('jumping to the end of All leaves Relevant unread', async () => {
    tracker.markSeen(messages.slice(2), 'all');
    await postMessages(['five #design']);
    await expectCounts(1, 3);
  });

  test('seeing everything in another view clears both counts', async () => {
    tracker.markSeen(messages, null);
    await expectCounts(0, 0);
  });

  test('marking all read moves both cursors', async () => {
    tracker.markAllRead();
    await postMessages(['five #design']);
    await expectCounts(1, 1);
  });

  test('a deleted message stops counting', async () => {
    await callAs(team.admin, 'deleteMessage', { messageId: messages[0].id });
    await expectCounts(3, 1);
  });

  test("a new interest's messages after the cursor count", async () => {
    tracker.setInterests(['design', 'sales']);
    await expectCounts(4, 3);
  });

  test('a retag after the cursor raises the count instead of the strip', async () => {
    await addTag(messages[3], 'design');
    await expectCounts(4, 3);
    await expectNewlyTagged([]);
  });

  test('behind the cursor, only a retag that makes a message relevant is newly tagged', async () => {
    tracker.markAllRead();
    await addTag(messages[0], 'unrelated');
    await addTag(messages[1], 'design');
    await expectNewlyTagged(['two #sales']);
  });
});
