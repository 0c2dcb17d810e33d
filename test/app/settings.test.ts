import { parseSettings } from '@/shared/services/settings';

test('names each missing or invalid setting', () => {
  expect(() =>
    parseSettings({ FIREBASE_API_KEY: 'key', FIREBASE_APP_ID: 'app', SITE_URL: 'example.com' }),
  ).toThrow(
    'Missing or invalid settings: FIREBASE_PROJECT_ID, SITE_URL, TERMS_URL, PRIVACY_URL, CONTACT_URL.',
  );
});
