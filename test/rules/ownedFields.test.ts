import { range } from 'es-toolkit';
import {
  collection,
  doc,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { connectAs } from '../support/client';
import { buildReadState, isAllowed, seedScenario } from './support/scenario';

let scenario, firestore;
beforeAll(async () => {
  scenario = await seedScenario();
  firestore = connectAs(scenario.owner);
  await setDoc(doc(firestore, 'readStates', scenario.ownId), buildReadState(scenario));
});

test.each([
  ['a 1-character name', { displayName: 'A' }],
  ['a 41-character name', { displayName: 'a'.repeat(41) }],
  ['a 61-character city', { city: 'a'.repeat(61) }],
  ['a city key without a city', { city: null }],
  ['21 interests', { interests: range(21).map((index) => `tag${index}`) }],
  ['another address', { email: 'other@example.com' }],
  ['an unknown field', { role: 'admin' }],
])('the owner cannot give their profile %s', async (_, change) => {
  expect(await isAllowed(updateDoc(doc(firestore, 'users', scenario.owner.id), change))).toBe(
    false,
  );
});

test.each([
  { role: 'admin' },
  { displayName: 'Someone Else' },
  { interests: ['design'] },
  { joinedAt: new Date(0) },
  { notifyMode: 'loud' },
  { notifyRelevant: 'yes' },
  { silencedTags: ['Not A Key'] },
])('the owner cannot change their membership with %j', async (change) => {
  expect(await isAllowed(updateDoc(doc(firestore, 'memberships', scenario.ownId), change))).toBe(
    false,
  );
});

test('a former member cannot restore their membership', async () => {
  const membershipRef = doc(
    connectAs(scenario.formerMember),
    `memberships/${scenario.groupId}_${scenario.formerMember.id}`,
  );
  expect(await isAllowed(updateDoc(membershipRef, { leftAt: null }))).toBe(false);
});

test("the creator cannot list the group's memberships, which hold interests", async () => {
  const memberships = collection(connectAs(scenario.creator), 'memberships');
  expect(
    await isAllowed(
      getDocsFromServer(query(memberships, where('groupId', '==', scenario.groupId))),
    ),
  ).toBe(false);
});

test.each([
  ['backwards', new Date(0)],
  ['into the future', new Date(4e12)],
])('a cursor cannot move %s', async (_, allReadAt) => {
  expect(
    await isAllowed(
      setDoc(doc(firestore, 'readStates', scenario.ownId), {
        ...buildReadState(scenario),
        allReadAt,
      }),
    ),
  ).toBe(false);
});
