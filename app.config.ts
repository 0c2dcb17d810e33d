import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#FF5722';

// Validated at launch by src/shared/services/settings.ts.
const SETTING_NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'FUNCTIONS_REGION',
  'SITE_URL',
  'TERMS_URL',
  'PRIVACY_URL',
  'CONTACT_URL',
  'SENTRY_DSN',
];

/** A variable that is left blank in .env counts as unset. */
function readVariable(name: string): string | undefined {
  return process.env[name] || undefined;
}

const appId = readVariable('APP_ID') ?? 'app.tagora';
const siteUrl = readVariable('SITE_URL');
const siteHosts = siteUrl ? [new URL(siteUrl).host] : [];

const config: ExpoConfig = {
  name: 'Tagora',
  slug: 'tagora',
  scheme: 'tagora',
  version: '1.0.0',
  icon: './assets/icon.png',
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
    googleServicesFile: readVariable('GOOGLE_SERVICES_FILE'),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // A backup would copy the sign-in and the cached messages off the device.
    allowBackup: false,
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    intentFilters: siteHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/join/' }],
    })),
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#121212' },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      '@sentry/react-native/expo',
      { organization: readVariable('SENTRY_ORG'), project: readVariable('SENTRY_PROJECT') },
    ],
  ],
  extra: Object.fromEntries(SETTING_NAMES.map((name) => [name, readVariable(name)])),
};

export default config;
