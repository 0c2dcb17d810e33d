import { debounce } from 'es-toolkit';
import { MAX_COMMIT_LAG_MS } from '@domain/limits';
import type { Message } from '@domain/message';
import { convertToDate } from '@domain/primitives';
import type { MessageGateway } from '@/shared/services/MessageGateway';
import { subscribeThrottled, type Observer, type Unsubscribe } from '@/shared/services/observer';

/** Far longer than the commit lag, because it is measured with the device's clock. */
const RECENT_ACTIVITY_MS = 5 * 60_000;

interface GroupActivity {
  lastMessage: Message | null;
  lastChangeAt: number;
  /** Incremented when a write may have committed that neither listener reports. */
  revision: number;
}

/**
 * Emits the group's newest message and newest change. A write that commits after a later-dated one
 * is never the newest, so a new revision follows when recent activity has paused.
 */
export function subscribeToGroupActivity(
  gateway: MessageGateway,
  groupId: string,
  { next, error }: Observer<Partial<GroupActivity>>,
): Unsubscribe {
  let revision = 0;
  const scheduleRevision = debounce(() => next({ revision: ++revision }), MAX_COMMIT_LAG_MS);

  function emitActivity(activity: Partial<GroupActivity>, timestamp: number) {
    if (Date.now() - convertToDate(timestamp).getTime() < RECENT_ACTIVITY_MS) scheduleRevision();
    next(activity);
  }

  const cleanups = [
    subscribeThrottled<Message[]>(
      (observer) => gateway.subscribeToHead({ groupId, kind: 'all' }, 1, observer),
      {
        next: ([message]) =>
          emitActivity({ lastMessage: message ?? null }, message?.createdAt ?? 0),
        error,
      },
    ),
    gateway.subscribeToChanges(groupId, 0, 1, {
      next([change]) {
        const lastChangeAt = change?.changedAt ?? 0;
        emitActivity({ lastChangeAt }, lastChangeAt);
      },
      error,
    }),
    scheduleRevision.cancel,
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
