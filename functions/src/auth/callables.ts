import { getAuth } from 'firebase-admin/auth';
import { definePublicCallable } from '../shared/callable';
import { consumeEmailCode, issueEmailCode } from './emailCodes';
import { enforceIpRateLimit } from './ipRateLimit';
import { sendCodeEmail, smtpUrl } from './mailer';
import { resolveProvenAccount } from './provenAccount';

export const requestEmailCode = definePublicCallable(
  'requestEmailCode',
  async ({ email }, { rawRequest }) => {
    await enforceIpRateLimit(rawRequest);
    await sendCodeEmail(email, await issueEmailCode(email));
    return {};
  },
  { secrets: [smtpUrl] },
);

export const verifyEmailCode = definePublicCallable('verifyEmailCode', async ({ email, code }) => {
  await consumeEmailCode(email, code);
  const userId = await resolveProvenAccount(email);
  return { token: await getAuth().createCustomToken(userId) };
});
