import { seedAccount } from '../../dev/fixtures/accounts';
import { seedMembers } from '../../dev/fixtures/groups';
import { buildTexts, expect, seedChat, test } from './support/fixtures';

const buildNotes = (count, prefix = 'Note') => buildTexts(count, (number) => `${prefix} ${number}`);
/** Measured from the tabs, because the offline banner above them comes and goes. */
async function readTop(message) {
  const tabsBox = await message.page().getByRole('tablist', { name: 'Chat tabs' }).boundingBox();
  return Math.round((await message.boundingBox()).y - tabsBox.y);
}

test('two members chat live', async ({ openApp }) => {
  const { creator, member, group } = await seedChat();
  const [asha, ravi] = [await openApp(creator, group), await openApp(member, group)];
  await asha.sendMessage('Hello Ravi');
  await ravi.expectMessages(['Hello Ravi']);
  await ravi.sendMessage('Hello Asha');
  await asha.expectMessages(['Hello Ravi', 'Hello Asha']);
});

test("Acceptance 6: the City tab shows only messages from the viewer's city", async ({
  openApp,
}) => {
  const { creator, member, group } = await seedChat();
  const neighbour = await seedAccount({ displayName: 'Noor Sheikh', city: 'PUNE' });
  await seedMembers(group, [neighbour]);
  await (await openApp(creator, group)).sendMessage('From Delhi');
  await (await openApp(neighbour, group)).sendMessage('From Pune');
  const app = await openApp(member, group);
  await app.expectMessages(['From Delhi', 'From Pune']);
  await app.tapTab('City');
  await app.expectMessages(['From Pune']);
});

test('the City tab prompts a member who has no city', async ({ openApp }) => {
  const { group } = await seedChat();
  const nomad = await seedAccount({ displayName: 'Noor Sheikh' });
  await seedMembers(group, [nomad]);
  const app = await openApp(nomad, group);
  await app.tapTab('City');
  await expect(app.getByRole('button', 'Set your city')).toBeVisible();
});

test('a message goes to the picked channel', async ({ openApp }) => {
  const { member, group } = await seedChat({ read: ['In general'] });
  const app = await openApp(member, group);
  await app.tapButton('Channel: general');
  await app.tapAndClose('jobs');
  await app.sendMessage('In jobs');
  await app.tapTab('jobs');
  await app.expectMessages(['In jobs']);
});

test('a draft survives a restart', async ({ openApp }) => {
  const { member, group } = await seedChat();
  const app = await openApp(member, group);
  await app.fillField('Message', 'Half a thought');
  await app.page.reload();
  await app.openGroup(group);
  await expect(app.getByRole('textbox', 'Message')).toHaveValue('Half a thought');
});

test('a draft stored without a cursor index opens whole', async ({ openApp }) => {
  const { member, group } = await seedChat();
  const app = await openApp(member);
  await app.page.evaluate(
    ([key, drafts]) => localStorage.setItem(key, JSON.stringify(drafts)),
    [
      `tagora:v1:user:${member.id}:drafts`,
      { [`${group.id}/`]: { text: 'From 1.0.0', mentions: [] } },
    ],
  );
  await app.restartApp();
  await app.openGroup(group);
  await expect(app.getByRole('textbox', 'Message')).toHaveValue('From 1.0.0');
});

test('text over 4,000 characters is kept but cannot be sent', async ({ openApp }) => {
  const { member, group } = await seedChat();
  const app = await openApp(member, group);
  await app.fillField('Message', 'a'.repeat(4001));
  await expect(app.getByText('4,001/4,000')).toBeVisible();
  await expect(app.getByRole('button', 'Send')).toBeDisabled();
});

test('scrolling up pages to the first message, and the button jumps back', async ({ openApp }) => {
  const { member, group } = await seedChat({ read: buildNotes(110) });
  const app = await openApp(member, group);
  await expect(app.getMessage('Note 110')).toBeInViewport();
  await app.scrollUntilVisible(app.getMessage('Note 1'), -600);
  await app.tapButton('Jump to latest');
  await expect(app.getMessage('Note 110')).toBeInViewport();
});

