import { callAs, getOutcome, seedTeam } from '../support/server';

let team;
beforeEach(async () => {
  team = await seedTeam();
});

function createSubGroup(user, roleLabel, parentGroupId = team.groupId) {
  return callAs(user, 'createGroup', {
    name: 'Linked group',
    description: '',
    joinMode: 'link',
    parentGroupId,
    roleLabel,
  });
}

test("only the event's creator can link a group to it", async () => {
  expect(await getOutcome(createSubGroup(team.admin, 'Speakers'))).toBe('not creator');
});

test('a sub-group cannot be a parent', async () => {
  const { groupId } = await createSubGroup(team.creator, 'Speakers');
  expect(await getOutcome(createSubGroup(team.creator, 'Keynotes', groupId))).toBe('nested event');
});

test("an attendee who joined by the sub-group's own link sees no group's link", async () => {
  const { groupId } = await createSubGroup(team.creator, 'Attendees');
  await createSubGroup(team.creator, 'Speakers');
  const { subGroups } = await callAs(team.creator, 'getEvent', { groupId });
  await callAs(team.outsider, 'joinByLink', { code: subGroups[0].inviteCode });
  expect(await callAs(team.outsider, 'getEvent', { groupId })).toMatchObject({
    event: { id: team.groupId, role: null, inviteCode: null },
    subGroups: [
      { roleLabel: 'Attendees', role: 'member', inviteCode: null },
      { roleLabel: 'Speakers', role: null, inviteCode: null },
    ],
  });
});
