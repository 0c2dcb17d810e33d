import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { generateId } from '../../dev/fixtures/writes';
import { connectAs } from '../support/client';
import { buildGig, buildGigInterest, isAllowed, seedScenario } from './support/scenario';

let scenario;
beforeEach(async () => {
  scenario = await seedScenario();
});

function canExpressInterest(user, overrides = {}) {
  return isAllowed(
    setDoc(doc(connectAs(user), `gigInterests/${scenario.gigId}_${user.id}`), {
      ...buildGigInterest(scenario, user),
      ...overrides,
    }),
  );
}

const canPosterUpdate = (change) =>
  isAllowed(updateDoc(doc(connectAs(scenario.creator), 'gigs', scenario.gigId), change));

test.each([
  ['a 4-character title', { title: 'Logo' }],
  ['an 81-character title', { title: 'a'.repeat(81) }],
  ['a 2,001-character description', { description: 'a'.repeat(2001) }],
  ['an unknown kind', { kind: 'favour' }],
  ["someone else's name", { posterName: 'Cora Creator' }],
])('denies a gig with %s', async (_, overrides) => {
  const gigRef = doc(connectAs(scenario.owner), 'gigs', generateId());
  expect(
    await isAllowed(setDoc(gigRef, { ...buildGig(scenario, scenario.owner), ...overrides })),
  ).toBe(false);
});

test('denies a gig from an outsider', async () => {
  expect(
    await isAllowed(
      setDoc(
        doc(connectAs(scenario.outsider), 'gigs', generateId()),
        buildGig(scenario, scenario.outsider),
      ),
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
  expect(await canExpressInterest(scenario.owner, overrides)).toBe(false);
});

test("denies interest in one's own gig", async () => {
  expect(await canExpressInterest(scenario.creator)).toBe(false);
});

test('denies interest from an outsider', async () => {
  expect(await canExpressInterest(scenario.outsider)).toBe(false);
});

test('denies interest in a closed gig', async () => {
  await canPosterUpdate({ status: 'closed' });
  expect(await canExpressInterest(scenario.owner)).toBe(false);
});
