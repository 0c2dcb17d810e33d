import { seedGroup, seedMembers } from '../../dev/fixtures/groups';
import { seedMessages } from '../../dev/fixtures/messages';
import { buildTexts, expect, seedChat, test } from './support/fixtures';

const buildIdeas = (count, prefix = 'Idea') =>
  buildTexts(count, (number) => `${prefix} ${number} #design`);

async function openRelevant(openApp, chatOptions) {
  const chat = await seedChat(chatOptions);
  const app = await openApp(chat.member, chat.group);
  await app.tapTab('Relevant');
  return { ...chat, app };
}

test('Acceptance 5: Relevant shows only messages tagged with an interest', async ({ openApp }) => {
  const { app, creator, group } = await openRelevant(openApp);
  const authorApp = await openApp(creator, group);
  await authorApp.sendMessage('Targets #sales');
  await authorApp.sendMessage('Mockups #design');
  await app.expectMessages(['Mockups #design']);
  await expect(app.getByText("You're caught up")).toBeVisible();
});

test('changing interests brings in and takes out old messages, across channels and threads', async ({
  openApp,
}) => {
  const { app, postMessages, messageIds } = await openRelevant(openApp, {
    read: [
      { text: 'Old #sales', channel: 'jobs' },
      'Both #sales #design',
      'Only #design',
      ...buildTexts(55, String),
    ],
  });
  await postMessages([{ text: 'Reply #sales', parentId: messageIds[3] }]);
  await app.expectMessages(['Both #sales #design', 'Only #design']);
  await app.tapButton('Edit interests');
  await app.tapButton('Remove #design');
  await app.tapButton('Add #sales');
  await app.tapAndClose('Save');
  await app.expectMessages([
    'Old #sales',
    'Both #sales #design',
    expect.stringContaining('Reply #sales'),
  ]);
});

test("the member's own queued message shows only if it matches", async ({ openApp }) => {
  const { app } = await openRelevant(openApp, { read: ['Earlier #design'] });
  await app.expectMessages(['Earlier #design']);
  await app.setOffline(true);
  await app.sendMessage('Untagged');
  await app.sendMessage('Mine #design');
  await app.expectMessages(['Earlier #design', 'Mine #design']);
});

test('tags match in every script and spelling', async ({ openApp }) => {
  const matches = ['＃design', '(#DESIGN)', '#डिज़ाइन', '#__proto__'];
  const { app } = await openRelevant(openApp, {
    interests: ['design', 'डिज़ाइन', '__proto__', 'top', 'major'],
    read: ['https://example.org/a#top', 'F#major', ...matches],
  });
  await app.expectMessages(matches);
});

test('typed interests are shown as chips before saving', async ({ openApp }) => {
  const { app } = await openRelevant(openApp, { interests: [] });
  await app.tapButton('Type your own interests');
  await app.fillField('Add interests', '#UX, Product Design');
  await expect(app.getByRole('button', /^Add #/)).toHaveText(['#ux', '#product_design']);
  await app.tapAndClose('Save');
  await expect(app.getByRole('radio', /./)).toHaveText(['All interests', '#ux', '#product_design']);
});

test('a row highlights its matching tag and names its channel', async ({ openApp }) => {
  const { app } = await openRelevant(openApp, {
    read: [{ text: 'Opening #hiring #design', channel: 'jobs' }],
  });
  await expect(app.getByRole('button', 'jobs · Show in context')).toBeVisible();
  await expect(app.getByTestId('matching-tag')).toHaveText(['#design']);
});

test('Show in context opens an old message among its neighbours, and Back restores the position', async ({
  openApp,
}) => {
  const { app } = await openRelevant(openApp, {
    read: [...buildIdeas(10, 'Early'), 'Before', 'Target #design', 'After', ...buildIdeas(55)],
  });
  const target = app.getMessage('Target #design');
  await app.scrollUntilVisible(target.getByText('Show in context'), -350);
  await target.getByText('Show in context').hover();
  const boxBefore = await target.boundingBox();
  await target.getByText('Show in context').click();
  await expect(app.getMessage('Before')).toBeInViewport();
  await expect(app.getMessage('After')).toBeInViewport();
  await app.tapButton('Back');
  await expect.poll(() => target.boundingBox()).toEqual(boxBefore);
});

test('the tab opens at a first unread that is more than a page back, and reading clears only its count', async ({
  openApp,
}) => {
  const { member, group } = await seedChat({
    read: buildIdeas(3, 'Read'),
    unread: [...buildTexts(25, String), ...buildIdeas(60)],
  });
  const app = await openApp(member);
  await expect(app.getByRole('button', /^Design Guild, 60 relevant, 85 unread/)).toBeVisible();
  await app.openGroup(group);
  await app.tapTab('Relevant, 60 unread');
  await expect(app.getMessage('Idea 1 #design')).toBeInViewport();
  await expect(app.getByText(/^New$/)).toBeInViewport();
  await app.scrollUntilVisible(app.getByText("You're caught up"), 400);
  await expect(app.getByRole('tab', 'Relevant')).toBeVisible();
  await expect(app.getByRole('tab', /^All, \d+ unread/)).toBeVisible();
});

test('an interest chip narrows the feed', async ({ openApp }) => {
  const { app } = await openRelevant(openApp, {
    interests: ['design', 'sales'],
    read: ['One #design', 'Two #sales'],
  });
  await app.getByRole('radio', '#sales').click();
  await app.expectMessages(['Two #sales']);
});

test('the 21st interest is refused with the reason', async ({ openApp }) => {
  const { app } = await openRelevant(openApp, {
    interests: buildTexts(20, (number) => `tag${number}`),
  });
  await app.tapButton('Edit interests');
  await app.fillField('Add interests', 'extra');
  await app.tapButton('Add');
  await expect(app.getByText('You can follow up to 20 interests. Remove one first.')).toBeVisible();
});

async function seedTwoGroups(messageCount) {
  const { creator, member, group } = await seedChat();
  const otherGroup = await seedGroup(creator, { name: 'Type Club' });
  const firstMs = Date.now() - messageCount;
  const specs = buildIdeas(messageCount).map((text, index) => ({
    author: creator,
    text,
    createdAt: new Date(firstMs + index),
  }));
  for (const [groupIndex, targetGroup] of [group, otherGroup].entries()) {
    await seedMembers(targetGroup, [member], 'member', { joinedAt: new Date(firstMs - 1) });
    await seedMessages(
      targetGroup,
      specs.filter((_, index) => index % 2 === groupIndex),
    );
  }
  return member;
}

test('the bottom tab merges groups newest first, and reading there clears its badge', async ({
  openApp,
}) => {
  const app = await openApp(await seedTwoGroups(3));
  await app.tapTab('Relevant, 3 unread');
  await expect
    .poll(() => app.readTexts('digest-card'))
    .toEqual(
      [/Design Guild.*Idea 3/s, /Type Club.*Idea 2/s, /Design Guild.*Idea 1/s].map((pattern) =>
        expect.stringMatching(pattern),
      ),
    );
  await expect(app.getByRole('tab', 'Relevant')).toBeVisible();
});

test('the bottom tab pages to the oldest message and leads to it', async ({ openApp }) => {
  const app = await openApp(await seedTwoGroups(56));
  await app.tapTab('Relevant');
  await app.scrollUntilVisible(app.getByText(/^Idea 1 #design$/), 600);
  await app.getByText(/^Idea 1 #design$/).click();
  await expect(app.getMessage('Idea 1 #design')).toBeInViewport();
});
