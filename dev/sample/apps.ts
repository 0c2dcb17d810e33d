import { faker } from '@faker-js/faker/locale/en_IN';
import { listRecentDays } from '@domain/days';
import type { NewGig } from '@domain/gigs';
import { joinIds } from '@domain/primitives';
import { collections, database } from '../../functions/src/shared/database';
import { getDailyStatRef } from '../../functions/src/stats/dailyStats';
import type { FixtureUser } from '../fixtures/accounts';
import { seedGroup, seedInviteLink, seedMembers, type FixtureGroup } from '../fixtures/groups';
import { seedMessages } from '../fixtures/messages';
import { writeDocuments, type DocumentWrite } from '../fixtures/writes';
import { getDateDaysAgo } from './history';

const GIGS: NewGig[] = [
  {
    kind: 'gig',
    title: 'Illustrations for an onboarding flow',
    description:
      'Six spot illustrations in a warm, hand-drawn style. We have sketches and a palette.',
    city: null,
    budgetText: '₹45,000 fixed',
  },
  {
    kind: 'job',
    title: 'Senior React Native engineer',
    description: 'Own our driver app, which has to work all day on a weak signal.',
    city: 'Bengaluru',
    budgetText: '₹38–46 lakh a year',
  },
  {
    kind: 'gig',
    title: 'Usability sessions in Marathi',
    description: 'Moderate eight sessions with shop owners and write up what you find.',
    city: 'Pune',
    budgetText: null,
  },
];

export async function seedGigs(group: FixtureGroup, members: FixtureUser[]): Promise<void> {
  await writeDocuments(
    GIGS.map((gig, index) => {
      const { id: posterId, displayName: posterName } = faker.helpers.arrayElement(members);
      return [
        collections.gigs.doc(),
        {
          ...gig,
          groupId: group.id,
          posterId,
          posterName,
          status: 'open',
          createdAt: getDateDaysAgo(index * 2 + 1),
        },
      ];
    }),
  );
}

/** What the triggers would have recorded over the last 90 days. */
export async function seedActivity(
  { id: groupId }: FixtureGroup,
  members: FixtureUser[],
): Promise<void> {
  const readStates = members.map(({ id: userId }): DocumentWrite => {
    const readAt = getDateDaysAgo(100 * faker.number.float() ** 3);
    return [
      collections.readStates.doc(joinIds(groupId, userId)),
      {
        groupId,
        userId,
        allReadAt: readAt,
        relevantReadAt: readAt,
        retagReadAt: readAt,
        lastActiveAt: readAt,
      },
    ];
  });
  const dailyStats = listRecentDays(90).map((date): DocumentWrite => [
    getDailyStatRef(groupId, date),
    { groupId, date, joins: faker.number.int(4), leaves: faker.number.int(1) },
  ]);
  await writeDocuments([...readStates, ...dailyStats]);
}

export async function seedEvent(creator: FixtureUser, attendee: FixtureUser): Promise<void> {
  const event = await seedGroup(creator, { name: 'MakerConf Pune' });
  const attendees = await seedGroup(creator, {
    name: 'MakerConf Lounge',
    parentGroupId: event.id,
    roleLabel: 'Attendees',
  });
  const speakers = await seedGroup(creator, {
    name: 'MakerConf Backstage',
    parentGroupId: event.id,
    roleLabel: 'Speakers',
  });
  await Promise.all([event, attendees, speakers].map((group) => seedInviteLink(group)));
  await seedMembers(attendees, [attendee], 'member', { joinedAt: getDateDaysAgo(3) });
  for (const [group, text] of [
    [event, 'The venue is booked for March.'],
    [attendees, 'Doors open at nine.'],
    [speakers, 'Slides are due next Friday.'],
  ] as const) {
    await seedMembers(group, [creator], 'creator', { joinedAt: getDateDaysAgo(9) });
    await seedMessages(group, [{ author: creator, text, createdAt: getDateDaysAgo(4) }]);
  }
}

export async function seedMicroApps(): Promise<void> {
  const app = {
    name: 'Whiteboard',
    description: 'A sample third-party app',
    url: 'https://example.com/whiteboard',
  };
  await database.doc('config/microApps').set({ apps: [app] });
}
