import { z } from 'zod';
import { LIMITS } from './limits';

export const EMAIL_CODE_POLICY = {
  digitCount: 6,
  expiryMinutes: 10,
  maxFailedAttempts: 5,
  lockoutMinutes: 15,
} as const;

/** Accepts a code pasted with spaces or hyphens, or typed in full-width digits. */
export const emailCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the email');

export const passwordSchema = z
  .string()
  .min(LIMITS.password.min, `Use at least ${LIMITS.password.min} characters`)
  .max(LIMITS.password.max, `Use at most ${LIMITS.password.max} characters`);

/** The token's address, if its owner proved it with an e-mailed code. */
export function getProvenEmail(claims: Record<string, unknown>): string | null {
  const email = typeof claims.email === 'string' ? claims.email.toLowerCase() : null;
  return email === claims.provenEmail ? email : null;
}
