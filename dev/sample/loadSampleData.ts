import { faker } from '@faker-js/faker/locale/en_IN';
import { collections } from '../../functions/src/shared/database';
import { seedAccount, type FixtureUser } from '../fixtures/accounts';
import { seedGroup, seedInviteLink, seedMembers, type FixtureGroup } from '../fixtures/groups';
import { seedMessages } from '../fixtures/messages';
import { setTriggersEnabled } from '../fixtures/writes';
import { seedActivity, seedEvent, seedGigs, seedMicroApps } from './apps';
import { COMMUNITY_CONVERSATIONS, INSTITUTE_CONVERSATIONS } from './conversations';
import { buildHistory, getDateDaysAgo } from './history';
import { buildMembers, SAMPLE_LOGINS } from './people';

export const SAMPLE_INVITE_CODE = 'Makers2Go7';

interface Logins {
  creator: FixtureUser;
  member: FixtureUser;
}

/** Read cursors start at `joinedAt`, so the messages of the last two days are unread. */
async function seedLogins(group: FixtureGroup, { creator, member }: Logins): Promise<void> {
  await seedMembers(group, [creator], 'creator', { joinedAt: getDateDaysAgo(2) });
  await seedMembers(group, [member], 'member', { joinedAt: getDateDaysAgo(2) });
}

async function seedCommunity(logins: Logins): Promise<FixtureGroup> {
  const group = await seedGroup(logins.creator, {
    name: 'Product Makers',
    description:
      'Designers, engineers and founders who build products across India. Ask for help, show your work, and find your next teammate.',
    channels: ['events', 'help', 'jobs', 'showcase'],
  });
  const members = buildMembers(140);
  await seedMembers(group, members, 'member', { joinedAt: getDateDaysAgo(90) });
  await seedLogins(group, logins);
  await seedMessages(group, [
    {
      author: logins.creator,
      text: 'Welcome! Tag your messages so that the right people see them. #announcements',
      pinned: true,
      createdAt: getDateDaysAgo(91),
    },
    ...buildHistory({
      conversations: COMMUNITY_CONVERSATIONS,
      authors: members,
      repeatCount: 340,
      dayCount: 90,
    }),
  ]);
  await seedGigs(group, members);
  await seedActivity(group, members);
  return group;
}

async function seedInstitute(logins: Logins): Promise<void> {
  const group = await seedGroup(logins.creator, {
    name: 'Northfield Institute',
    description: 'Staff and students of the computing department.',
    joinMode: 'whitelist',
    channels: ['placements'],
  });
  const members = buildMembers(24);
  await seedMembers(group, members);
  await seedLogins(group, logins);
  await seedMessages(
    group,
    buildHistory({
      conversations: INSTITUTE_CONVERSATIONS,
      authors: members,
      repeatCount: 0,
      dayCount: 2,
    }),
  );
}

/** Does nothing if an earlier run left its data. */
export async function loadSampleData(): Promise<void> {
  const sampleInvite = await collections.inviteLinks.doc(SAMPLE_INVITE_CODE).get();
  if (sampleInvite.exists) return;
  faker.seed(7);
  await setTriggersEnabled(false);
  const logins = {
    creator: await seedAccount(SAMPLE_LOGINS.creator),
    member: await seedAccount(SAMPLE_LOGINS.member),
  };
  await seedAccount(SAMPLE_LOGINS.newcomer);
  const community = await seedCommunity(logins);
  await seedInstitute(logins);
  await seedEvent(logins.creator, logins.member);
  await seedMicroApps();
  await seedInviteLink(community, { code: SAMPLE_INVITE_CODE });
  await setTriggersEnabled(true);
}
