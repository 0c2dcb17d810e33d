import { z } from 'zod';

/** `config/flags`. Each missing or damaged value falls back on its own. */
export const flagsSchema = z.object({
  threadFollow: z.boolean().catch(false),
  paidGroups: z.boolean().catch(false),
  pollsTile: z.boolean().catch(true),
  boardsTile: z.boolean().catch(true),
  docsTile: z.boolean().catch(true),
  wikisTile: z.boolean().catch(true),
  paidGroupTile: z.boolean().catch(true),
});
