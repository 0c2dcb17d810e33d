import { CALLABLE_CONTRACTS } from '@domain/contracts';
import { seedInviteLink, seedMembers } from '../../dev/fixtures/groups';
import { seedMessages } from '../../dev/fixtures/messages';
import { collections } from '../../functions/src/shared/database';
import { callAs, getOutcome, seedTeam, seedUser } from '../support/server';

const PUBLIC_CALLABLES = ['requestEmailCode', 'verifyEmailCode', 'unregisterDevice'];
const UNSCOPED_CALLABLES = [
  'createGroup',
  'previewInvite',
  'joinByLink',
  'registerDevice',
  'deleteAccount',
];

/** For each callable that acts on a group, the refusal that a plain member gets, if any. */
const MEMBER_REFUSALS = {
  updateGroup: 'not admin',
  setJoinMode: 'not creator',
  deleteGroup: 'not creator',
  transferGroup: 'not creator',
  listMembers: null,
  setMemberRole: 'not admin',
  removeMember: 'not admin',
  leaveGroup: null,
  createChannel: 'not admin',
  renameChannel: 'not admin',
  archiveChannel: 'not admin',
  createInviteLink: 'not admin',
  listInviteLinks: 'not admin',
  revokeInviteLink: 'not admin',
  addWhitelistEmails: 'not admin',
  removeWhitelistEmail: 'not admin',
  listWhitelist: 'not admin',
  pinMessage: 'not admin',
  deleteMessage: 'not author',
  retagMessage: 'not author',
  reportMessage: null,
  listReports: 'not admin',
  dismissReport: 'not admin',
  getTagReach: null,
  getEvent: null,
  getAnalytics: 'not creator',
};

let team, otherTeam, formerAdmin, request, initialVersions;

/** The update time of every document of the group. */
async function readVersions() {
  const { groupId } = team;
  const snapshots = await Promise.all(
    Object.values(collections).map((collection) =>
      collection.where('groupId', '==', groupId).get(),
    ),
  );
  const documents = [
    await collections.groups.doc(groupId).get(),
    ...snapshots.flatMap(({ docs }) => docs),
  ];
  return documents.map(({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`);
}

beforeAll(async () => {
  [team, otherTeam, formerAdmin] = await Promise.all([
    seedTeam({ channels: ['jobs'] }),
    seedTeam(),
    seedUser(),
  ]);
  await seedMembers(team.group, [formerAdmin], 'admin', { leftAt: new Date() });
  await callAs(team.admin, 'addWhitelistEmails', {
    groupId: team.groupId,
    emails: ['listed@example.com'],
  });
  // Valid for every callable, because each ignores the fields that it does not know.
  request = {
    groupId: team.groupId,
    userId: team.admin.id,
    channelId: team.group.channelIds.jobs,
    messageId: (await seedMessages(team.group, [{ author: team.creator, text: 'Hello' }]))[0],
    code: await seedInviteLink(team.group),
    name: 'Changed',
    description: '',
    joinMode: 'whitelist',
    role: 'member',
    archived: true,
    pinned: true,
    emails: ['new@example.com'],
    email: 'listed@example.com',
    tag: 'design',
    days: 7,
    reason: 'spam',
    addedTags: ['design'],
    removedTags: [],
  };
  initialVersions = await readVersions();
});

test('this file covers every callable', () => {
  expect(
    [...PUBLIC_CALLABLES, ...UNSCOPED_CALLABLES, ...Object.keys(MEMBER_REFUSALS)].sort(),
  ).toEqual(Object.keys(CALLABLE_CONTRACTS).sort());
});

describe.each(Object.keys(CALLABLE_CONTRACTS))('%s', (name) => {
  const getOutcomeAs = (user, data = request) => getOutcome(callAs(user, name, data));

  test('refuses a request that is not an object', async () => {
    expect(await getOutcomeAs(team.creator, null)).toBe('malformed');
  });

  if (!PUBLIC_CALLABLES.includes(name)) {
    test('refuses a signed-out caller', async () => {
      expect(await getOutcomeAs(null)).toBe('signed out');
    });

    test('refuses an unproven account', async () => {
      expect(await getOutcomeAs({ ...team.creator, claims: { email: team.creator.email } })).toBe(
        'signed out',
      );
    });
  }

  if (name in MEMBER_REFUSALS) {
    test('refuses ids that contain a path', async () => {
      expect(
        await getOutcomeAs(team.creator, { ...request, groupId: 'a/b/c', messageId: '../x' }),
      ).toBe('malformed');
    });

    test("refuses an outsider, a former admin and another group's admin", async () => {
      const outcomes = await Promise.all(
        [team.outsider, formerAdmin, otherTeam.admin].map((user) => getOutcomeAs(user)),
      );
      expect(outcomes).toEqual(['not member', 'not member', 'not member']);
    });
  }

  if (MEMBER_REFUSALS[name]) {
    test('refuses a plain member', async () => {
      expect(await getOutcomeAs(team.member)).toBe(MEMBER_REFUSALS[name]);
    });
  }

  if (MEMBER_REFUSALS[name] === 'not creator') {
    test('refuses an admin', async () => {
      expect(await getOutcomeAs(team.admin)).toBe('not creator');
    });
  }
});

test.each([
  'renameChannel',
  'archiveChannel',
  'revokeInviteLink',
  'setMemberRole',
  'removeMember',
  'transferGroup',
])(
  "%s cannot reach another group's channel, link or member through the caller's own group",
  async (name) => {
    expect(
      await getOutcome(callAs(otherTeam.creator, name, { ...request, groupId: otherTeam.groupId })),
    ).toBe('not found');
  },
);

test('none of the refused calls above changed the group', async () => {
  expect(await readVersions()).toEqual(initialVersions);
});