test('an older page loads without moving the visible messages', async ({ openApp }) => {
  const { member, group } = await seedChat({ read: buildNotes(70) });
  const app = await openApp(member, group);
  await expect(app.getMessage('Note 70')).toBeInViewport();
  await app.setOffline(true);
  await app.scrollUntilVisible(app.getByText('Reconnect to load older messages'), -600);
  const topBefore = await readTop(app.getMessage('Note 23'));
  await app.setOffline(false);
  await expect(app.getMessage('Note 20')).toBeVisible();
  await expect.poll(() => readTop(app.getMessage('Note 23'))).toBe(topBefore);
});

test('an arrival does not move the list while the member reads older messages', async ({
  openApp,
}) => {
  const { member, group, postMessages } = await seedChat({ read: buildNotes(30) });
  const app = await openApp(member, group);
  await app.scrollUntilVisible(app.getByText('Today'), -2000);
  await expect(app.getByRole('button', 'Jump to latest')).toBeVisible();
  const topBefore = await readTop(app.getMessage('Note 3'));
  await postMessages(['Fresh']);
  await expect(app.getByRole('tab', 'All, 1 unread')).toBeVisible();
  expect(await readTop(app.getMessage('Note 3'))).toBe(topBefore);
});

test('the list follows an arrival while the member is at the end', async ({ openApp }) => {
  const { member, group, postMessages } = await seedChat({ read: buildNotes(30) });
  const app = await openApp(member, group);
  await expect(app.getMessage('Note 30')).toBeInViewport();
  await postMessages(['Fresh']);
  await expect(app.getMessage('Fresh')).toBeInViewport({ ratio: 1 });
});

for (const count of [30, 70]) {
  test(`${count} messages missed during an outage stay unread until they are scrolled to`, async ({
    openApp,
  }) => {
    const { member, group, postMessages } = await seedChat({ read: buildNotes(20) });
    const app = await openApp(member, group);
    await expect(app.getMessage('Note 20')).toBeInViewport();
    await app.setOffline(true);
    await postMessages(buildNotes(count, 'Missed'));
    await app.setOffline(false);
    await expect(app.getByRole('tab', /^All, \d\d unread/)).toBeVisible();
    await expect(app.getMessage('Note 20')).toBeInViewport();
    await app.scrollUntilVisible(app.getMessage('Missed 10'), 300);
    await app.scrollUntilVisible(app.getMessage(`Missed ${count}`), 400);
    await expect(app.getByRole('tab', 'All')).toBeVisible();
  });
}

test('a burst that is too large to follow offers the jump button', async ({ openApp }) => {
  const { member, group, postMessages } = await seedChat({ read: buildNotes(20) });
  const app = await openApp(member, group);
  await expect(app.getMessage('Note 20')).toBeInViewport();
  await app.waitUntilSettled();
  await postMessages(buildNotes(30, 'Burst'));
  await app.tapButton('Jump to latest');
  await expect(app.getMessage('Burst 30')).toBeInViewport();
});

test('a channel opens at its end although its cached page is far behind', async ({ openApp }) => {
  const { member, group, postMessages } = await seedChat({ read: buildNotes(20) });
  const app = await openApp(member, group);
  await expect(app.getMessage('Note 20')).toBeInViewport();
  await app.tapTab('jobs');
  await postMessages(buildNotes(25, 'Later'));
  await app.tapTab('general');
  await expect(app.getMessage('Later 25')).toBeInViewport();
});

test('a message in context stays in view although its cached page is far behind', async ({
  openApp,
}) => {
  const { member, group, postMessages } = await seedChat({
    read: [...buildNotes(20), 'Idea #design'],
  });
  const app = await openApp(member, group);
  await expect(app.getMessage('Idea #design')).toBeInViewport();
  await app.tapTab('Relevant');
  await postMessages(buildNotes(25, 'Later'));
  await app.tapButton('general · Show in context');
  await expect(app.getMessage('Later 1')).toBeVisible();
  await app.waitUntilSettled();
  await expect(app.getMessage('Idea #design')).toBeInViewport();
});

test('Mark all read clears the counts on another device too', async ({ openApp }) => {
  const { member } = await seedChat({ unread: ['One', 'Two #design'] });
  const [phone, tablet] = [await openApp(member), await openApp(member)];
  await expect(
    tablet.getByRole('button', 'Design Guild, 1 relevant, 2 unread, Asha Rao: Two #design'),
  ).toBeVisible();
  await phone.tapButton('Mark all read');
  await expect(tablet.getByRole('button', 'Design Guild, Asha Rao: Two #design')).toBeVisible();
});
