import { mapValues } from 'es-toolkit';
import {
  collection,
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { z } from 'zod';
import { parseDocument } from '@domain/documents';
import type { Feed } from '@domain/feed';
import { UNREAD_COUNT_CAP } from '@domain/limits';
import { messageSchema } from '@domain/message';
import { joinIds, timestampSchema } from '@domain/primitives';
import { mergeCursors, readCursorsSchema, type ReadCursors } from '@domain/unread';
import { buildFeedQuery } from '@/shared/api/feedQuery';
import { fetchDocuments, subscribeToQuery, toFirestoreTimestamp } from '@/shared/api/firestore';
import { runWithDeadline } from '@/shared/api/requests';
import type { Observer } from '@/shared/services/observer';

const readStateSchema = readCursorsSchema.extend({
  groupId: z.string(),
  lastActiveAt: timestampSchema,
});
export type ReadState = z.infer<typeof readStateSchema>;

function fetchMessages(messagesQuery: Query) {
  return runWithDeadline(() => fetchDocuments(messagesQuery, messageSchema));
}

export type UnreadGateway = ReturnType<typeof createUnreadGateway>;

export function createUnreadGateway(firestore: Firestore, userId: string) {
  const readStates = collection(firestore, 'readStates');

  /** The server-side equivalent of `isUnread`, oldest first. */
  function buildUnreadQuery(feed: Feed, readAt: number, count: number) {
    return buildFeedQuery(
      firestore,
      feed,
      where('deletedAt', '==', null),
      where('createdAt', '>', toFirestoreTimestamp(readAt)),
      where('authorId', '!=', userId),
      orderBy('createdAt'),
      orderBy('authorId'),
      limit(count),
    );
  }

  return {
    async countUnread(feed: Feed, readAt: number): Promise<number> {
      const snapshot = await runWithDeadline(() =>
        getCountFromServer(buildUnreadQuery(feed, readAt, UNREAD_COUNT_CAP)),
      );
      return snapshot.data().count;
    },

    fetchUnread: (feed: Feed, readAt: number, count: number) =>
      fetchMessages(buildUnreadQuery(feed, readAt, count)),

    fetchRetagged(feed: Feed, after: number, count: number) {
      const isLater = where('retaggedAt', '>', toFirestoreTimestamp(after));
      return fetchMessages(
        buildFeedQuery(firestore, feed, isLater, orderBy('retaggedAt'), limit(count)),
      );
    },

    subscribeToReadStates: (observer: Observer<ReadState[]>) =>
      subscribeToQuery(query(readStates, where('userId', '==', userId)), readStateSchema, observer),

    /** Merges in a transaction, because another device may be ahead on some cursors. */
    saveCursors(groupId: string, cursors: ReadCursors): Promise<void> {
      const readStateRef = doc(readStates, joinIds(groupId, userId));
      return runWithDeadline(() =>
        runTransaction(firestore, async (transaction) => {
          const snapshot = await transaction.get(readStateRef);
          const storedCursors = snapshot.exists() ? parseDocument(readCursorsSchema, snapshot) : {};
          transaction.set(readStateRef, {
            ...mapValues(mergeCursors(cursors, storedCursors), toFirestoreTimestamp),
            groupId,
            userId,
            lastActiveAt: serverTimestamp(),
          });
        }),
      );
    },
  };
}
