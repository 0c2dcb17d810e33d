import type { Device } from '@domain/alerts';
import { countBy, forEachAsync, retry } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import type { AlertContent } from './alertContent';
import { sendToApns } from './apns';
import { removeDevice } from './devices';
import { sendToFcm } from './fcm';
import { isTransientError, PushRejection } from './PushRejection';

const MAX_CONCURRENT_REQUESTS = 100;
const SENDERS = { ios: sendToApns, android: sendToFcm };
const RETRY_OPTIONS = {
  retries: 3,
  shouldRetry: isTransientError,
  delay: (attemptIndex: number) => 250 * 2 ** attemptIndex * (1 + Math.random()),
};

export interface Push {
  userId: string;
  device: Device;
  content: AlertContent;
}

/** One device's failure never stops the others. Failures are logged once, counted by cause. */
export async function deliverPushes(pushes: Push[]): Promise<void> {
  const errors: unknown[] = [];
  const deadPushes: Push[] = [];
  await forEachAsync(
    pushes,
    async (push) => {
      const { platform, token } = push.device;
      try {
        await retry(() => SENDERS[platform](token, push.content), RETRY_OPTIONS);
      } catch (error) {
        if (error instanceof PushRejection && error.isTokenDead) deadPushes.push(push);
        else errors.push(error);
      }
    },
    { concurrency: MAX_CONCURRENT_REQUESTS },
  );
  if (errors.length > 0) logger.error('Push delivery failed', countBy(errors, String));
  await forEachAsync(deadPushes, ({ userId, device }) => removeDevice(userId, device), {
    concurrency: MAX_CONCURRENT_REQUESTS,
  });
}
