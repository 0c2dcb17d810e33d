import { buildUser } from '../../dev/fixtures/accounts';
import { seedInviteLink } from '../../dev/fixtures/groups';
import { readLatestCode } from '../support/inbox';
import { readDocument } from '../support/server';
import { expect, seedChat, test } from './support/fixtures';

test('Acceptance 1: a new user creates a group with a general channel and is its creator', async ({
  openApp,
}) => {
  const app = await openApp();
  await app.signInWithCode(buildUser({ displayName: 'New' }).email);
  await app.completeProfile('Asha Rao');
  await expect(app.getByText("You're in no groups yet")).toBeVisible();

  await app.tapButton('Create group');
  await app.fillField('Group name', 'Design Guild');
  await app.tapButton('Create group');
  await expect(app.getByRole('tab', 'general')).toBeVisible();
  await app.tapButton('Group settings');
  await expect(app.getByText(/^Creator$/)).toBeVisible();

  await app.page.reload();
  await expect(app.getByRole('button', 'Design Guild, No messages yet')).toBeVisible();
});

test('an unreachable server offers Try again and keeps the address', async ({ openApp }) => {
  const { email } = buildUser({ displayName: 'New' });
  const app = await openApp();
  await app.page.route('**/requestEmailCode', (route) => route.abort(), { times: 1 });
  await app.tapButton('Continue with email');
  await app.fillField('Email', email);
  await app.tapButton('Send code');
  await app.tapButton('Try again');
  await expect(app.getByText(`We sent a code to ${email}`)).toBeVisible();
});

test('an invite opened while signed out survives a restart, sign-in and profile setup', async ({
  openApp,
}) => {
  const { group } = await seedChat();
  const app = await openApp();
  await app.page.goto(`/join/${await seedInviteLink(group)}`);
  await expect(app.getByText('Sign in to open your invite')).toBeVisible();
  await app.page.goto('/');
  await app.signInWithCode(buildUser({ displayName: 'New' }).email);
  await app.completeProfile('Noor Sheikh');
  await expect(app.getByRole('heading', 'Design Guild')).toBeVisible();
});

test('a password set in Profile signs in', async ({ openApp }) => {
  const { member } = await seedChat();
  const app = await openApp(member);
  await app.tapTab('Profile');
  await app.tapButton(/^Password/);
  await app.page.getByLabel('New password').fill('a new secret');
  await app.tapButton('Save password');
  await app.signOut();
  await app.signInWithPassword(member.email, 'a new secret');
  await expect(app.getByText('Design Guild')).toBeVisible();
});

test('changing the password long after sign-in asks for a code', async ({ openApp }) => {
  const { member } = await seedChat();
  const app = await openApp(member);
  const staleSignIn = {
    status: 400,
    headers: { 'Access-Control-Allow-Origin': '*' },
    json: { error: { message: 'CREDENTIAL_TOO_OLD_LOGIN_AGAIN' } },
  };
  await app.page.route(/accounts:update/, (route) => route.fulfill(staleSignIn), { times: 1 });
  await app.tapTab('Profile');
  await app.tapButton(/^Password/);
  await app.page.getByLabel('New password').fill('a new secret');
  await app.tapButton('Save password');
  await expect(app.getByRole('textbox', '6-digit code')).toBeVisible();
  await app.fillField('6-digit code', await readLatestCode(member.email));
  await app.tapButton('Save password');
  await expect(app.getByText('Password saved')).toBeVisible();
});

test('signing out leaves nothing of the user on the device', async ({ openApp }) => {
  const { member, group } = await seedChat({ unread: ['A secret'] });
  const app = await openApp(member, group);
  await app.expectMessages(['A secret']);
  await app.fillField('Message', 'A secret draft');
  await app.tapButton('Back');
  await app.signOut();
  await expect(app.getByRole('button', 'Continue with email')).toBeVisible();
  await expect
    .poll(() => app.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`secret|${member.id}`, 'i'));
});

test('signing out with an unsent message asks first', async ({ openApp }) => {
  const { member, group } = await seedChat();
  const app = await openApp(member, group);
  await app.fillField('Message', 'Unsent');
  await app.setOffline(true);
  await app.tapButton('Send');
  await app.tapButton('Back');
  await app.tapTab('Profile');
  await app.tapButton('Sign out');
  await expect(app.getByText('1 unsent message will be discarded.')).toBeVisible();
});

test("a profile edit reaches the membership's copy", async ({ openApp }) => {
  const { member, group } = await seedChat();
  const app = await openApp(member);
  await app.tapTab('Profile');
  await app.tapButton(/^Edit profile/);
  await app.fillField('Name', 'Ravi M');
  await app.tapButton('Save');
  await expect(app.getByRole('heading', 'Profile')).toBeVisible();
  await expect
    .poll(() => readDocument(`memberships/${group.id}_${member.id}`))
    .toMatchObject({ displayName: 'Ravi M' });
});

test('leaving a form with edits asks first', async ({ openApp }) => {
  const { member } = await seedChat();
  const app = await openApp(member);
  await app.tapTab('Profile');
  await app.tapButton(/^Edit profile/);
  await app.fillField('City', 'Kochi');
  await app.tapButton('Back');
  await expect(app.getByText('Discard your changes?')).toBeVisible();
});
