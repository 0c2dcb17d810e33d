import { getAuth } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import { defineCallable, definePublicCallable } from '../shared/callable';
import { DELETION_TIMEOUT_SECONDS, eraseAccount } from './accountDeletion';
import { consumeEmailCode, issueEmailCode } from './emailCodes';
import { enforceIpRateLimit } from './ipRateLimit';
import { sendCodeEmail, smtpUrl } from './mailer';
import { resolveProvenAccount } from './provenAccount';

export async function mailNewCode(email: string, request: Request): Promise<void> {
  await enforceIpRateLimit(request);
  await sendCodeEmail(email, await issueEmailCode(email));
}

export const requestEmailCode = definePublicCallable(
  'requestEmailCode',
  async ({ email }, { rawRequest }) => {
    await mailNewCode(email, rawRequest);
    return {};
  },
  { secrets: [smtpUrl] },
);

export const verifyEmailCode = definePublicCallable('verifyEmailCode', async ({ email, code }) => {
  await consumeEmailCode(email, code);
  const userId = await resolveProvenAccount(email);
  return { token: await getAuth().createCustomToken(userId) };
});

/** Requires a fresh code, because an ID token outlives its revocation by up to an hour. */
export const deleteAccount = defineCallable(
  'deleteAccount',
  async ({ code }, caller) => {
    await consumeEmailCode(caller.email, code);
    await eraseAccount(caller);
    return {};
  },
  { timeoutSeconds: DELETION_TIMEOUT_SECONDS },
);
