import { omit } from 'es-toolkit';
import type { Membership } from '@domain/group';
import type { Message } from '@domain/message';
import { createCursors, type UnreadScope } from '@domain/unread';
import { observeGroups, subscribeToGroupRemoval } from '@/features/groups';
import { observeInterests } from '@/features/profile';
import { getFirebase } from '@/shared/firebase/firebaseClients';
import type { MessageGateway } from '@/shared/services/MessageGateway';
import type { UserSession } from '@/shared/session/UserSession';
import { persistStore } from '@/shared/storage/persistStore';
import { reportError } from '@/shared/utils/reportError';
import { createUnreadGateway, type ReadState, type UnreadGateway } from '../api/unreadGateway';
import { createGroupUnread } from './groupUnread';
import { ReadStateUploader } from './ReadStateUploader';
import { unreadStateSchema, useUnreadStore } from './unreadStore';
import { UnreadTracker } from './UnreadTracker';

const trackedGroups = new Map<string, ReturnType<typeof trackGroup>>();

function trackGroup(
  membership: Membership,
  messageGateway: MessageGateway,
  unreadGateway: UnreadGateway,
) {
  const { groupId, userId, joinedAt } = membership;
  const initialState = useUnreadStore.getState().byGroupId[groupId] ?? createGroupUnread(joinedAt);
  const tracker = new UnreadTracker({
    groupId,
    userId,
    initialState,
    messageGateway,
    unreadGateway,
    onError: reportError,
  });
  const uploader = new ReadStateUploader({
    initialCursors: createCursors(joinedAt),
    getCursors: () => tracker.store.getState().cursors,
    saveCursors: (cursors) => unreadGateway.saveCursors(groupId, cursors),
    onError: reportError,
  });

  function publishState() {
    useUnreadStore.setState(({ byGroupId }) => ({
      byGroupId: { ...byGroupId, [groupId]: tracker.store.getState() },
    }));
    uploader.task.requestRun();
  }
  publishState();
  const cleanups = [
    tracker.store.subscribe(publishState),
    tracker.startListening(),
    () => uploader.task.cancelRuns(),
  ];
  return { tracker, uploader, stopTracking: () => cleanups.forEach((cleanup) => cleanup()) };
}

function untrackGroup(groupId: string): void {
  trackedGroups.get(groupId)?.stopTracking();
  trackedGroups.delete(groupId);
}

/** Keeps one tracker per joined group for as long as the session lasts. */
export async function startUnreadSync(
  session: UserSession,
  messageGateway: MessageGateway,
): Promise<void> {
  await persistStore(session, 'unread', useUnreadStore, unreadStateSchema);
  const unreadGateway = createUnreadGateway(getFirebase().firestore, session.userId);
  let memberships: Membership[] = [];
  let interests: string[] = [];
  let readStates: ReadState[] | undefined;

  function updateTrackers() {
    for (const membership of memberships) {
      const { groupId, joinedAt } = membership;
      const trackedGroup =
        trackedGroups.get(groupId) ?? trackGroup(membership, messageGateway, unreadGateway);
      const readState = readStates?.find((state) => state.groupId === groupId);
      trackedGroups.set(groupId, trackedGroup);
      trackedGroup.tracker.setInterests(interests);
      trackedGroup.tracker.advanceCursors(createCursors(joinedAt));
      if (readState) trackedGroup.tracker.advanceCursors(readState);
      if (readStates) trackedGroup.uploader.setServerState(readState ?? null);
    }
  }

  session.addCleanup(() => [...trackedGroups.keys()].forEach(untrackGroup));
  observeInterests(session, (currentInterests) => {
    interests = currentInterests;
    updateTrackers();
  });
  observeGroups(session, (groups) => {
    memberships = groups.map(({ membership }) => membership);
    updateTrackers();
  });
  session.addCleanup(
    unreadGateway.subscribeToReadStates({
      next(currentStates) {
        readStates = currentStates;
        updateTrackers();
      },
      error: reportError,
    }),
  );
  session.addCleanup(
    subscribeToGroupRemoval((groupId) => {
      untrackGroup(groupId);
      useUnreadStore.setState(({ byGroupId }) => ({ byGroupId: omit(byGroupId, [groupId]) }));
    }),
  );
}

export function markSeen(groupId: string, messages: Message[], scope: UnreadScope | null): void {
  trackedGroups.get(groupId)?.tracker.markSeen(messages, scope);
  trackedGroups.get(groupId)?.uploader.recordActivity();
}

export function markGroupRead(groupId: string): void {
  trackedGroups.get(groupId)?.tracker.markAllRead();
}

/** Dismisses `message` and every message of its group that was retagged before it. */
export function dismissRetag({ groupId, retaggedAt }: Message): void {
  trackedGroups.get(groupId)?.tracker.advanceCursors({ retagReadAt: retaggedAt ?? undefined });
}
