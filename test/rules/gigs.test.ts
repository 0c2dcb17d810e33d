import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { generateId } from '../../dev/fixtures/writes';
import { connectAs } from '../support/client';
import { buildGig, buildGigInterest, isAllowed, seedWorld } from './support/world';

let world;
beforeEach(async () => {
  world = await seedWorld();
});

function canExpressInterest(user, overrides = {}) {
  return isAllowed(
    setDoc(doc(connectAs(user), `gigInterests/${world.gigId}_${user.id}`), {
      ...buildGigInterest(world, user),
      ...overrides,
    }),
  );
}

const canPosterUpdate = (change) =>
  isAllowed(updateDoc(doc(connectAs(world.creator), 'gigs', world.gigId), change));

test.each([
  ['a 4-character title', { title: 'Logo' }],
  ['an 81-character title', { title: 'a'.repeat(81) }],
  ['a 2,001-character description', { description: 'a'.repeat(2001) }],
  ['an unknown kind', { kind: 'favour' }],
  ["someone else's name", { posterName: 'Cora Creator' }],
])('denies a gig with %s', async (_, overrides) => {
  const gigRef = doc(connectAs(world.owner), 'gigs', generateId());
  expect(await isAllowed(setDoc(gigRef, { ...buildGig(world, world.owner), ...overrides }))).toBe(
    false,
  );
});

test('denies a gig from an outsider', async () => {
  expect(
    await isAllowed(
      setDoc(doc(connectAs(world.outsider), 'gigs', generateId()), buildGig(world, world.outsider)),
    ),
  ).toBe(false);
});

test('the poster cannot edit a gig while closing it', async () => {
  expect(await canPosterUpdate({ status: 'closed', title: 'Another title' })).toBe(false);
});

test.each([
  ['a 301-character note', { note: 'a'.repeat(301) }],
  ['another poster', { posterId: 'someoneElse' }],
])('denies an interest with %s', async (_, overrides) => {
  expect(await canExpressInterest(world.owner, overrides)).toBe(false);
});

test("denies interest in one's own gig", async () => {
  expect(await canExpressInterest(world.creator)).toBe(false);
});

test('denies interest from an outsider', async () => {
  expect(await canExpressInterest(world.outsider)).toBe(false);
});

test('denies interest in a closed gig', async () => {
  await canPosterUpdate({ status: 'closed' });
  expect(await canExpressInterest(world.owner)).toBe(false);
});
