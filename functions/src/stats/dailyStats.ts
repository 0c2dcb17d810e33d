import { dailyStatSchema, type DailyStat } from '@domain/analytics';
import { DAY_MS } from '@domain/days';
import type { Channel } from '@domain/group';
import { joinIds } from '@domain/primitives';
import { collections, countDocuments, getAllDocuments } from '../shared/database';

export function getDailyStatRef(groupId: string, date: string) {
  return collections.dailyStats.doc(joinIds(groupId, date));
}

async function countMessages(groupId: string, channels: Channel[], start: Date, end: Date) {
  const dayQuery = collections.messages
    .where('groupId', '==', groupId)
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end);
  const messages = await countDocuments(dayQuery);
  const channelCounts = await Promise.all(
    (messages === 0 ? [] : channels).map(
      async ({ id }) => [id, await countDocuments(dayQuery.where('channelId', '==', id))] as const,
    ),
  );
  return { messages, byChannel: Object.fromEntries(channelCounts) };
}

/**
 * Returns the statistics of `dates`, first counting and storing the messages of each day that is
 * not final. Counting afterwards keeps sends free of counter writes and repairs missed days.
 */
export async function refreshDailyStats(
  groupId: string,
  channels: Channel[],
  dates: string[],
): Promise<DailyStat[]> {
  const snapshots = await getAllDocuments(dates.map((date) => getDailyStatRef(groupId, date)));
  return Promise.all(
    dates.map(async (date, index) => {
      const stat = dailyStatSchema.parse({ ...snapshots[index]?.data(), date });
      if (stat.isFinal) return stat;
      const end = new Date(Date.parse(date) + DAY_MS);
      const update = {
        isFinal: end < new Date(),
        ...(await countMessages(groupId, channels, new Date(date), end)),
      };
      await getDailyStatRef(groupId, date).set({ groupId, date, ...update }, { merge: true });
      return { ...stat, ...update };
    }),
  );
}
