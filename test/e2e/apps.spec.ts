import { seedAccount } from '../../dev/fixtures/accounts';
import { seedInviteLink, seedMembers } from '../../dev/fixtures/groups';
import { seedGigs } from '../../dev/sample/apps';
import { collections, countDocuments, database } from '../../functions/src/shared/database';
import { expect, seedChat, test } from './support/fixtures';

async function openMicroApp(app, name) {
  await app.tapTab('Apps');
  await app.tapButton(new RegExp(`^${name}`));
}

async function postGigWithInterest(openApp) {
  const { creator, member } = await seedChat();
  const [posterApp, memberApp] = [await openApp(creator), await openApp(member)];
  await openMicroApp(posterApp, 'Gigs');
  await expect(posterApp.getByText('No open gigs')).toBeVisible();
  await posterApp.tapButton('Post a gig');
  await posterApp.fillField('Title', 'Logo refresh');
  await posterApp.tapButton('Post');
  await expect(posterApp.getByRole('button', /^Logo refresh/)).toBeVisible();

  await openMicroApp(memberApp, 'Gigs');
  await memberApp.tapButton(/^Logo refresh/);
  await memberApp.fillField('Your note', 'Free next week');
  await memberApp.tapButton("I'm interested");
  await expect(memberApp.getByRole('button', 'Withdraw interest')).toBeVisible();
  return { posterApp, memberApp };
}

test('Acceptance 10: the poster sees 1 interested member and closes the gig', async ({
  openApp,
}) => {
  const { posterApp } = await postGigWithInterest(openApp);
  await posterApp.tapButton(/^Logo refresh/);
  await expect(posterApp.getByText('1 interested member')).toBeVisible();
  await expect(posterApp.getByText('Free next week')).toBeVisible();
  await posterApp.tapButton('Close gig');
  await posterApp.tapAndClose('Close it');
  await posterApp.tapButton('Back');
  await expect(posterApp.getByText('No open gigs')).toBeVisible();
  await posterApp.tapTab('Closed');
  await expect(posterApp.getByText('Logo refresh')).toBeVisible();
});

test('a withdrawn interest is gone for the poster', async ({ openApp }) => {
  const { posterApp, memberApp } = await postGigWithInterest(openApp);
  await memberApp.tapButton('Withdraw interest');
  await expect(memberApp.getByRole('button', "I'm interested")).toBeVisible();
  await posterApp.tapButton(/^Logo refresh/);
  await expect(posterApp.getByText('No interest yet')).toBeVisible();
});

test('Acceptance 11: 3 active members show as <5', async ({ openApp }) => {
  const { creator, member, group } = await seedChat({ unread: ['Hello'] });
  const thirdMember = await seedAccount({ displayName: 'Noor Sheikh' });
  await seedMembers(group, [thirdMember]);
  const [app] = await Promise.all(
    [creator, member, thirdMember].map((user) => openApp(user, group)),
  );
  await expect
    .poll(() => countDocuments(collections.readStates.where('groupId', '==', group.id)))
    .toBe(3);
  await app.openGroupSetting('Analytics');
  await expect(app.getByTestId('figure').filter({ hasText: 'Active members' })).toContainText('<5');
});

test('a linked group appears under its event with its own link', async ({ openApp }) => {
  const { creator, group } = await seedChat();
  const app = await openApp(creator, group);
  await app.tapButton('Group apps');
  await app.tapButton(/^Events/);
  await app.tapButton('Add a linked group');
  await app.fillField('Group name', 'Backstage');
  await app.fillField('Role label', 'Speakers');
  await app.tapButton('Create group');
  await expect(app.getByRole('tab', 'general')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getByTestId('event-group').filter({ hasText: 'Speakers' })).toContainText(
    /\/join\/\w{10}/,
  );
});

test('a third-party app opens at its bare URL after a disclosure of its host', async ({
  openApp,
}) => {
  const app = await openApp((await seedChat()).member);
  await app.page.evaluate(() => (window.open = (url) => (window.openedUrl = url)));
  await openMicroApp(app, 'Whiteboard');
  await expect(app.getByText('It is run by example.com, not by Tagora')).toBeVisible();
  await app.tapAndClose('Open in browser');
  expect(await app.page.evaluate(() => window.openedUrl)).toBe('https://example.com/whiteboard');
});

// Flags are global, so each of these tests changes a flag that no other test depends on.
const setFlag = (name, value) =>
  database.doc('config/flags').set({ [name]: value }, { merge: true });

test('a tile disappears when its flag is turned off', async ({ openApp }) => {
  await setFlag('wikisTile', 'damaged');
  const app = await openApp((await seedChat()).member);
  await app.tapTab('Apps');
  await expect(app.getByText('Wikis')).toBeVisible();
  await setFlag('wikisTile', false);
  await expect(app.getByText('Wikis')).toBeHidden();
});

test('Follow appears in a thread only with its flag, and then works', async ({ openApp }) => {
  await setFlag('threadFollow', false);
  const { member, group, messageIds } = await seedChat({ read: ['Question'] });
  const app = await openApp(member, group);
  await app.longPressMessage('Question');
  await app.tapAndClose('Reply in thread');
  await expect(app.getByRole('button', 'Follow')).toBeHidden();
  await setFlag('threadFollow', true);
  await app.tapButton('Follow');
  await expect(app.getByRole('button', 'Following')).toBeVisible();
  expect(
    await countDocuments(collections.threadFollows.where('messageId', '==', messageIds[0])),
  ).toBe(1);
});

test('a paid group cannot be joined unpaid, and offers payment only with the flag', async ({
  openApp,
}) => {
  await setFlag('paidGroups', false);
  const { group } = await seedChat({ groupFields: { isPaid: true } });
  await collections.paidPlans.add({
    groupId: group.id,
    kind: 'subscription',
    amountMinor: 49900,
    currency: 'INR',
    interval: 'month',
    providerPriceId: 'price',
  });
  const app = await openApp(await seedAccount({ displayName: 'Noor Sheikh' }));
  await app.page.goto(`/join/${await seedInviteLink(group)}`);
  await expect(app.getByText("You can't pay in the app yet")).toBeVisible();
  await setFlag('paidGroups', true);
  await app.tapButton('Pay ₹499.00 a month');
  await expect(app.getByText('No completed payment was found')).toBeVisible();
  await expect(app.getByRole('button', 'Join')).toBeDisabled();
});

test('the gigs page to the oldest one', async ({ openApp }) => {
  const { creator, member, group } = await seedChat();
  for (let round = 0; round < 10; round++) await seedGigs(group, [creator]);
  const { docs } = await collections.gigs.where('groupId', '==', group.id).limit(1).get();
  await docs[0].ref.update({ title: 'The oldest gig', createdAt: new Date(0) });
  const app = await openApp(member);
  await openMicroApp(app, 'Gigs');
  await app.scrollUntilVisible(app.getByText('The oldest gig'), 700);
});
