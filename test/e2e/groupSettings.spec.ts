import { expect, seedChat, test } from './support/fixtures';

test('a new channel appears for members, and takes no posts once archived', async ({ openApp }) => {
  const { creator, member, group } = await seedChat();
  const [adminApp, app] = [await openApp(creator, group), await openApp(member, group)];
  await adminApp.openGroupSetting('Channels');
  await adminApp.tapButton('New channel');
  await adminApp.fillField('Channel name', '#events');
  await adminApp.tapAndClose('Create channel');
  await app.tapTab('events');
  await adminApp.tapButton('events');
  await adminApp.tapAndClose('Archive channel');
  await expect(app.getByText('This channel is archived and takes no new messages.')).toBeVisible();
});

test('a member who is made admin gets the admin settings at once', async ({ openApp }) => {
  const { creator, member, group } = await seedChat();
  const [adminApp, app] = [await openApp(creator, group), await openApp(member, group)];
  await app.tapButton('Group settings');
  await expect(app.getByText('For admins')).toBeHidden();
  await adminApp.openGroupSetting('Members');
  await adminApp.tapButton('Manage Ravi Menon');
  await adminApp.tapAndClose('Make admin');
  await expect(app.getByText('For admins')).toBeVisible();
});

test('a removed member is taken out of the open chat and loses its cache', async ({ openApp }) => {
  const { creator, member, group } = await seedChat({ read: ['Members only'] });
  const [app, adminApp] = [await openApp(member, group), await openApp(creator, group)];
  await adminApp.openGroupSetting('Members');
  await adminApp.tapButton('Manage Ravi Menon');
  await adminApp.tapButton('Remove from group');
  await adminApp.tapButton('Remove member');
  await expect(app.getByText("You're no longer in that group")).toBeVisible();
  await expect(app.getByText("You're in no groups yet")).toBeVisible();
  await expect
    .poll(() => app.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Members only|Design Guild/);
});

test('deleting a group closes it for its members', async ({ openApp }) => {
  const { creator, member, group } = await seedChat();
  const [app, adminApp] = [await openApp(member, group), await openApp(creator, group)];
  await adminApp.openGroupSetting('Delete group');
  await adminApp.tapAndClose('Delete for everyone');
  await expect(app.getByText("You're in no groups yet")).toBeVisible();
});

test('the creator leaves after transferring the group', async ({ openApp }) => {
  const { creator, group } = await seedChat();
  const app = await openApp(creator, group);
  await app.openGroupSetting('Leave group');
  await app.tapAndClose('Choose a member');
  await app.tapButton('Manage Ravi Menon');
  await app.tapButton('Make creator');
  await app.tapAndClose('Transfer group');
  await expect(app.getByTestId('list-row').filter({ hasText: 'Ravi Menon' })).toContainText(
    'Creator',
  );
  await app.tapButton('Back');
  await app.tapButton('Leave group');
  await app.tapAndClose('Leave');
  await expect(app.getByText("You're in no groups yet")).toBeVisible();
});

test.describe('a sheet with typed text', () => {
  let app;
  test.beforeEach(async ({ openApp }) => {
    const { creator, group } = await seedChat();
    app = await openApp(creator, group);
    await app.openGroupSetting('Channels');
    await app.tapButton('New channel');
    await app.fillField('Channel name', 'events');
    await app.waitUntilSettled();
  });

  test('asks after a tap outside it, and keeps the text on Cancel', async () => {
    await app.page.mouse.click(195, 200);
    await app.tapAndClose('Cancel');
    await expect(app.getByRole('textbox', 'Channel name')).toHaveValue('events');
  });

  test('closes once the text is discarded', async () => {
    await app.tapButton('Close');
    await app.tapAndClose('Discard');
    await expect(app.getByRole('textbox', 'Channel name')).toBeHidden();
  });
});
