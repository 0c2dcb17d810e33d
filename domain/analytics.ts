import { orderBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { Channel } from './group';
import { maskCount, maskedCountSchema, MIN_DISCLOSED_COUNT } from './maskedCount';

export const ANALYTICS_PERIODS = [7, 30, 90] as const;
const TOP_CHANNEL_COUNT = 5;

export const dailyStatSchema = z.object({
  date: z.string(),
  joins: z.int().default(0),
  leaves: z.int().default(0),
  messages: z.int().default(0),
  byChannel: z.record(z.string(), z.int()).default({}),
  /** Whether `messages` and `byChannel` were counted after the day ended. */
  isFinal: z.boolean().default(false),
});
export type DailyStat = z.infer<typeof dailyStatSchema>;

export const analyticsSchema = z.object({
  activeMembers: maskedCountSchema,
  joins: maskedCountSchema,
  leaves: maskedCountSchema,
  messagesPerDay: z.array(z.object({ date: z.string(), count: maskedCountSchema })),
  topChannels: z.array(
    z.object({ name: z.string(), count: maskedCountSchema.or(z.literal('5+')) }),
  ),
});
export type Analytics = z.infer<typeof analyticsSchema>;

/**
 * The days and the channels have the same sum, so a masked figure on either side could be derived
 * by subtraction. If there is one, the smallest disclosed channel is reported only as "5+".
 */
function buildTopChannels(stats: DailyStat[], channels: Channel[]): Analytics['topChannels'] {
  const totals = channels.map(({ id, name }) => ({
    name,
    count: maskCount(sumBy(stats, ({ byChannel }) => byChannel[id] ?? 0)),
  }));
  // Masked channels are ordered by name, so that their order reveals nothing.
  const ranking = orderBy(
    totals,
    [({ count }) => (count === '<5' ? 0 : count), 'name'],
    ['desc', 'asc'],
  );
  const hasMaskedFigure =
    totals.some(({ count }) => count === '<5') ||
    stats.some(({ messages }) => messages < MIN_DISCLOSED_COUNT);
  const withheld = hasMaskedFigure ? ranking.findLast(({ count }) => count !== '<5') : undefined;
  return ranking
    .slice(0, TOP_CHANNEL_COUNT)
    .map((channel) => (channel === withheld ? { ...channel, count: '5+' } : channel));
}

export function buildAnalytics(
  stats: DailyStat[],
  channels: Channel[],
  activeMemberCount: number,
): Analytics {
  return {
    activeMembers: maskCount(activeMemberCount),
    joins: maskCount(sumBy(stats, ({ joins }) => joins)),
    leaves: maskCount(sumBy(stats, ({ leaves }) => leaves)),
    messagesPerDay: stats.map(({ date, messages }) => ({ date, count: maskCount(messages) })),
    topChannels: buildTopChannels(stats, channels),
  };
}
