import { readLatestCode } from '../support/inbox';
import { SITE_URL } from '../support/projects';
import { readDocument } from '../support/server';
import { expect, seedChat, test } from './support/fixtures';

test.describe('a reported message reaches the admins', () => {
  let app, adminApp;
  test.beforeEach(async ({ openApp }) => {
    const { creator, member, group } = await seedChat({ read: ['Buy now'] });
    app = await openApp(member, group);
    await app.longPressMessage('Buy now');
    await app.tapAndClose('Report');
    await app.tapAndClose('Spam or a scam');
    await expect(app.getByText("Reported to the group's admins")).toBeVisible();
    adminApp = await openApp(creator, group);
    await adminApp.openGroupSetting('Reports');
  });

  test('who delete it', async () => {
    await adminApp.tapButton('Delete');
    await adminApp.tapAndClose('Delete message');
    await expect(adminApp.getByText('Nothing to review')).toBeVisible();
    await expect(app.getMessage('Message deleted')).toBeVisible();
  });

  test('who dismiss the report and keep the message', async () => {
    await adminApp.tapButton('Dismiss');
    await expect(adminApp.getByText('Nothing to review')).toBeVisible();
    await expect(app.getMessage('Buy now')).toBeVisible();
  });
});

test("a blocked member's messages are collapsed until they are unblocked", async ({ openApp }) => {
  const { member, group } = await seedChat({ read: ['Unwelcome'] });
  const app = await openApp(member, group);
  await app.longPressMessage('Unwelcome');
  await app.tapButton('Block this member');
  await app.tapAndClose('Block');
  await expect(app.getMessage('Message from a blocked member')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getByText('Unwelcome')).toBeHidden();

  await app.tapTab('Profile');
  await app.tapButton('Blocked members');
  await app.tapButton('Unblock');
  await app.tapButton('Back');
  await app.tapTab('Groups');
  await expect(app.getByText('Unwelcome')).toBeVisible();
});

test('an account is deleted in the app', async ({ openApp }) => {
  const { member } = await seedChat();
  const app = await openApp(member);
  await app.tapTab('Profile');
  await app.tapButton('Delete account');
  await app.tapButton('Send a code to confirm');
  await expect(app.getByRole('textbox', '6-digit code')).toBeVisible();
  await app.fillField('6-digit code', await readLatestCode(member.email));
  await app.tapButton('Delete my account');
  await expect(app.getByRole('button', 'Continue with email')).toBeVisible();
  expect(await readDocument(`users/${member.id}`)).toBeUndefined();
});

test('an account is deleted from the web page', async ({ page }) => {
  const { member } = await seedChat();
  await page.goto(`${SITE_URL}/delete-account`);
  await page.getByLabel('Email').fill(member.email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByLabel('Code sent to')).toBeVisible();
  await page.getByLabel('Code sent to').fill(await readLatestCode(member.email));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');
  expect(await readDocument(`users/${member.id}`)).toBeUndefined();
});
