import { expect, test as baseTest } from '@playwright/test';
import { range } from 'es-toolkit';
import { seedAccount } from '../../../dev/fixtures/accounts';
import { seedGroup, seedMembers } from '../../../dev/fixtures/groups';
import { seedMessages } from '../../../dev/fixtures/messages';
import { collections } from '../../../functions/src/shared/database';
import { AppDriver } from './AppDriver';

export { expect };

const seededGroupIds = [];

/** A denial is what ends a closed page's listeners. The emulator re-runs them on every write. */
function deleteSeededGroups() {
  return Promise.all(
    seededGroupIds
      .splice(0)
      .map((groupId) => collections.groups.doc(groupId).update({ deletedAt: new Date() })),
  );
}

export const test = baseTest.extend({
  /** Opens the app in a new browser profile, signed in as `user` and inside `group` if given. */
  openApp: async ({ browser }, provideFixture) => {
    const apps = [];
    const pageErrors = [];
    await provideFixture(async (user, group) => {
      const context = await browser.newContext({
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      const app = new AppDriver(await context.newPage());
      apps.push(app);
      app.page.on('pageerror', (error) => pageErrors.push(error.message));
      await app.launchApp();
      if (user) {
        await app.signInWithPassword(user.email);
        await expect(app.getByRole('tab', 'Profile')).toBeVisible();
      }
      if (group) await app.openGroup(group);
      return app;
    });
    await Promise.all(apps.map((app) => app.closeApp()));
    await deleteSeededGroups();
    expect(pageErrors).toEqual([]);
  },
});

export function buildTexts(count, formatText) {
  return range(1, count + 1).map((number) => formatText(number));
}

/**
 * A group whose creator has posted `read` and then `unread`, each a list of texts or message
 * fields. The member joined between the two.
 */
export async function seedChat({
  read = [],
  unread = [],
  interests = ['design'],
  groupFields = {},
} = {}) {
  const creator = await seedAccount({ displayName: 'Asha Rao', city: 'Delhi' });
  const member = await seedAccount({ displayName: 'Ravi Menon', city: 'Pune', interests });
  const group = await seedGroup(creator, {
    name: 'Design Guild',
    channels: ['jobs'],
    ...groupFields,
  });
  seededGroupIds.push(group.id);
  const postMessages = (entries) =>
    seedMessages(
      group,
      entries.map((entry) => ({
        author: creator,
        ...(typeof entry === 'string' ? { text: entry } : entry),
      })),
    );

  const readIds = await postMessages(read);
  await seedMembers(group, [member], 'member', { joinedAt: new Date() });
  // Seeded messages are dated a millisecond apart, ending now.
  await new Promise((resolve) => setTimeout(resolve, unread.length + 1));
  const unreadIds = await postMessages(unread);
  return { creator, member, group, postMessages, messageIds: [...readIds, ...unreadIds] };
}
