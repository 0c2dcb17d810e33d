import { faker } from '@faker-js/faker/locale/en_IN';
import { buildUser, type FixtureUser } from '../fixtures/accounts';

export const SAMPLE_LOGINS = {
  creator: {
    email: 'asha@example.com',
    displayName: 'Asha Rao',
    city: 'Pune',
    interests: ['design', 'hiring', 'meetup'],
    note: 'creator of the sample groups',
  },
  member: {
    email: 'ravi@example.com',
    displayName: 'Ravi Menon',
    city: 'Bengaluru',
    interests: ['react_native', 'startups'],
    note: 'a member',
  },
  newcomer: {
    email: 'noor@example.com',
    displayName: 'Noor Sheikh',
    city: 'Delhi',
    interests: [],
    note: 'in no group yet',
  },
};

const CITIES = [
  'Pune',
  'Pune',
  'Bengaluru',
  'Bengaluru',
  'Delhi',
  'Mumbai',
  'Chennai',
  'Hyderabad',
  'Kochi',
];
const COMMON_INTERESTS = [
  'design',
  'figma',
  'hiring',
  'meetup',
  'react_native',
  'startups',
  'research',
  'ai',
  'accessibility',
  'freelance',
  'pricing',
];

export function buildMembers(count: number): FixtureUser[] {
  return Array.from({ length: count }, () =>
    buildUser({
      displayName: `${faker.person.firstName()} ${faker.person.lastName()}`,
      city: faker.helpers.arrayElement(CITIES),
      interests: faker.helpers.arrayElements(COMMON_INTERESTS, { min: 1, max: 4 }),
    }),
  );
}
