import { z } from 'zod';

/** Matches generated ids and excludes every value that could alter a document path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'Invalid id');

/** Microseconds since the epoch: Firestore's full precision, and a safe integer. */
export const timestampSchema = z.int().nonnegative();

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long')
  .regex(z.regexes.html5Email, { error: 'Enter an address like name@example.com', abort: true })
  .regex(/@.+\.[a-z][a-z0-9-]+$/, 'Enter an address like name@example.com');

export function convertToDate(timestamp: number): Date {
  return new Date(timestamp / 1000);
}

export function convertToTimestamp(date: Date): number {
  return date.getTime() * 1000;
}

/** The id of a document that is keyed by a pair, such as `memberships/{groupId}_{userId}`. */
export function joinIds(firstId: string, secondId: string): string {
  return `${firstId}_${secondId}`;
}
