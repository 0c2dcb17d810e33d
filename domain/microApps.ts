import { z } from 'zod';

// Excludes credentials and non-ASCII hosts, either of which could make the disclosure misleading.
const HTTPS_URL = /^https:\/\/([a-z0-9.-]+)(?::\d+)?(?:[/?#]\S*)?$/i;

const microAppSchema = z.object({
  name: z.string().trim().min(1),
  description: z.string().catch(''),
  url: z.string().trim().regex(HTTPS_URL),
});
export type MicroApp = z.infer<typeof microAppSchema>;

/** `config/microApps`. An invalid entry is skipped. */
export const microAppsSchema = z.object({
  apps: z
    .array(z.unknown())
    .catch([])
    .transform((entries) => entries.flatMap((entry) => microAppSchema.safeParse(entry).data ?? [])),
});

export function getMicroAppHost({ url }: MicroApp): string {
  return url.replace(HTTPS_URL, '$1').toLowerCase();
}
