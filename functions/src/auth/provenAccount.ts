import { getAuth } from 'firebase-admin/auth';

/**
 * Returns the id of the account that belongs to the owner of `email`, creating it if necessary.
 * Anyone can register any address directly with Firebase Authentication, so an existing account is
 * reused only if its `provenEmail` claim equals `email`.
 */
export async function resolveProvenAccount(email: string): Promise<string> {
  const auth = getAuth();
  const { users } = await auth.getUsers([{ email }]);
  const [existingUser] = users;
  if (existingUser) {
    const provenEmail: unknown = existingUser.customClaims?.provenEmail;
    if (provenEmail === email) return existingUser.uid;
    if (typeof provenEmail === 'string') await restoreProvenEmail(existingUser.uid, provenEmail);
    else await auth.deleteUser(existingUser.uid);
  }
  const { uid } = await auth.createUser({ email, emailVerified: true });
  await auth.setCustomUserClaims(uid, { provenEmail: email });
  return uid;
}

async function restoreProvenEmail(userId: string, provenEmail: string): Promise<void> {
  const auth = getAuth();
  const { users: holders } = await auth.getUsers([{ email: provenEmail }]);
  // If another account has taken `provenEmail`, this one must still release its current address.
  const email = holders.length === 0 ? provenEmail : `${userId}@released.invalid`;
  await auth.updateUser(userId, { email });
}
