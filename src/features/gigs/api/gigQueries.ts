import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type { z } from 'zod';
import { parseDocument } from '@domain/documents';
import { gigInterestSchema, gigSchema, type Gig } from '@domain/gigs';
import { PAGE_SIZES } from '@domain/limits';
import type { Position } from '@domain/message';
import { joinIds } from '@domain/primitives';
import { fetchDocuments, toFirestoreTimestamp } from '@/shared/api/firestore';
import { getFirebase } from '@/shared/firebase/firebaseClients';

export const GIGS_QUERY_KEY = 'gigs';

function getDocumentQuery<Value>(path: string, schema: z.ZodType<Value>) {
  return queryOptions({
    queryKey: [GIGS_QUERY_KEY, path],
    async queryFn() {
      const snapshot = await getDocFromServer(doc(getFirebase().firestore, path));
      return snapshot.exists() ? parseDocument(schema, snapshot) : null;
    },
  });
}

/** Pages through the documents whose fields equal `filter`, newest first. */
function getPagesQuery<Value extends Position>(
  path: string,
  filter: Record<string, string>,
  schema: z.ZodType<Value>,
) {
  return infiniteQueryOptions({
    queryKey: [GIGS_QUERY_KEY, path, filter],
    async queryFn({ pageParam: cursor }) {
      const constraints: QueryConstraint[] = [
        ...Object.entries(filter).map(([field, value]) => where(field, '==', value)),
        orderBy('createdAt', 'desc'),
        orderBy(documentId(), 'desc'),
        ...(cursor ? [startAfter(toFirestoreTimestamp(cursor.createdAt), cursor.id)] : []),
        limit(PAGE_SIZES.gigs),
      ];
      return {
        items: await fetchDocuments(
          query(collection(getFirebase().firestore, path), ...constraints),
          schema,
        ),
      };
    },
    initialPageParam: null as Position | null,
    getNextPageParam: ({ items }): Position | undefined => items[PAGE_SIZES.gigs - 1],
  });
}

export function getGigsQuery(groupId: string, status: Gig['status']) {
  return getPagesQuery('gigs', { groupId, status }, gigSchema);
}

export function getGigQuery(gigId: string) {
  return getDocumentQuery(`gigs/${gigId}`, gigSchema);
}

export function getInterestsQuery({ id: gigId, posterId }: Gig) {
  return getPagesQuery('gigInterests', { gigId, posterId }, gigInterestSchema);
}

export function getOwnInterestQuery(gigId: string, userId: string) {
  return getDocumentQuery(`gigInterests/${joinIds(gigId, userId)}`, gigInterestSchema);
}
