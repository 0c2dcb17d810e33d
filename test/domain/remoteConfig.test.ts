import { formatPrice } from '@domain/billing';
import { flagsSchema } from '@domain/flags';
import { getMicroAppHost, microAppsSchema } from '@domain/microApps';

test('a damaged or missing flag takes its default and leaves the others alone', () => {
  expect(flagsSchema.parse({ threadFollow: 'yes', pollsTile: 0, docsTile: false })).toMatchObject({
    threadFollow: false,
    paidGroups: false,
    pollsTile: true,
    boardsTile: true,
    docsTile: false,
  });
});

test.each([
  'http://example.com',
  'javascript:alert(1)',
  'https://trusted.example@other.example',
  'https://other.example\\@trusted.example',
])('a micro app at %s is skipped', (url) => {
  const { apps } = microAppsSchema.parse({
    apps: [
      { name: 'Bad', url },
      { name: 'Good', url: 'https://Example.com:8443/app' },
    ],
  });
  expect(apps.map(getMicroAppHost)).toEqual(['example.com']);
});

test('a missing micro app list is empty', () => {
  expect(microAppsSchema.parse({})).toEqual({ apps: [] });
});

test.each([
  [{ amountMinor: 49900, currency: 'INR', interval: 'month' }, '₹499.00 a month'],
  [{ amountMinor: 500, currency: 'JPY', interval: null }, '¥500'],
])('formatPrice of %j', (plan, expectedText) => {
  expect(formatPrice(plan)).toBe(expectedText);
});
