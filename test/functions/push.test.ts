import { seedMessages } from '../../dev/fixtures/messages';
import { generateId } from '../../dev/fixtures/writes';
import { sendMessageAlerts } from '../../functions/src';
import { getMembershipRef } from '../../functions/src/shared/access';
import { collections } from '../../functions/src/shared/database';
import { readInbox } from '../support/inbox';
import { callAs, readDocument, seedTeam } from '../support/server';

let team;
beforeEach(async () => {
  team = await seedTeam({ name: 'Design Guild' });
});

async function registerDevice(user, platform = 'android', token = generateId()) {
  await callAs(user, 'registerDevice', { platform, token });
  return token;
}

const setPreferences = (preferences) =>
  getMembershipRef(team.groupId, team.member.id).update(preferences);
const runTrigger = (messageId) => sendMessageAlerts.run({ params: { messageId } });

async function postAndAlert(text, { id, ...overrides } = {}) {
  const [messageId] = await seedMessages(team.group, [{ id, author: team.admin, text }]);
  await collections.messages.doc(messageId).set(overrides, { merge: true });
  await runTrigger(messageId);
  return messageId;
}

test('a loud FCM push is data-only, of high priority, on the loud channel', async () => {
  const token = await registerDevice(team.member, 'android');
  const messageId = await postAndAlert('Hello');
  const [{ payload }] = await readInbox(token);
  expect(payload).toEqual({
    token,
    android: { priority: 'HIGH' },
    data: {
      title: 'Design Guild',
      message: 'Adam Admin: Hello',
      channelId: 'messages',
      tag: messageId,
      body: expect.stringContaining(messageId),
    },
  });
});

test('a loud APNs push has a sound, the topic and the data beside aps', async () => {
  const token = await registerDevice(team.member, 'ios');
  const messageId = await postAndAlert('Hello');
  expect(await readInbox(token)).toMatchObject([
    {
      headers: { 'apns-topic': 'app.tagora', 'apns-push-type': 'alert' },
      payload: {
        aps: { alert: { title: 'Design Guild', body: 'Adam Admin: Hello' }, sound: 'default' },
        body: { messageId },
      },
    },
  ]);
});

describe.each(['android', 'ios'])('on %s', (platform) => {
  test('the largest possible message fits the payload limit', async () => {
    const token = await registerDevice(team.member, platform);
    await collections.groups.doc(team.groupId).update({ name: '\u0001'.repeat(60) });
    await postAndAlert('\u0001'.repeat(4000), { id: generateId().padEnd(128, 'x') });
    expect(await readInbox(token)).toHaveLength(1);
  });

  test('a transient failure is retried', async () => {
    const token = await registerDevice(team.member, platform, `flaky${generateId()}`);
    await postAndAlert('Hello');
    expect(await readInbox(token)).toHaveLength(1);
  });

  test('a dead token is deleted, and a live one kept', async () => {
    await registerDevice(team.member, platform, `dead${generateId()}`);
    const token = await registerDevice(team.member, platform);
    await postAndAlert('Hello');
    expect(await readDocument(`devices/${team.member.id}`)).toEqual({
      devices: [{ platform, token }],
    });
  });
});

test('a repeated trigger sends no second push', async () => {
  const token = await registerDevice(team.member);
  await runTrigger(await postAndAlert('Hello'));
  expect(await readInbox(token)).toHaveLength(1);
});

test('under mentions only, a mention, an interest and a followed thread each alert once', async () => {
  const token = await registerDevice(team.member);
  await setPreferences({ notifyMode: 'mentions', notifyRelevant: true, interests: ['design'] });
  const parentId = await postAndAlert('Chatter');
  await collections.threadFollows.add({ userId: team.member.id, messageId: parentId });
  await postAndAlert('Mention', { mentions: [team.member.id] });
  await postAndAlert('Both #design', { mentions: [team.member.id] });
  await postAndAlert('Reply', { parentId });
  const bodies = (await readInbox(token)).map(({ payload }) => payload.data.message);
  expect(bodies).toEqual(['Adam Admin: Mention', 'Adam Admin: Both #design', 'Adam Admin: Reply']);
});

test('a mention reaches neither an outsider nor a former member', async () => {
  const tokens = [await registerDevice(team.outsider), await registerDevice(team.member)];
  await callAs(team.member, 'leaveGroup', { groupId: team.groupId });
  await postAndAlert('Secret', { mentions: [team.outsider.id, team.member.id] });
  expect(await Promise.all(tokens.map(readInbox))).toEqual([[], []]);
});

test('a blocked author causes no push', async () => {
  const token = await registerDevice(team.member);
  await collections.blocks.add({ userId: team.member.id, blockedId: team.admin.id });
  await postAndAlert('Hello');
  expect(await readInbox(token)).toEqual([]);
});

test('a token belongs to whoever registered it last', async () => {
  const token = await registerDevice(team.member);
  await registerDevice(team.outsider, 'android', token);
  await postAndAlert('Members only');
  expect(await readInbox(token)).toEqual([]);
});
