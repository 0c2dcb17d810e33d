import { seedAccount } from '../../dev/fixtures/accounts';
import { generateId } from '../../dev/fixtures/writes';
import { SAMPLE_INVITE_CODE } from '../../dev/sample/loadSampleData';
import { readInbox } from '../support/inbox';
import { readDocument } from '../support/server';
import { expect, seedChat, test } from './support/fixtures';

const readTokens = async (user) =>
  (await readDocument(`devices/${user.id}`))?.devices.map(({ token }) => token) ?? [];

/** Signs `user` in on a device stand-in that has the given state. */
async function openDevice(openApp, user, device) {
  const app = await openApp();
  await app.page.evaluate(
    (json) => localStorage.setItem('tagora-dev:device', json),
    JSON.stringify(device),
  );
  await app.page.reload();
  await app.signInWithPassword(user.email);
  return app;
}

async function openRegisteredDevice(openApp, user, platform = 'android') {
  const token = generateId();
  const app = await openDevice(openApp, user, { platform, token });
  await expect.poll(() => readTokens(user)).toContain(token);
  return { app, token };
}

const expectMembership = (group, user, fields) =>
  expect.poll(() => readDocument(`memberships/${group.id}_${user.id}`)).toMatchObject(fields);

test('Acceptance 8: a silenced tag arrives without sound or banner and counts as unread', async ({
  openApp,
}) => {
  const { creator, member, group } = await seedChat();
  const { app, token: androidToken } = await openRegisteredDevice(openApp, member, 'android');
  const { token: iosToken } = await openRegisteredDevice(openApp, member, 'ios');
  await app.openGroup(group);
  await app.openGroupSetting('Notifications');
  await app.tapButton(/^Silenced tags/);
  await app.fillField('Add tags', '#OffTopic');
  await app.tapAndClose('Save');
  await app.page.reload();

  await (await openApp(creator, group)).sendMessage('Cat pictures #offtopic');
  await expect(app.getByText('Silent push')).toBeVisible();
  await expect(app.getByRole('button', /^Design Guild, 1 unread/)).toBeVisible();
  await expect
    .poll(() => readInbox(androidToken))
    .toMatchObject([{ payload: { data: { channelId: 'silenced' } } }]);
  await expect
    .poll(() => readInbox(iosToken))
    .toMatchObject([{ payload: { aps: { 'interruption-level': 'passive' } } }]);
  expect((await readInbox(iosToken))[0].payload.aps).not.toHaveProperty('sound');
});

test('under mentions only, a picked mention alerts and the alert opens its message', async ({
  openApp,
}) => {
  const { creator, member, group } = await seedChat();
  const { app, token } = await openRegisteredDevice(openApp, member);
  await app.openGroup(group);
  await app.openGroupSetting('Notifications');
  await app.getByRole('radio', 'Mentions only').click();
  await expectMembership(group, member, { notifyMode: 'mentions' });

  const authorApp = await openApp(creator, group);
  await authorApp.sendMessage('Chatter');
  await authorApp.fillField('Message', 'Over to @rav');
  await authorApp.tapButton('Insert @Ravi Menon');
  await authorApp.tapButton('Send');

  await app.getByText('Loud push').click();
  await expect(app.getByTestId('message-body').filter({ hasText: 'Over to' })).toBeInViewport();
  expect(await readInbox(token)).toHaveLength(1);
});

test('the chat that is open shows no alert', async ({ openApp }) => {
  const { member, group, postMessages } = await seedChat();
  const { app } = await openRegisteredDevice(openApp, member);
  await app.openGroup(group);
  await postMessages(['Hello']);
  await expect
    .poll(() => app.page.evaluate(() => localStorage['tagora-dev:device']))
    .toContain('"receivedCount":1');
  expect(await app.getByText(/(Loud|Silent) push/).count()).toBe(0);
});

test('permission is requested after the first join, not before', async ({ openApp }) => {
  const newcomer = await seedAccount({ displayName: 'New Member' });
  const app = await openApp(newcomer);
  await app.page.goto(`/join/${SAMPLE_INVITE_CODE}`);
  await expect(app.getByRole('button', 'Join')).toBeVisible();
  expect(await readTokens(newcomer)).toEqual([]);
  await app.tapButton('Join');
  await expect.poll(() => readTokens(newcomer)).toHaveLength(1);
});

test('a large group offers mentions and interests in one tap', async ({ openApp }) => {
  const app = await openApp(await seedAccount({ displayName: 'New Member' }));
  await app.page.goto(`/join/${SAMPLE_INVITE_CODE}`);
  await app.tapButton('Join');
  await app.getByRole('switch', 'Keep it quiet').click();
  await app.tapButton('Go to the chat');
  await app.openGroupSetting('Notifications');
  await expect(app.getByRole('switch', 'Also for my interests')).toBeChecked();
});

test('denied permission shows a banner that leads to the system settings', async ({ openApp }) => {
  const { member, group } = await seedChat();
  const app = await openDevice(openApp, member, { permission: 'denied' });
  await app.openGroup(group);
  await app.openGroupSetting('Notifications');
  await expect(app.getByRole('button', 'Open system settings')).toBeVisible();
});

test("signing out offline ends the device's pushes on reconnecting", async ({ openApp }) => {
  const { member } = await seedChat();
  const { app } = await openRegisteredDevice(openApp, member);
  await app.setOffline(true);
  await app.signOut();
  await app.setOffline(false);
  await expect.poll(() => readTokens(member)).toEqual([]);
});
