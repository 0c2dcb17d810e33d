import {
  getDocsFromServer,
  onSnapshot,
  runTransaction,
  Timestamp,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';
import { parseDocument, splitTimestamp } from '@domain/documents';
import type { Observer, Unsubscribe } from '../services/observer';
import { getErrorCode, isPermissionDenied } from './errors';

// Snapshots from the SDK's memory cache can be empty or partial, so they are ignored. Metadata
// events are needed to receive the server's confirmation of an unchanged result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function toFirestoreTimestamp(timestamp: number): Timestamp {
  return new Timestamp(...splitTimestamp(timestamp));
}

/** An idempotent create. Unlike `setDoc`, it rejects when offline instead of committing later. */
export async function createIfMissing(reference: DocumentReference, fields: object): Promise<void> {
  const attemptCreate = () =>
    runTransaction(
      reference.firestore,
      async (transaction) => {
        const snapshot = await transaction.get(reference);
        if (!snapshot.exists()) transaction.set(reference, fields);
      },
      { maxAttempts: 1 },
    );
  try {
    await attemptCreate();
  } catch (error) {
    if (!isPermissionDenied(error) && getErrorCode(error) !== 'already-exists') throw error;
    // An earlier, timed-out attempt that commits between the get and the set causes either code.
    // Repeating distinguishes that from a real refusal.
    await attemptCreate();
  }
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
