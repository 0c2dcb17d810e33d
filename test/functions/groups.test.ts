import { range } from 'es-toolkit';
import { buildUser } from '../../dev/fixtures/accounts';
import { seedMembers } from '../../dev/fixtures/groups';
import { syncMembershipProfiles } from '../../functions/src';
import { collections } from '../../functions/src/shared/database';
import { callAs, getOutcome, readDocument, seedTeam } from '../support/server';

let team, groupId;
const callInGroup = (user, name, data = {}) => callAs(user, name, { groupId, ...data });

beforeEach(async () => {
  team = await seedTeam({ channels: ['Jobs'] });
  groupId = team.groupId;
});

describe('the creator', () => {
  test('cannot leave', async () => {
    expect(await getOutcome(callInGroup(team.creator, 'leaveGroup'))).toBe('creator leaving');
  });

  test('can leave after a transfer', async () => {
    await callInGroup(team.creator, 'transferGroup', { userId: team.member.id });
    await callInGroup(team.creator, 'leaveGroup');
    const { items } = await callInGroup(team.member, 'listMembers');
    expect(items).toMatchObject([
      { userId: team.admin.id },
      { userId: team.member.id, role: 'creator' },
    ]);
  });

  test.each(['removeMember', 'setMemberRole'])('is protected from %s', async (name) => {
    expect(
      await getOutcome(callInGroup(team.admin, name, { userId: team.creator.id, role: 'member' })),
    ).toBe('creator protected');
  });
});

describe('channels', () => {
  test.each([
    [' #JOBS ', 'channel exists'],
    ['', 'malformed'],
    ['a'.repeat(31), 'malformed'],
    ['__proto__', 'accepted'],
  ])('creating %j: %s', async (name, expectedOutcome) => {
    expect(await getOutcome(callInGroup(team.admin, 'createChannel', { name }))).toBe(
      expectedOutcome,
    );
  });

  test.each([
    ['jobs', 'accepted'],
    ['General', 'channel exists'],
  ])('renaming Jobs to %s: %s', async (name, expectedOutcome) => {
    expect(
      await getOutcome(
        callInGroup(team.admin, 'renameChannel', { channelId: team.group.channelIds.Jobs, name }),
      ),
    ).toBe(expectedOutcome);
  });

  test('the last open one cannot be archived', async () => {
    const archiveChannel = (channelId) =>
      getOutcome(callInGroup(team.admin, 'archiveChannel', { channelId, archived: true }));
    const { general, Jobs } = team.group.channelIds;
    expect([await archiveChannel(general), await archiveChannel(Jobs)]).toEqual([
      'accepted',
      'last channel',
    ]);
  });
});

describe('the member list', () => {
  test('pages by 100 without losing members who share a name', async () => {
    await seedMembers(
      team.group,
      range(150).map(() => buildUser({ displayName: 'Same Name' })),
    );
    const firstPage = await callInGroup(team.member, 'listMembers');
    const secondPage = await callInGroup(team.member, 'listMembers', {
      cursor: firstPage.nextCursor,
    });
    expect(firstPage.items).toHaveLength(100);
    expect(
      new Set([...firstPage.items, ...secondPage.items].map(({ userId }) => userId)).size,
    ).toBe(153);
  });

  test('is searched by name prefix and holds no private field', async () => {
    const { items } = await callInGroup(team.creator, 'listMembers', { search: ' MINA  m' });
    expect(items).toEqual([
      { userId: team.member.id, displayName: 'Mina Member', role: 'member', whitelistEmail: null },
    ]);
  });
});

test('a profile change reaches the membership', async () => {
  await collections.users
    .doc(team.member.id)
    .update({ displayName: 'Mina Rao', interests: ['design'] });
  await syncMembershipProfiles.run({ params: { userId: team.member.id } });
  expect(await readDocument(`memberships/${groupId}_${team.member.id}`)).toMatchObject({
    displayName: 'Mina Rao',
    nameKey: 'mina rao',
    interests: ['design'],
  });
});

test.each([
  [0, '<5'],
  [4, '<5'],
  [5, 5],
])('the reach of a tag with %i followers is %s', async (followerCount, memberCount) => {
  await seedMembers(
    team.group,
    range(followerCount).map(() => buildUser({ displayName: 'Follower', interests: ['design'] })),
  );
  expect(await callInGroup(team.member, 'getTagReach', { tag: 'design' })).toEqual({ memberCount });
});
