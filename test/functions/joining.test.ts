import { countBy, range } from 'es-toolkit';
import { buildUser, seedProfiles } from '../../dev/fixtures/accounts';
import { seedInviteLink } from '../../dev/fixtures/groups';
import { queryMembers } from '../../functions/src/groups/membershipDocuments';
import { collections, countDocuments } from '../../functions/src/shared/database';
import { callAs, getOutcome, readDocument, seedTeam } from '../support/server';

let team, groupId;

async function createLink(options = {}) {
  return (await callAs(team.admin, 'createInviteLink', { groupId, ...options })).code;
}

async function readUseCounts() {
  const { items } = await callAs(team.admin, 'listInviteLinks', { groupId });
  return items.map(({ uses }) => uses);
}

const joinAs = (user, code) => getOutcome(callAs(user, 'joinByLink', { code }));
const readMembership = (user) => readDocument(`memberships/${groupId}_${user.id}`);

beforeEach(async () => {
  team = await seedTeam();
  groupId = team.groupId;
});

test('a join adds only the caller, as a plain member', async () => {
  await callAs(team.outsider, 'joinByLink', {
    code: await createLink(),
    userId: 'someoneElse',
    role: 'admin',
  });
  expect(await readMembership(team.outsider)).toMatchObject({ role: 'member', leftAt: null });
  expect(await countDocuments(queryMembers(groupId))).toBe(4);
});

test('joining again uses nothing up', async () => {
  const code = await createLink({ maxUses: 1 });
  expect([await joinAs(team.outsider, code), await joinAs(team.outsider, code)]).toEqual([
    'accepted',
    'accepted',
  ]);
  expect(await readUseCounts()).toEqual([1]);
});

test.each([
  ['revoked', { revoked: true }],
  ['expired', { expiresAt: new Date(1e12) }],
])('a link that is %s creates no membership', async (_, fields) => {
  expect(await joinAs(team.outsider, await seedInviteLink(team.group, fields))).toBe('invalid');
  expect(await readMembership(team.outsider)).toBeUndefined();
});

test('an unknown code is invalid', async () => {
  expect(await joinAs(team.outsider, 'Unknown123')).toBe('invalid');
});

test("a deleted group's links are invalid", async () => {
  const code = await createLink();
  await callAs(team.creator, 'deleteGroup', { groupId });
  expect(await joinAs(team.outsider, code)).toBe('invalid');
});

test('after removal only a newer link works, and it restores no role', async () => {
  const oldCode = await createLink();
  await callAs(team.creator, 'removeMember', { groupId, userId: team.admin.id });
  expect(await joinAs(team.admin, oldCode)).toBe('invalid');
  await joinAs(team.admin, await seedInviteLink(team.group));
  expect(await readMembership(team.admin)).toMatchObject({ role: 'member', leftAt: null });
});

test('after leaving, an older link works', async () => {
  const code = await createLink();
  await callAs(team.member, 'leaveGroup', { groupId });
  expect(await joinAs(team.member, code)).toBe('accepted');
});

test.each([
  [null, { accepted: 300 }],
  [50, { accepted: 50, invalid: 250 }],
])('300 simultaneous joins with maxUses %s', async (maxUses, expectedOutcomes) => {
  const code = await createLink({ maxUses });
  const users = range(300).map((index) => buildUser({ displayName: `Joiner ${index}` }));
  await seedProfiles(users);
  const outcomes = await Promise.all(users.map((user) => joinAs(user, code)));
  expect(countBy(outcomes, String)).toEqual(expectedOutcomes);
  expect(await readUseCounts()).toEqual([expectedOutcomes.accepted]);
  expect(await countDocuments(queryMembers(groupId))).toBe(3 + expectedOutcomes.accepted);
});

describe('in a whitelist group', () => {
  const listEmails = (emails) => callAs(team.admin, 'addWhitelistEmails', { groupId, emails });
  beforeEach(() => callAs(team.creator, 'setJoinMode', { groupId, joinMode: 'whitelist' }));

  test.each(['previewInvite', 'joinByLink'])('%s refuses an unlisted address', async (name) => {
    expect(await getOutcome(callAs(team.outsider, name, { code: await createLink() }))).toBe(
      'not listed',
    );
  });

  test('only new addresses count as added', async () => {
    await listEmails(['a@example.com']);
    expect(await listEmails(['A@example.com', 'a/b@example.com', 'a/b@example.com'])).toEqual({
      addedCount: 1,
    });
  });

  test('removing an entry keeps the member', async () => {
    await listEmails([team.outsider.email.toUpperCase()]);
    await joinAs(team.outsider, await createLink());
    await callAs(team.admin, 'removeWhitelistEmail', { groupId, email: team.outsider.email });
    expect(await readMembership(team.outsider)).toMatchObject({ leftAt: null });
  });

  test("only admins see a listed member's address", async () => {
    await listEmails([team.outsider.email]);
    await joinAs(team.outsider, await createLink());
    const readEmailAs = async (user) =>
      (await callAs(user, 'listMembers', { groupId, search: 'otto' })).items[0].whitelistEmail;
    expect([await readEmailAs(team.admin), await readEmailAs(team.member)]).toEqual([
      team.outsider.email,
      null,
    ]);
  });
});

test.each([
  [null, 'payment required'],
  [{ kind: 'oneoff', status: 'pending', expiresAt: null }, 'payment required'],
  [{ kind: 'oneoff', status: 'completed', expiresAt: null }, 'accepted'],
  [{ kind: 'subscription', status: 'active', expiresAt: new Date(1e12) }, 'payment required'],
  [{ kind: 'subscription', status: 'active', expiresAt: new Date(4e12) }, 'accepted'],
])('joining a paid group with the entitlement %j: %s', async (entitlement, expectedOutcome) => {
  await collections.groups.doc(groupId).update({ isPaid: true });
  if (entitlement)
    await collections.entitlements.doc(`${groupId}_${team.outsider.id}`).set(entitlement);
  expect(await joinAs(team.outsider, await createLink())).toBe(expectedOutcome);
});
