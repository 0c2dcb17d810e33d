import { z } from 'zod';

const requiredText = z.string().trim().min(1);
const webUrl = z.url({ protocol: /^https?$/ });

/** The keys are the names of the environment variables that app.config.ts passes through. */
const settingsSchema = z.object({
  FIREBASE_API_KEY: requiredText,
  FIREBASE_PROJECT_ID: requiredText,
  FIREBASE_APP_ID: requiredText,
  FUNCTIONS_REGION: requiredText.default('us-central1'),
  SITE_URL: webUrl.transform((url) => url.replace(/\/+$/, '')),
  TERMS_URL: webUrl,
  PRIVACY_URL: webUrl,
  CONTACT_URL: z.url({ protocol: /^(?:https|mailto)$/ }),
  SENTRY_DSN: webUrl.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(values: unknown): Settings {
  const result = settingsSchema.safeParse(values ?? {});
  if (result.success) return result.data;
  const names = result.error.issues.map(({ path }) => path.join('.')).join(', ');
  throw new Error(`Missing or invalid settings: ${names}. Set them in .env and rebuild the app.`);
}
