import { rangeRight } from 'es-toolkit';

export const DAY_MS = 86_400_000;

/** The UTC day of `date` as YYYY-MM-DD. `new Date(day)` gives that day's start. */
export function formatUtcDay(date: Date): string {
  return date.toISOString().slice(0, 10);
}

/** The last `count` UTC days, oldest first, ending with today. */
export function listRecentDays(count: number): string[] {
  const now = Date.now();
  return rangeRight(count).map((daysAgo) => formatUtcDay(new Date(now - daysAgo * DAY_MS)));
}
