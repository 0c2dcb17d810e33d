import { retry } from 'es-toolkit';

/** Repeats `assertion` until it stops throwing, for about 30 seconds at most. */
export function waitUntil(assertion) {
  return retry(async () => assertion(), { retries: 1200, delay: 25 });
}
