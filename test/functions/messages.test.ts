import { range } from 'es-toolkit';
import { seedMessages } from '../../dev/fixtures/messages';
import { syncTagCounts } from '../../functions/src/messages/syncMessageCounts';
import { collections } from '../../functions/src/shared/database';
import { callAs, getOutcome, readDocument, readStoredMessage, seedTeam } from '../support/server';

let team;
beforeEach(async () => {
  team = await seedTeam();
});

async function postMessage(text, fields = {}) {
  return (await seedMessages(team.group, [{ author: team.member, text, ...fields }]))[0];
}

const seedPins = (count) =>
  seedMessages(
    team.group,
    range(count).map(() => ({ author: team.member, text: 'Pinned', pinned: true })),
  );
const pinAs = (user, messageId) =>
  getOutcome(callAs(user, 'pinMessage', { messageId, pinned: true }));
const retagMessage = (messageId, addedTags, removedTags = []) =>
  getOutcome(callAs(team.member, 'retagMessage', { messageId, addedTags, removedTags }));
const deleteMessage = (messageId) => callAs(team.admin, 'deleteMessage', { messageId });

async function readTagCounts() {
  const { docs } = await collections.groupTags.where('groupId', '==', team.groupId).get();
  return docs.map((entry) => [entry.get('tag'), entry.get('useCount')]);
}

test('of two admins racing for the tenth pin, one is refused', async () => {
  await seedPins(9);
  const [firstId, secondId] = [await postMessage('First'), await postMessage('Second')];
  const outcomes = await Promise.all([pinAs(team.admin, firstId), pinAs(team.creator, secondId)]);
  expect(outcomes.sort()).toEqual(['accepted', 'pin limit']);
});

test('deleting a pinned message frees its pin, once', async () => {
  const [messageId] = await seedPins(10);
  await deleteMessage(messageId);
  await deleteMessage(messageId);
  expect((await readDocument(`groups/${team.groupId}`)).pinCount).toBe(9);
});

test('deleting erases the content and stamps the change', async () => {
  const messageId = await postMessage('Secret #design');
  await deleteMessage(messageId);
  expect(await readStoredMessage(messageId)).toMatchObject({
    text: '',
    tags: [],
    mentions: [],
    deletedAt: expect.any(Number),
    changedAt: expect.any(Number),
  });
});

test('a deleted message can be neither pinned nor retagged', async () => {
  const messageId = await postMessage('Gone');
  await deleteMessage(messageId);
  expect([await pinAs(team.admin, messageId), await retagMessage(messageId, ['design'])]).toEqual([
    'message deleted',
    'message deleted',
  ]);
});

test('retagging refuses a 21st tag', async () => {
  const messageId = await postMessage('#design');
  expect(
    await retagMessage(
      messageId,
      range(20).map((index) => `tag${index}`),
    ),
  ).toBe('tag limit');
});

test('tag counts are right when the trigger repeats', async () => {
  await postMessage('#constructor');
  const messageId = await postMessage('#sales');
  await retagMessage(messageId, ['__proto__', 'constructor'], ['sales']);
  await Promise.all([syncTagCounts(messageId), syncTagCounts(messageId)]);
  await syncTagCounts(messageId);
  expect(await readTagCounts()).toEqual([
    ['__proto__', 1],
    ['constructor', 2],
  ]);
});

test('a deleted message leaves the tag counts', async () => {
  await postMessage('#design');
  const messageId = await postMessage('#design #secret');
  await deleteMessage(messageId);
  await syncTagCounts(messageId);
  expect(await readTagCounts()).toEqual([['design', 1]]);
});
