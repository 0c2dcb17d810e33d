import { omit, range } from 'es-toolkit';
import fc from 'fast-check';
import { collection, doc, getDocsFromServer, query, setDoc, where } from 'firebase/firestore';
import { getMessageAuthor } from '@domain/profile';
import { createFirestoreMessageGateway } from '@/features/messages/api/firestoreMessageGateway';
import { seedMessages } from '../../dev/fixtures/messages';
import { generateId } from '../../dev/fixtures/writes';
import { taggedTextArbitrary } from '../support/arbitraries';
import { buildInput } from '../support/buildMessage';
import { connectAs } from '../support/client';
import { callAs, readStoredMessage } from '../support/server';
import { buildMessageDocument, isAllowed, seedScenario } from './support/scenario';

let scenario, firestore;
beforeEach(async () => {
  scenario = await seedScenario();
  firestore = connectAs(scenario.owner);
});

function canPost(overrides = {}, text = undefined) {
  const id = generateId();
  return isAllowed(
    setDoc(doc(firestore, 'messages', id), {
      ...buildMessageDocument(scenario, id, text),
      ...overrides,
    }),
  );
}

const buildKeys = (count) => range(count).map((index) => `key${index}`);

test('accepts a message at every limit', async () => {
  expect(
    await canPost({
      text: '😀'.repeat(2000),
      tags: buildKeys(20),
      mentions: buildKeys(20),
      parentId: scenario.messageId,
    }),
  ).toBe(true);
});

test.each([
  ['blank text', { text: ' \n' }],
  ['4,001 characters', { text: 'a'.repeat(4001) }],
  ['21 tags', { tags: buildKeys(21) }],
  ['an uppercase tag', { tags: ['Design'] }],
  ['a tag with a slash', { tags: ['a/b'] }],
  ['a tag with a space', { tags: ['a b'] }],
  ['a repeated tag', { tags: ['ab', 'ab'] }],
  ['a numeric tag', { tags: [12] }],
  ['21 mentions', { mentions: buildKeys(21) }],
  ['a mention with a slash', { mentions: ['a/b'] }],
  ["someone else's name", { authorName: 'Cora Creator' }],
  ['another city', { city: 'Delhi', cityKey: 'delhi' }],
  ['a pin', { pinned: true }],
  ['a reply count', { replyCount: 3 }],
  ['a client timestamp', { createdAt: new Date() }],
  ['a change timestamp', { changedAt: new Date() }],
  ['another clientId', { clientId: 'other' }],
  ['an unknown field', { status: 'sent' }],
  ['a missing parent', { parentId: 'missing' }],
])('denies a message with %s', async (_, overrides) => {
  expect(await canPost(overrides)).toBe(false);
});

test('denies a message with a missing field', async () => {
  const fields = omit(buildMessageDocument(scenario, 'partial'), ['deletedAt']);
  expect(await isAllowed(setDoc(doc(firestore, 'messages/partial'), fields))).toBe(false);
});

test("denies a message in another group's channel", async () => {
  const { group } = await seedScenario();
  expect(await canPost({ channelId: group.channelIds.general })).toBe(false);
});

test("denies a reply to another group's message", async () => {
  expect(await canPost({ parentId: (await seedScenario()).messageId })).toBe(false);
});

test('denies a reply whose parent is itself a reply', async () => {
  const [replyId] = await seedMessages(scenario.group, [
    { author: scenario.owner, text: 'Reply', parentId: scenario.messageId },
  ]);
  expect(await canPost({ parentId: replyId })).toBe(false);
});

test('denies a message in an archived channel', async () => {
  await callAs(scenario.admin, 'archiveChannel', {
    groupId: scenario.groupId,
    channelId: scenario.group.channelIds.general,
    archived: true,
  });
  expect(await canPost()).toBe(false);
});

test('denies a message from someone who left', async () => {
  await callAs(scenario.owner, 'leaveGroup', { groupId: scenario.groupId });
  expect(await canPost()).toBe(false);
});

test("denies reading a deleted group's messages", async () => {
  await callAs(scenario.creator, 'deleteGroup', { groupId: scenario.groupId });
  expect(
    await isAllowed(
      getDocsFromServer(
        query(collection(firestore, 'messages'), where('groupId', '==', scenario.groupId)),
      ),
    ),
  ).toBe(false);
});

test('accepts every tag list that the parser produces', () =>
  fc.assert(
    fc.asyncProperty(taggedTextArbitrary, async (text) => {
      expect(await canPost({ text: 'Hello' }, text)).toBe(true);
    }),
  ));

test('concurrent and repeated attempts of one send all succeed and store it once', async () => {
  const gateway = createFirestoreMessageGateway(firestore);
  const id = gateway.createMessageId();
  const input = buildInput('Once', {
    groupId: scenario.groupId,
    channelId: scenario.group.channelIds.general,
  });
  const attemptSend = () => gateway.sendMessage(id, input, getMessageAuthor(scenario.owner));
  await Promise.all([attemptSend(), attemptSend()]);
  const storedMessage = await readStoredMessage(id);
  await attemptSend();
  expect(await readStoredMessage(id)).toEqual(storedMessage);
});
