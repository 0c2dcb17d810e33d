import { execFileSync } from 'node:child_process';

let androidManifest, ios;

beforeAll(() => {
  const output = execFileSync('expo', ['config', '--type', 'introspect', '--json'], {
    env: { ...process.env, SITE_URL: 'https://links.example.com' },
  });
  const { modResults } = JSON.parse(output)._internal;
  androidManifest = modResults.android.manifest.manifest;
  ios = modResults.ios;
});

test('the Android manifest asks only for the network and vibration', () => {
  const permissions = androidManifest['uses-permission']
    .map(({ $: attributes }) => attributes)
    .filter((attributes) => attributes['tools:node'] !== 'remove');
  expect(permissions.map((attributes) => attributes['android:name']).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('iOS declares no protected resource, such as contacts or location', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test("both platforms claim the site's links", () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:links.example.com',
  ]);
  expect(JSON.stringify(androidManifest.application)).toContain(
    '"android:host":"links.example.com","android:pathPrefix":"/join/"',
  );
});
