import { z } from 'zod';
import { idSchema } from '../primitives';

export const emptyResponse = z.object({});
export const groupRequest = z.object({ groupId: idSchema });

/** `cursor` is the previous page's `nextCursor`: the sort value and id of its last document. */
const pageCursorSchema = z.object({
  sortValue: z.union([z.string().max(1000), z.int().nonnegative()]),
  documentId: z.string().regex(/^[A-Za-z0-9][^/]{0,999}$/, 'Invalid cursor'),
});
export type PageCursor = z.infer<typeof pageCursorSchema>;

export const pageRequest = groupRequest.extend({
  cursor: pageCursorSchema.nullable().default(null),
});

export const searchRequest = pageRequest.extend({
  search: z.string().max(254, 'That search is too long').default(''),
});

export function createPageResponse<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: pageCursorSchema.nullable() });
}
