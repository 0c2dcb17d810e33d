import { throttle } from 'es-toolkit';

export interface Observer<Value> {
  next: (value: Value) => void;
  error: (error: unknown) => void;
}

export type Unsubscribe = () => void;

export const SNAPSHOT_INTERVAL_MS = 250;

/**
 * For subscriptions whose every value replaces the previous one. A value after a pause passes at
 * once. In a burst only the latest of each interval does, which bounds the cost of a busy group.
 */
export function subscribeThrottled<Value>(
  subscribe: (observer: Observer<Value>) => Unsubscribe,
  { next, error }: Observer<Value>,
): Unsubscribe {
  const throttledNext = throttle(next, SNAPSHOT_INTERVAL_MS);
  const unsubscribe = subscribe({ next: throttledNext, error });
  return () => {
    unsubscribe();
    throttledNext.cancel();
  };
}
