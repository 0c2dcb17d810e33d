import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type UserCredential,
} from 'firebase/auth';
import { z } from 'zod';
import { getProvenEmail } from '@domain/auth';
import { callFunction } from '@/shared/api/callables';
import { getErrorCode, RefusalError } from '@/shared/api/errors';
import { requireConnection } from '@/shared/api/requests';
import { getFirebase } from '@/shared/firebase/firebaseClients';

export const accountSchema = z.object({ userId: z.string(), email: z.string() });
export type Account = z.infer<typeof accountSchema>;

export const REQUIRES_RECENT_SIGN_IN = 'auth/requires-recent-login';

// One text for all three codes, so that the reply does not reveal whether the account exists.
const WRONG_CREDENTIALS =
  "That email and password don't match. You can sign in with a code instead.";
const REFUSAL_TEXTS = new Map([
  ['auth/invalid-credential', WRONG_CREDENTIALS],
  ['auth/wrong-password', WRONG_CREDENTIALS],
  ['auth/user-not-found', WRONG_CREDENTIALS],
  ['auth/user-disabled', 'This account has been disabled.'],
  ['auth/too-many-requests', 'Too many tries. Wait a few minutes, or sign in with a code.'],
  ['auth/password-does-not-meet-requirements', 'Choose a stronger password.'],
  [REQUIRES_RECENT_SIGN_IN, "Confirm that it's you with an emailed code."],
]);

async function runAuthRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  requireConnection();
  try {
    return await request();
  } catch (error) {
    const code = getErrorCode(error) ?? '';
    const text = REFUSAL_TEXTS.get(code);
    throw text === undefined ? error : new RefusalError(code, text);
  }
}

async function requireProvenAccount({ user }: UserCredential): Promise<Account> {
  const email = getProvenEmail((await user.getIdTokenResult()).claims);
  if (email !== null) return { userId: user.uid, email };
  await endAuthSession();
  throw new RefusalError('unproven', WRONG_CREDENTIALS);
}

export async function requestEmailCode(email: string): Promise<void> {
  await callFunction('requestEmailCode', { email });
}

export async function authenticateWithCode(email: string, code: string): Promise<Account> {
  const { token } = await callFunction('verifyEmailCode', { email, code });
  return requireProvenAccount(
    await runAuthRequest(() => signInWithCustomToken(getFirebase().auth, token)),
  );
}

export async function authenticateWithPassword(email: string, password: string): Promise<Account> {
  const { auth } = getFirebase();
  return requireProvenAccount(
    await runAuthRequest(() => signInWithEmailAndPassword(auth, email, password)),
  );
}

export async function savePassword(password: string): Promise<void> {
  const { currentUser } = getFirebase().auth;
  if (!currentUser) throw new Error('savePassword requires a signed-in user');
  await runAuthRequest(() => updatePassword(currentUser, password));
}

export function endAuthSession(): Promise<void> {
  return signOut(getFirebase().auth);
}

export function subscribeToAuthUser(listener: (userId: string | null) => void) {
  return onAuthStateChanged(getFirebase().auth, (user) => listener(user?.uid ?? null));
}
