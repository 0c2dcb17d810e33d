import { range } from 'es-toolkit';
import { DAY_MS, formatUtcDay } from '@domain/days';
import { seedMessages } from '../../dev/fixtures/messages';
import { countActiveMembers, countJoinsAndLeaves } from '../../functions/src';
import { getMembershipRef } from '../../functions/src/shared/access';
import { collections } from '../../functions/src/shared/database';
import { closeRecentDays } from '../../functions/src/stats/analytics';
import { callAs, readDocument, seedTeam } from '../support/server';

let team;
beforeEach(async () => {
  team = await seedTeam();
});

const getDaysAgo = (dayCount) => new Date(Date.now() - dayCount * DAY_MS);
const readStat = (date) => readDocument(`dailyStats/${team.groupId}_${formatUtcDay(date)}`);
const fetchAnalytics = (days) =>
  callAs(team.creator, 'getAnalytics', { groupId: team.groupId, days });
const postMessages = (count, createdAt) =>
  seedMessages(
    team.group,
    range(count).map(() => ({ author: team.member, text: 'Hi', createdAt })),
  );

/** Applies `fields` and delivers the resulting event to `trigger` twice. */
async function writeAndTriggerTwice(trigger, reference, fields) {
  const before = await reference.get();
  await reference.set(fields, { merge: true });
  const event = { data: { before, after: await reference.get() } };
  await trigger.run(event);
  await trigger.run(event);
}

test('analytics includes today and days that the schedule missed', async () => {
  await postMessages(6, getDaysAgo(5));
  await postMessages(7, new Date());
  const { messagesPerDay } = await fetchAnalytics(7);
  expect(messagesPerDay.map(({ count }) => count)).toEqual(['<5', 6, '<5', '<5', '<5', '<5', 7]);
});

test("today's count keeps up after it was first read", async () => {
  await fetchAnalytics(7);
  await postMessages(5, new Date());
  expect((await fetchAnalytics(7)).messagesPerDay.at(-1).count).toBe(5);
});

test('the daily job stores the same counts when it repeats', async () => {
  await postMessages(3, getDaysAgo(1));
  await closeRecentDays(team.groupId);
  await closeRecentDays(team.groupId);
  expect(await readStat(getDaysAgo(1))).toMatchObject({
    messages: 3,
    byChannel: { [team.group.channelIds.general]: 3 },
    isFinal: true,
  });
});

test('active members are the distinct people active within the period', async () => {
  await Promise.all(
    [0, 1, 2, 3, 6, 7, 29].map((dayCount) =>
      collections.readStates.add({ groupId: team.groupId, lastActiveAt: getDaysAgo(dayCount) }),
    ),
  );
  expect([
    (await fetchAnalytics(7)).activeMembers,
    (await fetchAnalytics(30)).activeMembers,
  ]).toEqual([5, 7]);
});

test('a leave and a rejoin count once each when their events repeat', async () => {
  const membershipRef = getMembershipRef(team.groupId, team.member.id);
  const time = getDaysAgo(1);
  for (const fields of [
    { leftAt: time },
    { leftAt: null, joinedAt: time },
    { notifyMode: 'off' },
  ]) {
    await writeAndTriggerTwice(countJoinsAndLeaves, membershipRef, fields);
  }
  expect(await readStat(time)).toMatchObject({ joins: 1, leaves: 1 });
});

test('a member who reads twice in a day is active once', async () => {
  const readStateRef = collections.readStates.doc();
  for (const time of ['2027-01-05T08:00Z', '2027-01-05T20:00Z']) {
    await writeAndTriggerTwice(countActiveMembers, readStateRef, {
      groupId: team.groupId,
      lastActiveAt: new Date(time),
    });
  }
  expect(await readStat(new Date('2027-01-05'))).toMatchObject({ activeMembers: 1 });
});
