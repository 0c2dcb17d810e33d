import { z } from 'zod';

/** `config/flags`. Each missing or damaged value falls back on its own. */
export const flagsSchema = z.object({
  threadFollow: z.boolean().catch(false),
});
