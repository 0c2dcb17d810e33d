import { range } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { seedAccount } from '../../dev/fixtures/accounts';
import { generateId } from '../../dev/fixtures/writes';
import { requestEmailCode } from '../../functions/src';
import { collections, hashText } from '../../functions/src/shared/database';
import { readLatestCode } from '../support/inbox';
import { callAs, getOutcome, readDocument } from '../support/server';

let email, clientAddress;

function sendCodeRequest(forwardedFor = clientAddress) {
  return requestEmailCode.run({
    data: { email },
    rawRequest: { headers: { 'x-forwarded-for': forwardedFor } },
  });
}

async function requestCode() {
  await sendCodeRequest();
  return readLatestCode(email);
}

const verifyCode = (code) => getOutcome(callAs(null, 'verifyEmailCode', { email, code }));
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
/** Ages the stored record, because mocking the clock would break gRPC's deadlines. */
function advanceMinutes(minutes) {
  const shift = FieldValue.increment(-minutes * 60_000);
  return collections.emailCodes
    .doc(hashText(email))
    .update({ expiresAtMs: shift, lockedUntilMs: shift });
}

async function failAttempts(count, code) {
  for (let attempt = 0; attempt < count; attempt++) await verifyCode(getWrongCode(code));
}

beforeEach(() => {
  email = `${generateId().toLowerCase()}@example.com`;
  clientAddress = generateId();
});

test('the mailed code creates a proven account, however the address and code are typed', async () => {
  const code = await requestCode();
  await callAs(null, 'verifyEmailCode', {
    email: ` ${email.toUpperCase()} `,
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });
  expect((await getAuth().getUserByEmail(email)).customClaims).toEqual({ provenEmail: email });
});

test('the code is stored only as a hash', async () => {
  const code = await requestCode();
  expect(Object.values(await readDocument(`emailCodes/${hashText(email)}`))).not.toContain(code);
});

test('a code works once', async () => {
  const code = await requestCode();
  expect([await verifyCode(code), await verifyCode(code)]).toEqual(['accepted', 'wrong code']);
});

test.each([
  [9, 'accepted'],
  [10, 'wrong code'],
])('after %i minutes the outcome is %s', async (minutes, expectedOutcome) => {
  const code = await requestCode();
  await advanceMinutes(minutes);
  expect(await verifyCode(code)).toBe(expectedOutcome);
});

test('five wrong tries lock the address, even across a new code', async () => {
  await failAttempts(3, await requestCode());
  const code = await requestCode();
  await failAttempts(2, code);
  expect(await verifyCode(code)).toBe('locked');
});

test.each([
  [14, 'locked'],
  [15, 'accepted'],
])('%i minutes after a lockout a request is %s', async (minutes, expectedOutcome) => {
  await failAttempts(5, await requestCode());
  await advanceMinutes(minutes);
  expect(await getOutcome(sendCodeRequest())).toBe(expectedOutcome);
});

test('parallel wrong tries get no more verdicts than sequential ones', async () => {
  const code = await requestCode();
  const outcomes = await Promise.all(range(7).map(() => verifyCode(getWrongCode(code))));
  expect(outcomes.sort()).toEqual([...Array(3).fill('locked'), ...Array(4).fill('wrong code')]);
});

test('the sixth request for one address is refused', async () => {
  for (let request = 0; request < 5; request++) await sendCodeRequest();
  expect(await getOutcome(sendCodeRequest())).toBe('rate limited');
});

test('a forged forwarding header does not evade the limit per IP address', async () => {
  const hour = Math.floor(Date.now() / 3_600_000);
  for (const windowIndex of [hour, hour + 1]) {
    await collections.rateLimits
      .doc(hashText(`${clientAddress} ${windowIndex}`))
      .set({ requestCount: 1000 });
  }
  expect(await getOutcome(sendCodeRequest(`forged, ${clientAddress}`))).toBe('rate limited');
});

test('a returning user keeps their account', async () => {
  const user = await seedAccount({ displayName: 'Asha', email });
  await verifyCode(await requestCode());
  expect((await getAuth().getUserByEmail(email)).uid).toBe(user.id);
});

test('an account that a stranger registered for the address is deleted', async () => {
  const { uid } = await getAuth().createUser({ email, password: 'stranger-password' });
  await verifyCode(await requestCode());
  await expect(getAuth().getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('an account proven for another address is set back to it', async () => {
  const stranger = await seedAccount({ displayName: 'Stranger' });
  await getAuth().updateUser(stranger.id, { email });
  await verifyCode(await requestCode());
  expect((await getAuth().getUser(stranger.id)).email).toBe(stranger.email);
});
