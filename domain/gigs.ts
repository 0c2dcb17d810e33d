import { z } from 'zod';
import { LIMITS } from './limits';
import { timestampSchema } from './primitives';
import { citySchema } from './profile';
import { createLineSchema, createOptionalLineSchema, createParagraphSchema } from './text';

export const gigSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  posterId: z.string(),
  posterName: z.string(),
  title: z.string(),
  description: z.string(),
  kind: z.enum(['gig', 'job']),
  city: z.string().nullable(),
  budgetText: z.string().nullable(),
  status: z.enum(['open', 'closed']),
  createdAt: timestampSchema,
});
export type Gig = z.infer<typeof gigSchema>;

export const newGigSchema = z.object({
  title: createLineSchema(LIMITS.gigTitle),
  description: createParagraphSchema(LIMITS.gigDescription),
  kind: gigSchema.shape.kind,
  city: citySchema,
  budgetText: createOptionalLineSchema(LIMITS.gigBudget),
});
export type NewGig = z.infer<typeof newGigSchema>;

export const gigInterestSchema = z.object({
  id: z.string(),
  userName: z.string(),
  note: z.string(),
  createdAt: timestampSchema,
});

export const gigNoteSchema = createParagraphSchema(LIMITS.gigNote);
