import { onlineManager } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit';
import { OfflineError } from './errors';

export const REQUEST_TIMEOUT_MS = 20_000;

export function requireConnection(): void {
  if (!onlineManager.isOnline()) throw new OfflineError();
}

export function runWithDeadline<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  return withTimeout(sendRequest, REQUEST_TIMEOUT_MS);
}

/** Firestore holds a write indefinitely while it is unreachable. This makes it reject instead. */
export async function runWrite(sendWrite: () => Promise<unknown>): Promise<void> {
  requireConnection();
  await runWithDeadline(sendWrite);
}
