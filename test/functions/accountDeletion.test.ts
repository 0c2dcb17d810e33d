import { range } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { seedAccount } from '../../dev/fixtures/accounts';
import { seedGroup, seedInviteLink } from '../../dev/fixtures/groups';
import { seedMessages } from '../../dev/fixtures/messages';
import { generateId } from '../../dev/fixtures/writes';
import { issueEmailCode } from '../../functions/src/auth/emailCodes';
import { syncTagCounts } from '../../functions/src/messages/syncMessageCounts';
import { collections, database } from '../../functions/src/shared/database';
import { callAs, getOutcome, readDocument, readStoredMessage, seedTeam } from '../support/server';

async function deleteAccountOf(user) {
  return getOutcome(callAs(user, 'deleteAccount', { code: await issueEmailCode(user.email) }));
}

async function findCollectionsContaining(text) {
  const snapshots = await Promise.all(
    (await database.listCollections()).map((collection) => collection.get()),
  );
  const matches = snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) =>
      (document.id + JSON.stringify(document.data())).toLowerCase().includes(text),
    );
  return matches.map(({ ref }) => ref.parent.id);
}

test('deletion needs the mailed code', async () => {
  const user = await seedAccount({ displayName: 'Asha' });
  expect(await getOutcome(callAs(user, 'deleteAccount', { code: '123456' }))).toBe('wrong code');
});

test('a creator must first transfer or delete their groups', async () => {
  const user = await seedAccount({ displayName: 'Asha' });
  await seedGroup(user);
  expect(await deleteAccountOf(user)).toBe('owns groups');
});

describe('after an active member deletes their account', () => {
  // Occurs in the user's name, address and everything that they wrote.
  const marker = generateId().toLowerCase();
  let team, user, messageIds;

  async function joinThroughWhitelist() {
    await callAs(team.admin, 'addWhitelistEmails', { groupId: team.groupId, emails: [user.email] });
    await callAs(user, 'joinByLink', { code: await seedInviteLink(team.group) });
  }

  async function createAndDeleteGroup() {
    const { id: groupId } = await seedGroup(user, {
      name: marker,
      description: marker,
      channels: [marker],
    });
    await callAs(user, 'addWhitelistEmails', { groupId, emails: [user.email] });
    await callAs(user, 'deleteGroup', { groupId });
  }

  beforeAll(async () => {
    team = await seedTeam({ joinMode: 'whitelist' });
    user = await seedAccount({
      displayName: marker,
      email: `${marker}@example.com`,
      city: marker,
      interests: [marker],
    });
    await joinThroughWhitelist();
    await createAndDeleteGroup();
    messageIds = await seedMessages(team.group, [
      { author: user, text: `#${marker}`, pinned: true },
      ...range(120).map(() => ({ author: user, text: marker })),
    ]);
    await callAs(user, 'deleteMessage', { messageId: messageIds[1] });
    await callAs(user, 'registerDevice', { platform: 'ios', token: marker });
    await collections.gigs.add({ posterId: user.id, title: marker });
    await collections.gigInterests.add({ userId: user.id, note: marker });
    await collections.blocks.add({
      userId: team.member.id,
      blockedId: user.id,
      blockedName: marker,
    });

    await deleteAccountOf(user);
    await syncTagCounts(messageIds[0]);
  });

  test("only the admins' whitelist still holds anything of theirs", async () => {
    expect(await findCollectionsContaining(marker)).toEqual(['whitelist']);
  });

  test('their messages are nameless placeholders that clients will sync', async () => {
    expect(await readStoredMessage(messageIds.at(-1))).toMatchObject({
      authorId: '',
      authorName: '',
      deletedAt: expect.any(Number),
      changedAt: expect.any(Number),
    });
  });

  test('their pin is freed', async () => {
    expect((await readDocument(`groups/${team.groupId}`)).pinCount).toBe(0);
  });

  test('their sign-in is gone', async () => {
    await expect(getAuth().getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
});
