import { randomInt, randomUUID } from 'node:crypto';
import { EMAIL_CODE_POLICY } from '@domain/auth';
import type { RefusalReason } from '@domain/refusals';
import { z } from 'zod';
import { createRefusal } from '../shared/callable';
import { collections, database, hashText } from '../shared/database';

const MINUTE_MS = 60_000;
const REQUEST_WINDOW_MS = 15 * MINUTE_MS;
const MAX_REQUESTS_PER_WINDOW = 5;
const RETENTION_MS = 24 * 60 * MINUTE_MS;

const codeRecordSchema = z.object({
  codeHash: z.string().nullable().default(null),
  salt: z.string().default(''),
  expiresAtMs: z.number().default(0),
  failedAttempts: z.number().default(0),
  lockedUntilMs: z.number().default(0),
  requestTimesMs: z.array(z.number()).default([]),
});

export function getEmailCodeRef(email: string) {
  return collections.emailCodes.doc(hashText(email));
}

/** Replaces the address's code and returns the new one. Failed attempts carry over. */
export async function issueEmailCode(email: string): Promise<string> {
  const { digitCount, expiryMinutes } = EMAIL_CODE_POLICY;
  const code = String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
  const salt = randomUUID();
  const recordRef = getEmailCodeRef(email);
  await database.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(recordRef);
    const record = codeRecordSchema.parse(snapshot.data() ?? {});
    const now = Date.now();
    const recentRequests = record.requestTimesMs.filter((time) => time > now - REQUEST_WINDOW_MS);
    if (record.lockedUntilMs > now) throw createRefusal('locked');
    if (recentRequests.length >= MAX_REQUESTS_PER_WINDOW) throw createRefusal('rate limited');
    transaction.set(recordRef, {
      ...record,
      salt,
      codeHash: hashText(salt + code),
      expiresAtMs: now + expiryMinutes * MINUTE_MS,
      requestTimesMs: [...recentRequests, now],
      purgeAt: new Date(now + RETENTION_MS),
    });
  });
  return code;
}

/** Invalidates the code if it is correct, and refuses otherwise. */
export async function consumeEmailCode(email: string, code: string): Promise<void> {
  const { maxFailedAttempts, lockoutMinutes } = EMAIL_CODE_POLICY;
  const recordRef = getEmailCodeRef(email);
  // The reason is returned, not thrown, because throwing would roll back the attempt counter.
  const refusalReason = await database.runTransaction<RefusalReason | null>(async (transaction) => {
    const snapshot = await transaction.get(recordRef);
    const record = codeRecordSchema.parse(snapshot.data() ?? {});
    const now = Date.now();
    if (record.lockedUntilMs > now) return 'locked';
    if (record.codeHash === null || record.expiresAtMs <= now) return 'wrong code';
    if (record.codeHash === hashText(record.salt + code)) {
      transaction.update(recordRef, { codeHash: null, failedAttempts: 0 });
      return null;
    }
    const failedAttempts = record.failedAttempts + 1;
    if (failedAttempts < maxFailedAttempts) {
      transaction.update(recordRef, { failedAttempts });
      return 'wrong code';
    }
    const lockedUntilMs = now + lockoutMinutes * MINUTE_MS;
    transaction.update(recordRef, { codeHash: null, failedAttempts: 0, lockedUntilMs });
    return 'locked';
  });
  if (refusalReason !== null) throw createRefusal(refusalReason);
}
