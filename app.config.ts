import type { ExpoConfig } from 'expo/config';

const SETTING_NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'FUNCTIONS_REGION',
  'SITE_URL',
];

const appId = process.env.APP_ID || 'app.tagora';
const siteHosts = process.env.SITE_URL ? [new URL(process.env.SITE_URL).host] : [];

const config: ExpoConfig = {
  name: 'Tagora',
  slug: 'tagora',
  scheme: 'tagora',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: siteHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    intentFilters: siteHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/join/' }],
    })),
  },
  extra: Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name] || undefined])),
};

export default config;
