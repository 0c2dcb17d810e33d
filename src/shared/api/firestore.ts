import {
  getDocsFromServer,
  onSnapshot,
  Timestamp,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';
import { parseDocument, splitTimestamp } from '@domain/documents';
import type { Observer, Unsubscribe } from '../services/observer';

// Snapshots from the SDK's memory cache can be empty or partial, so they are ignored. Metadata
// events are needed to receive the server's confirmation of an unchanged result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function toFirestoreTimestamp(timestamp: number): Timestamp {
  return new Timestamp(...splitTimestamp(timestamp));
}

/** Rejects when offline, where `getDocs` would resolve with an empty result. */
export async function fetchDocuments<Value>(
  query: Query,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const snapshot = await getDocsFromServer(query);
  return snapshot.docs.map((document) => parseDocument(schema, document));
}

/** Emits server-confirmed results. Unchanged documents keep their identity between emissions. */
export function subscribeToQuery<Value>(
  query: Query,
  schema: z.ZodType<Value>,
  observer: Observer<Value[]>,
): Unsubscribe {
  const valuesById = new Map<string, Value>();
  return onSnapshot(query, LISTEN_OPTIONS, {
    next(snapshot) {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'removed') valuesById.delete(doc.id);
        else valuesById.set(doc.id, parseDocument(schema, doc));
      }
      if (snapshot.metadata.fromCache) return;
      observer.next(
        snapshot.docs.map(({ id }) => valuesById.get(id)).filter((value) => value !== undefined),
      );
    },
    error: observer.error,
  });
}

/** Emits the server-confirmed document, or null if it does not exist. */
export function subscribeToDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  observer: Observer<Value | null>,
): Unsubscribe {
  return onSnapshot(reference, LISTEN_OPTIONS, {
    next(snapshot) {
      if (snapshot.metadata.fromCache) return;
      observer.next(snapshot.exists() ? parseDocument(schema, snapshot) : null);
    },
    error: observer.error,
  });
}
