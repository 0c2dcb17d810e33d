import { DAY_MS } from '@domain/days';
import { buildUser, seedAccount } from '../../dev/fixtures/accounts';
import { seedMembers } from '../../dev/fixtures/groups';
import { SAMPLE_INVITE_CODE } from '../../dev/sample/loadSampleData';
import { callAs, readDocument } from '../support/server';
import { buildTexts, expect, seedChat, test } from './support/fixtures';

test('in the sample community, three taps lead from Join to a filled Relevant tab', async ({
  openApp,
}) => {
  const app = await openApp(await seedAccount({ displayName: 'New Member' }));
  await app.page.goto(`/join/${SAMPLE_INVITE_CODE}`);
  await app.tapButton('Join');
  await app
    .getByRole('checkbox', /^#design,/)
    .first()
    .click();
  await app.tapButton('Show my Relevant messages');
  await expect(app.getByTestId('matching-tag').first()).toHaveText('#design');
});

test("one tap on the empty tab's directory fills the feed", async ({ openApp }) => {
  const { creator, member, group } = await seedChat({ interests: [] });
  const app = await openApp(member, group);
  await app.tapTab('Relevant');
  await (await openApp(creator, group)).sendMessage('A new tag #constructor');
  await app.getByRole('checkbox', '#constructor, 1 message').click();
  await app.expectMessages(['A new tag #constructor']);
});

test('search finds a tag outside the 200 most used', async ({ openApp }) => {
  const tagRuns = buildTexts(11, (run) =>
    buildTexts(20, (number) => `#tag${run}_${number}`).join(' '),
  );
  const { member, group } = await seedChat({ read: ['#rare', ...tagRuns, ...tagRuns] });
  const app = await openApp(member, group);
  await app.tapButton('Browse tags');
  await app.fillField('Search tags', '#RA');
  await expect(app.getByRole('checkbox', '#rare, 1 message')).toBeVisible();
});

test.describe('tapping a tag', () => {
  let app, chat;
  test.beforeEach(async ({ openApp }) => {
    chat = await seedChat({ read: ['Targets #sales', 'Other'] });
    app = await openApp(chat.member, chat.group);
    await app.getByRole('link', '#sales').click();
  });

  test('leads to all its messages', async () => {
    await app.tapAndClose('See all messages');
    await app.expectMessages(['Targets #sales']);
  });

  test('adds it to the interests', async () => {
    await app.tapAndClose('Add to interests');
    await expect(app.getByTestId('matching-tag')).toHaveText('#sales');
  });

  test('silences it', async () => {
    await app.tapAndClose('Silence in this group');
    await expect
      .poll(() => readDocument(`memberships/${chat.group.id}_${chat.member.id}`))
      .toMatchObject({ silencedTags: ['sales'] });
  });

  test('unsilences it again', async () => {
    await app.tapAndClose('Silence in this group');
    await app.getByRole('link', '#sales').click();
    await app.tapAndClose('Unsilence');
    await expect(app.getByText('#sales is no longer silenced')).toBeVisible();
    expect(await readDocument(`memberships/${chat.group.id}_${chat.member.id}`)).toMatchObject({
      silencedTags: [],
    });
  });
});

test('near misses and unused interests are pointed out until dismissed', async ({ openApp }) => {
  const { member, group } = await seedChat({ read: ['#designs', '#ux_design', '#sales'] });
  const app = await openApp(member, group);
  await app.tapTab('Relevant');
  const hints = app.getByTestId('interest-hints');
  await expect(hints.getByRole('checkbox')).toContainText(['#designs', '#ux_design']);
  await expect(hints).toContainText('Nobody has used #design in this group.');
  await app.tapButton('Dismiss suggestions');
  await expect(hints).toBeHidden();
});

test.describe('after a restart, the near misses', () => {
  let app, chat;
  async function openHints() {
    await app.openGroup(chat.group);
    await app.tapTab('Relevant');
    await expect(app.getByText('You might be missing messages')).toBeVisible();
    await app.waitUntilSettled();
    return app.getByTestId('interest-hints').getByRole('checkbox');
  }

  test.beforeEach(async ({ openApp }) => {
    chat = await seedChat({ read: ['#design', '#designs'] });
    app = await openApp(chat.member);
    await openHints();
    await chat.postMessages(['#ux_design']);
  });

  test('come from the stored directory', async () => {
    await app.restartApp();
    await expect(await openHints()).toHaveText([/#designs/]);
  });

  test('are refreshed once the directory is a day old', async () => {
    await app.page.clock.setSystemTime(Date.now() + DAY_MS);
    await app.restartApp();
    await expect(await openHints()).toHaveText([/#designs/, /#ux_design/]);
  });
});

test('autocomplete replaces the tag at the cursor, also offline', async ({ openApp }) => {
  const { member, group } = await seedChat({ read: ['#figma'] });
  const app = await openApp(member, group);
  const composer = app.getByRole('textbox', 'Message');
  await composer.fill('#');
  await expect(app.getByRole('button', 'Insert #figma')).toBeVisible();
  await app.setOffline(true);
  await composer.fill(' today');
  await composer.press('Home');
  await composer.pressSequentially('New #fi');
  await app.tapButton('Insert #figma');
  await app.page.keyboard.type('tips ');
  await expect(composer).toHaveValue('New #figma tips today');
});

test("a draft's word that is one of the group's tags is offered as a chip", async ({ openApp }) => {
  const { member, group } = await seedChat({ read: ['#figma'] });
  const app = await openApp(member, group);
  await app.fillField('Message', 'any good figma course?');
  await app.tapButton('Add suggested tag #figma');
  await expect(app.getByRole('textbox', 'Message')).toHaveValue('any good figma course? #figma ');
});

test('reach is shown per tag and masked under 5', async ({ openApp }) => {
  const { creator, group } = await seedChat({ interests: ['design', 'sales'] });
  await seedMembers(
    group,
    buildTexts(5, () => buildUser({ displayName: 'Follower', interests: ['design'] })),
  );
  const app = await openApp(creator, group);
  await app.fillField('Message', 'News #design #sales');
  await expect(app.getByText(/reaches/)).toHaveText(['#design reaches 6', '#sales reaches <5']);
});

test("a retagged message enters and leaves another member's open feed in time order", async ({
  openApp,
}) => {
  const { creator, member, group } = await seedChat({
    read: ['First #design', 'Forgot the tag', 'Last #design'],
  });
  const [authorApp, app] = [await openApp(creator, group), await openApp(member, group)];
  await app.tapTab('Relevant');

  await authorApp.longPressMessage('Forgot the tag');
  await authorApp.tapAndClose('Edit tags');
  await authorApp.tapButton('Add #design');
  await authorApp.tapAndClose('Save');
  await app.expectMessages(['First #design', 'Forgot the tag\n#design', 'Last #design']);

  await authorApp.longPressMessage('First #design');
  await authorApp.tapAndClose('Edit tags');
  await authorApp.tapButton('Remove #design');
  await authorApp.tapAndClose('Save');
  await app.expectMessages(['Forgot the tag\n#design', 'Last #design']);
});

test('a retag behind the cursor shows a strip that leads to the message, once', async ({
  openApp,
}) => {
  const { creator, member, group, messageIds } = await seedChat({
    read: ['Buried', ...buildTexts(15, (number) => `Idea ${number} #design`)],
  });
  await callAs(creator, 'retagMessage', {
    messageId: messageIds[0],
    addedTags: ['design'],
    removedTags: [],
  });
  const app = await openApp(member, group);
  await app.tapTab('Relevant');
  await app.tapButton('Newly tagged: Asha Rao: Buried');
  await expect(app.getMessage('Buried')).toBeInViewport();
  // A message counts as seen only after it has stayed on screen for a moment.
  await app.waitUntilSettled();
  await app.tapButton('Back');
  await expect(app.getByText('Newly tagged')).toBeHidden();
});
