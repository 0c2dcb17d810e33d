import { z } from 'zod';

/** Smaller counts could identify a member, so they never leave the server. */
export const MIN_DISCLOSED_COUNT = 5;

export const maskedCountSchema = z.union([z.int().min(MIN_DISCLOSED_COUNT), z.literal('<5')]);
export type MaskedCount = z.infer<typeof maskedCountSchema>;

export function maskCount(count: number): MaskedCount {
  return count < MIN_DISCLOSED_COUNT ? '<5' : count;
}
