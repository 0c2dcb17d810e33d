import { getMessageAuthor } from '@domain/profile';
import { createFirestoreMessageGateway } from '@/features/messages/api/firestoreMessageGateway';
import { hasOlderMessages } from '@/features/messages/model/messageRange';
import { MessagingClient } from '@/features/messages/model/MessagingClient';
import { createUnreadGateway } from '@/features/unread/api/unreadGateway';
import { createGroupUnread } from '@/features/unread/model/groupUnread';
import { UnreadTracker } from '@/features/unread/model/UnreadTracker';
import { ScopedStorage } from '@/shared/storage/ScopedStorage';

export function createMessagingClient({ firestore, user, store, tuning }) {
  const dependencies = {
    gateway: createFirestoreMessageGateway(firestore),
    storage: new ScopedStorage(store, `user:${user.id}`),
    getAuthor: () => getMessageAuthor(user),
    isOnline: () => true,
    onError: () => {},
  };
  return new MessagingClient(dependencies, tuning);
}

export function createUnreadTracker({
  firestore,
  user,
  groupId,
  initialState = createGroupUnread(0),
}) {
  const tracker = new UnreadTracker({
    groupId,
    initialState,
    userId: user.id,
    messageGateway: createFirestoreMessageGateway(firestore),
    unreadGateway: createUnreadGateway(firestore, user.id),
    onError: () => {},
  });
  tracker.setInterests(user.interests);
  return tracker;
}

/** Loads one more page in each direction. Returns the messages once the whole feed is loaded. */
export async function extendTimeline(timeline) {
  await Promise.all([timeline.loadPage('older'), timeline.loadPage('newer')]);
  const { range, hasNewer, isSynced } = timeline.store.getState();
  return isSynced && !hasNewer && !hasOlderMessages(range) ? range.messages : null;
}
