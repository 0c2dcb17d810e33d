import { buildAnalytics } from '@domain/analytics';
import { listRecentDays } from '@domain/days';
import { forEachAsync } from 'es-toolkit';
import { onSchedule } from 'firebase-functions/scheduler';
import { parseChannels, queryChannels } from '../groups/channels';
import { requireRole } from '../shared/access';
import { defineCallable } from '../shared/callable';
import { collections, countDocuments } from '../shared/database';
import { refreshDailyStats } from './dailyStats';

const CATCH_UP_DAY_COUNT = 3;

export const getAnalytics = defineCallable('getAnalytics', async ({ groupId, days }, caller) => {
  await requireRole(caller, groupId, 'creator');
  const dates = listRecentDays(days);
  const channels = parseChannels(await queryChannels(groupId).get());
  // Each member has one read state, so this counts distinct people.
  const activeMembers = collections.readStates
    .where('groupId', '==', groupId)
    .where('lastActiveAt', '>=', new Date(dates[0] ?? 0));
  const [stats, activeMemberCount] = await Promise.all([
    refreshDailyStats(groupId, channels, dates),
    countDocuments(activeMembers),
  ]);
  return buildAnalytics(stats, channels, activeMemberCount);
});

export async function closeRecentDays(groupId: string): Promise<void> {
  const endedDays = listRecentDays(CATCH_UP_DAY_COUNT + 1).slice(0, -1);
  await refreshDailyStats(groupId, parseChannels(await queryChannels(groupId).get()), endedDays);
}

export const closeDailyStats = onSchedule(
  { schedule: '10 0 * * *', timeZone: 'UTC', timeoutSeconds: 1800 },
  async () => {
    const groups = await collections.groups.where('deletedAt', '==', null).select().get();
    await forEachAsync(groups.docs, ({ id }) => closeRecentDays(id), { concurrency: 20 });
  },
);
