import { FieldValue } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';
import { createRefusal } from '../shared/callable';
import { collections, hashText } from '../shared/database';

const WINDOW_MS = 3_600_000;
/** High enough for a lecture hall behind one router. */
const MAX_REQUESTS_PER_WINDOW = 1000;

/** Google's front end appends the peer's address. Earlier entries are client-controlled. */
function getClientAddress(request: Request): string {
  const forwardedFor = String(request.headers['x-forwarded-for'] ?? request.ip);
  return forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
}

/** Not transactional: a burst from one network would contend, and a small overshoot is harmless. */
export async function enforceIpRateLimit(request: Request): Promise<void> {
  const windowIndex = Math.floor(Date.now() / WINDOW_MS);
  const counterRef = collections.rateLimits.doc(
    hashText(`${getClientAddress(request)} ${windowIndex}`),
  );
  const counter = await counterRef.get();
  if (Number(counter.get('requestCount') ?? 0) >= MAX_REQUESTS_PER_WINDOW) {
    throw createRefusal('rate limited');
  }
  await counterRef.set(
    { requestCount: FieldValue.increment(1), purgeAt: new Date((windowIndex + 1) * WINDOW_MS) },
    { merge: true },
  );
}
