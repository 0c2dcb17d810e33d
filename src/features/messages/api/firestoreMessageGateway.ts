import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  serverTimestamp,
  startAfter,
  startAt,
  where,
  type Firestore,
} from 'firebase/firestore';
import { buildMessageFields, messageSchema, type Position } from '@domain/message';
import { buildFeedQuery } from '@/shared/api/feedQuery';
import {
  createIfMissing,
  fetchDocuments,
  subscribeToDocument,
  subscribeToQuery,
  toFirestoreTimestamp,
} from '@/shared/api/firestore';
import type { MessageGateway, PageDirection } from '@/shared/services/MessageGateway';

function buildOrder(direction: PageDirection) {
  const order = direction === 'older' ? 'desc' : 'asc';
  return [orderBy('createdAt', order), orderBy(documentId(), order)];
}

function buildCursor(direction: PageDirection, { createdAt, id }: Position) {
  const timestamp = toFirestoreTimestamp(createdAt);
  if (id !== '') return startAfter(timestamp, id);
  // A position without an id precedes every message that has its timestamp.
  return direction === 'older' ? startAfter(timestamp) : startAt(timestamp);
}

export function createFirestoreMessageGateway(firestore: Firestore): MessageGateway {
  const messages = collection(firestore, 'messages');
  return {
    createMessageId: () => doc(messages).id,

    sendMessage: (messageId, input, author) =>
      createIfMissing(doc(messages, messageId), {
        ...buildMessageFields(input, author),
        clientId: messageId,
        createdAt: serverTimestamp(),
      }),

    async fetchPage(feed, direction, from, count) {
      const constraints = [...buildOrder(direction), buildCursor(direction, from), limit(count)];
      const page = await fetchDocuments(
        buildFeedQuery(firestore, feed, ...constraints),
        messageSchema,
      );
      return direction === 'older' ? page.reverse() : page;
    },

    subscribeToHead(feed, count, observer) {
      const headQuery = buildFeedQuery(firestore, feed, ...buildOrder('older'), limit(count));
      return subscribeToQuery(headQuery, messageSchema, {
        next: (newestFirst) => observer.next(newestFirst.reverse()),
        error: observer.error,
      });
    },

    subscribeToChanges(groupId, since, count, observer) {
      const changesQuery = buildFeedQuery(
        firestore,
        { groupId, kind: 'all' },
        where('changedAt', '>=', toFirestoreTimestamp(since)),
        orderBy('changedAt', 'desc'),
        limit(count),
      );
      return subscribeToQuery(changesQuery, messageSchema, observer);
    },

    subscribeToMessage: (messageId, observer) =>
      subscribeToDocument(doc(messages, messageId), messageSchema, observer),
  };
}
