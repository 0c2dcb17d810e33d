import { extractInviteCode, getInviteStatus } from '@domain/invites';

test.each([
  'aB3dE5gH7j',
  '  aB3dE5gH7j.\n',
  'tagora://join/aB3dE5gH7j',
  'https://example.com/join/aB3dE5gH7j?utm_source=mail',
  'Invitation for Design2027! Join here: <https://example.com/join/aB3dE5gH7j>, see you',
  'Invitation code: “aB3dE5gH7j”, or call 9876543210',
  '\u200eaB3dE5gH7j\u200b',
])('extractInviteCode finds the code in %j', (text) => {
  expect(extractInviteCode(text)).toBe('aB3dE5gH7j');
});

test.each(['', 'see you at the conference', 'https://example.com/join/aB3dE5gH7', 'aB3dE5gH7jK'])(
  'extractInviteCode finds nothing in %j',
  (text) => {
    expect(extractInviteCode(text)).toBeNull();
  },
);

test.each([
  [{}, 'active'],
  [{ expiresAt: 101, maxUses: 4 }, 'active'],
  [{ revoked: true }, 'revoked'],
  [{ expiresAt: 100 }, 'expired'],
  [{ maxUses: 3 }, 'exhausted'],
])('getInviteStatus of %j is %s', (fields, expectedStatus) => {
  expect(
    getInviteStatus({ revoked: false, expiresAt: null, maxUses: null, uses: 3, ...fields }, 100),
  ).toBe(expectedStatus);
});
