import { AxeBuilder } from '@axe-core/playwright';
import { kebabCase } from 'es-toolkit';
import { seedAccount } from '../../dev/fixtures/accounts';
import { seedGroup, seedInviteLink, seedMembers } from '../../dev/fixtures/groups';
import { seedMessages } from '../../dev/fixtures/messages';
import { seedGigs } from '../../dev/sample/apps';
import { SAMPLE_INVITE_CODE } from '../../dev/sample/loadSampleData';
import { SAMPLE_LOGINS } from '../../dev/sample/people';
import { callAs } from '../support/server';
import { expect, test } from './support/fixtures';
import { ScreenCrawler } from './support/ScreenCrawler';

const LONG_TAG = 'internationalisation_standards';
const LONG_CHANNEL = 'announcements-and-housekeeping';

async function seedExtremeContent() {
  const profile = {
    city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    interests: [LONG_TAG, 'تصميم'],
  };
  const creator = await seedAccount({
    ...profile,
    displayName: 'Wolfeschlegelsteinhausenbergerdorff Hube',
  });
  const member = await seedAccount({
    ...profile,
    displayName: 'عبد الرحمن بن محمد بن خلدون الحضرمي',
  });
  const group = await seedGroup(creator, {
    name: 'The International Federation of Interaction Design Societies',
    description: 'Long description. '.repeat(27),
    channels: [LONG_CHANNEL],
  });
  await seedMembers(group, [member], 'admin');
  const [longMessageId] = await seedMessages(group, [
    { author: member, text: `#${LONG_TAG} ${'W'.repeat(200)} ${'word '.repeat(753)}` },
    { author: creator, text: 'Read this first #announcements', pinned: true },
    {
      author: member,
      text: 'مرحبا بالجميع، هل يعرف أحد خطا جيدا للواجهات؟ #تصميم',
      channel: LONG_CHANNEL,
    },
  ]);
  await callAs(creator, 'reportMessage', { messageId: longMessageId, reason: 'spam' });
  await callAs(creator, 'addWhitelistEmails', {
    groupId: group.id,
    emails: [`${'long.name'.repeat(6)}@example.com`],
  });
  await callAs(creator, 'createGroup', {
    name: 'Speakers of the annual summit',
    description: '',
    joinMode: 'link',
    parentGroupId: group.id,
    roleLabel: 'Keynote speakers and panellist',
  });
  await seedGigs(group, [creator]);
  return { creator, group, code: await seedInviteLink(group) };
}

function getSampleContent() {
  return {
    creator: SAMPLE_LOGINS.creator,
    group: { name: 'Product Makers' },
    code: SAMPLE_INVITE_CODE,
  };
}

function findSmallTargets(page) {
  return page
    .locator(
      '[role=button]:visible, [role=tab]:visible, [role=radio]:visible, [role=checkbox]:visible',
    )
    .evaluateAll((elements) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((element) => element.ariaLabel ?? element.innerText),
    );
}

function findOverflowingMessages(page) {
  return page
    .getByTestId('message')
    .evaluateAll((rows) =>
      rows
        .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
        .map((row) => `Overflows: ${row.innerText}`),
    );
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.html} ${node.failureSummary}`);
}

const CONFIGURATIONS = [
  { width: 390, colorScheme: 'light', loadContent: getSampleContent },
  { width: 390, colorScheme: 'dark', loadContent: getSampleContent },
  { width: 320, colorScheme: 'light', loadContent: seedExtremeContent },
  { width: 320, colorScheme: 'dark', loadContent: seedExtremeContent },
];

for (const { width, colorScheme, loadContent } of CONFIGURATIONS) {
  test.describe(`${width} ${colorScheme}`, () => {
    test.use({ colorScheme, viewport: { width, height: width === 390 ? 844 : 640 } });

    test('every screen is accessible', async ({ openApp }, testInfo) => {
      test.setTimeout(600_000);
      const { creator, group, code } = await loadContent();
      const newcomer = await seedAccount({ displayName: 'New Member' });
      const app = await openApp();
      let screenCount = 0;
      const crawler = new ScreenCrawler(app, async (name) => {
        await app.waitUntilSettled();
        const fileName = `${String(++screenCount).padStart(2, '0')}-${kebabCase(name)}.png`;
        await app.page.screenshot({ path: testInfo.outputPath(fileName) });
        expect
          .soft(
            [
              ...(await findSeriousViolations(app.page)),
              ...(await findSmallTargets(app.page)),
              ...(await findOverflowingMessages(app.page)),
            ],
            name,
          )
          .toEqual([]);
      });

      await crawler.visitSignIn(`new.${newcomer.email}`);
      await app.signInWithPassword(creator.email);
      await expect(app.getByText(group.name)).toBeVisible();
      await crawler.visitTabs();
      await app.openGroup(group);
      await crawler.visitChat();
      await crawler.visitGroupAreas();
      await app.tapButton('Back');
      await app.signOut();
      await app.signInWithPassword(newcomer.email);
      await expect(app.getByText("You're in no groups yet")).toBeVisible();
      await crawler.visitJoining(code);
    });
  });
}
