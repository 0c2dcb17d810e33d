import { seedAccount } from '../../dev/fixtures/accounts';
import { seedInviteLink } from '../../dev/fixtures/groups';
import { readDocument } from '../support/server';
import { buildTexts, expect, seedChat, test } from './support/fixtures';

const seedNewcomer = () => seedAccount({ displayName: 'Noor Sheikh' });

async function importAddresses(app, text) {
  await app.openGroupSetting('Whitelist');
  await app.tapButton('Add addresses');
  await app.fillField('Email addresses', text);
  await app.tapButton('Add to whitelist');
}

test('Acceptance 2: joining by link adds the member and one use', async ({ openApp }) => {
  const { creator, group } = await seedChat();
  const code = await seedInviteLink(group);
  const newcomerApp = await openApp(await seedNewcomer());
  await newcomerApp.page.goto(`/join/${code}`);
  await expect(newcomerApp.getByText('2 members')).toBeVisible();
  await newcomerApp.tapButton('Join');
  await newcomerApp.tapButton('Go to the chat');

  const adminApp = await openApp(creator, group);
  await adminApp.openGroupSetting('Members');
  await expect(adminApp.getByText('Noor Sheikh')).toBeVisible();
  await adminApp.tapButton('Back');
  await adminApp.tapButton(/^Invite links/);
  await expect(adminApp.getByText('1 use ·')).toBeVisible();
});

test('a link made and copied in settings is found in a pasted message', async ({ openApp }) => {
  const { creator, group } = await seedChat();
  const adminApp = await openApp(creator, group);
  await adminApp.tapButton('Invite people');
  await adminApp.tapButton('Make the first link');
  await adminApp.getByRole('radio', '7 days').click();
  await adminApp.fillField('Maximum uses', '1,000');
  await adminApp.tapAndClose('Create link');
  await expect(adminApp.getByText('0 of 1,000 uses · Until')).toBeVisible();
  await adminApp.tapButton('Copy');
  const url = await adminApp.page.evaluate(() => navigator.clipboard.readText());

  const app = await openApp(await seedNewcomer());
  await app.tapButton('Join by link');
  await app.fillField('Invite link or code', `Invitation from Asha:\n${url}. See you!`);
  await app.tapButton('Continue');
  await expect(app.getByRole('heading', 'Design Guild')).toBeVisible();
});

test('Acceptance 3: a revoked link is refused and creates no membership', async ({ openApp }) => {
  const { creator, group } = await seedChat();
  const code = await seedInviteLink(group);
  const adminApp = await openApp(creator, group);
  await adminApp.openGroupSetting('Invite links');
  await adminApp.tapButton('Revoke');
  await adminApp.tapAndClose('Revoke link');
  await expect(adminApp.getByText('Revoked')).toBeVisible();

  const newcomer = await seedNewcomer();
  const app = await openApp(newcomer);
  await app.page.goto(`/join/${code}`);
  await expect(app.getByText('This invite is no longer valid')).toBeVisible();
  expect(await readDocument(`memberships/${group.id}_${newcomer.id}`)).toBeUndefined();
});

test('Acceptance 4: a whitelist admits a listed address and refuses any other', async ({
  openApp,
}) => {
  const { creator, group } = await seedChat();
  const [listed, unlisted, code] = await Promise.all([
    seedNewcomer(),
    seedNewcomer(),
    seedInviteLink(group),
  ]);
  const adminApp = await openApp(creator, group);
  await adminApp.openGroupSetting('Edit group');
  await adminApp.getByRole('radio', 'Whitelist only').click();
  await adminApp.tapButton('Save');
  await expect(adminApp.getByRole('heading', 'Group settings')).toBeVisible();
  await adminApp.tapButton('Back');
  await importAddresses(adminApp, listed.email.toUpperCase());
  await expect(adminApp.getByText('Added 1 address')).toBeVisible();

  const unlistedApp = await openApp(unlisted);
  await unlistedApp.page.goto(`/join/${code}`);
  await expect(unlistedApp.getByText("You're not on this group's list")).toBeVisible();
  await expect(unlistedApp.getByText(`We checked ${unlisted.email}`)).toBeVisible();

  const listedApp = await openApp(listed);
  await listedApp.page.goto(`/join/${code}`);
  await listedApp.tapButton('Join');
  await expect(listedApp.getByText("You're in.")).toBeVisible();
});

test('an import lists what it could not read', async ({ openApp }) => {
  const { creator, group } = await seedChat();
  const app = await openApp(creator, group);
  await importAddresses(app, 'Name\tEmail\nAsha\tasha@example.com\nRavi\travi@example');
  await expect(app.getByText("Couldn't read 1 entry")).toBeVisible();
  await expect(app.getByText(/^ravi@example$/)).toBeVisible();
});

test('an entry is found by search and removed', async ({ openApp }) => {
  const { creator, group } = await seedChat();
  const app = await openApp(creator, group);
  await importAddresses(app, buildTexts(600, (number) => `user${number}@example.com`).join(', '));
  await expect(app.getByText('Added 600 addresses')).toBeVisible();
  await app.tapButton('Done');
  await app.fillField('Search addresses', 'USER599');
  await app.tapButton('Remove user599@example.com');
  await expect(app.getByText('they stay a member')).toBeVisible();
  await app.tapAndClose('Remove from list');
  await expect(app.getByText('No address starts like that')).toBeVisible();
});

test('an import of more than 10,000 addresses is refused with the limit', async ({ openApp }) => {
  const { creator, group } = await seedChat();
  const app = await openApp(creator, group);
  await importAddresses(app, buildTexts(10_001, (number) => `u${number}@example.com`).join(' '));
  await expect(app.getByText("That's 10,001 addresses. Add up to 10,000 at a time.")).toBeVisible();
});

test('the invite links page to the oldest one', async ({ openApp }) => {
  const { creator, group } = await seedChat();
  const oldestCode = await seedInviteLink(group);
  for (let count = 0; count < 55; count++) await seedInviteLink(group);
  const app = await openApp(creator, group);
  await app.openGroupSetting('Invite links');
  await app.scrollUntilVisible(app.getByText(oldestCode), 700);
});
