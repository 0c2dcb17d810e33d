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
import { buildReadState, isAllowed, seedWorld } from './support/world';

let world, firestore;
beforeAll(async () => {
  world = await seedWorld();
  firestore = connectAs(world.owner);
  await setDoc(doc(firestore, 'readStates', world.ownId), buildReadState(world));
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
  expect(await isAllowed(updateDoc(doc(firestore, 'users', world.owner.id), change))).toBe(false);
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
  expect(await isAllowed(updateDoc(doc(firestore, 'memberships', world.ownId), change))).toBe(
    false,
  );
});

test('a former member cannot restore their membership', async () => {
  const membershipRef = doc(
    connectAs(world.formerMember),
    `memberships/${world.groupId}_${world.formerMember.id}`,
  );
  expect(await isAllowed(updateDoc(membershipRef, { leftAt: null }))).toBe(false);
});

test("the creator cannot list the group's memberships, which hold interests", async () => {
  const memberships = collection(connectAs(world.creator), 'memberships');
  expect(
    await isAllowed(getDocsFromServer(query(memberships, where('groupId', '==', world.groupId)))),
  ).toBe(false);
});

test.each([
  ['backwards', new Date(0)],
  ['into the future', new Date(4e12)],
])('a cursor cannot move %s', async (_, allReadAt) => {
  expect(
    await isAllowed(
      setDoc(doc(firestore, 'readStates', world.ownId), { ...buildReadState(world), allReadAt }),
    ),
  ).toBe(false);
});
