import { buildTexts, expect, seedChat, test } from './support/fixtures';

test('Acceptance 7: a member has no pin option, and the 11th pin is refused', async ({
  openApp,
}) => {
  const pins = buildTexts(10, (number) => ({ text: `Pin ${number}`, pinned: true }));
  const { creator, member, group } = await seedChat({ read: [...pins, 'Eleventh'] });
  const memberApp = await openApp(member, group);
  await memberApp.longPressMessage('Eleventh');
  await expect(memberApp.getByRole('button', 'Copy text')).toBeVisible();
  await expect(memberApp.getByRole('button', /^(Pin|Delete|Edit tags)$/)).toHaveCount(0);

  const adminApp = await openApp(creator, group);
  await adminApp.longPressMessage('Eleventh');
  await adminApp.tapButton('Pin');
  await expect(adminApp.getByText('Unpin one first')).toBeVisible();
});

test("a pin shows in another member's group list, banner and pinned list", async ({ openApp }) => {
  const { creator, member, group } = await seedChat({ read: ['Rules', 'Chatter'] });
  const [adminApp, app] = [await openApp(creator, group), await openApp(member)];
  await adminApp.longPressMessage('Rules');
  await adminApp.tapAndClose('Pin');
  await app.tapButton(/has pinned messages/);
  await app.tapTab('City');
  await app.tapButton('1 pinned message: Asha Rao: Rules');
  await app.expectMessages([expect.stringMatching(/Pinned\nRules$/)]);
});

test("deleting leaves a placeholder and clears another device's storage", async ({ openApp }) => {
  const { creator, member, group } = await seedChat({ read: ['Regrettable'] });
  const [authorApp, app] = [await openApp(creator, group), await openApp(member, group)];
  const readStorage = () => app.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Regrettable');
  await authorApp.longPressMessage('Regrettable');
  await authorApp.tapButton('Delete');
  await authorApp.tapAndClose('Delete message');
  await expect(app.getMessage('Message deleted')).toBeVisible();
  await expect.poll(readStorage).not.toContain('Regrettable');
});

test('Copy text fills the clipboard', async ({ openApp }) => {
  const { member, group } = await seedChat({ read: ['Worth keeping'] });
  const app = await openApp(member, group);
  await app.tapButton(/Message actions$/);
  await app.tapAndClose('Copy text');
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe('Worth keeping');
});

test('an offline reply is delivered and counted on its parent', async ({ openApp }) => {
  const { member, group } = await seedChat({ read: ['Question'] });
  const app = await openApp(member, group);
  await app.longPressMessage('Question');
  await app.setOffline(true);
  await app.tapAndClose('Reply in thread');
  await expect(app.getByTestId('thread-parent')).toContainText('Question');
  await app.sendMessage('Answer', 'Reply');
  await app.expectMessages(['Answer']);
  await app.setOffline(false);
  await app.tapButton('Back');
  await expect(app.getMessage('Question')).toContainText('1 reply');
});

test('a reply to a reply joins the same thread', async ({ openApp }) => {
  const { member, group, messageIds, postMessages } = await seedChat({ read: ['Question'] });
  await postMessages([{ text: 'Answer', parentId: messageIds[0] }]);
  const app = await openApp(member, group);
  await app.longPressMessage('Answer');
  await app.tapAndClose('Reply in thread');
  await app.sendMessage('Thanks', 'Reply');
  await app.tapButton('Back');
  await expect(app.getMessage('Question')).toContainText('2 replies');
});

test('a link in a message opens without its trailing full stop', async ({ openApp, baseURL }) => {
  const url = `${baseURL}/elsewhere`;
  const { member, group } = await seedChat({ read: [`See ${url}.`] });
  const app = await openApp(member, group);
  const request = app.page.waitForRequest(url);
  await app.getByRole('link', url).click();
  expect((await request).isNavigationRequest()).toBe(true);
});
