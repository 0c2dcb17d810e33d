import { z } from 'zod';
import { LIMITS } from './limits';
import type { MessageAuthor } from './message';
import { createLineSchema, createOptionalLineSchema } from './text';

export const profileSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  city: z.string().nullable(),
  cityKey: z.string().nullable(),
  interests: z.array(z.string()),
});
export type Profile = z.infer<typeof profileSchema>;
export type ProfileInput = Pick<Profile, 'displayName' | 'city' | 'interests'>;

export const displayNameSchema = createLineSchema(LIMITS.displayName);
export const citySchema = createOptionalLineSchema(LIMITS.city);

export function getMessageAuthor({ id, displayName, city, cityKey }: Profile): MessageAuthor {
  return { authorId: id, authorName: displayName, city, cityKey };
}
