import type { PageCursor } from '@domain/contracts/common';
import { joinTimestamp, splitTimestamp } from '@domain/documents';
import { getPrefixUpperBound } from '@domain/text';
import {
  FieldPath,
  Timestamp,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

interface PageOptions {
  /** A string or timestamp field. */
  sortField: string;
  direction: 'asc' | 'desc';
  pageSize: number;
  cursor: PageCursor | null;
}

function createCursor(document: QueryDocumentSnapshot, sortField: string): PageCursor {
  const value: unknown = document.get(sortField);
  const sortValue = value instanceof Timestamp ? joinTimestamp(value) : String(value);
  return { sortValue, documentId: document.id };
}

function applyCursor(query: Query, { sortValue, documentId }: PageCursor): Query {
  const value =
    typeof sortValue === 'number' ? new Timestamp(...splitTimestamp(sortValue)) : sortValue;
  return query.startAfter(value, documentId);
}

export async function fetchPage(query: Query, options: PageOptions) {
  const { sortField, direction, pageSize, cursor } = options;
  const sortedQuery = query
    .orderBy(sortField, direction)
    .orderBy(FieldPath.documentId(), direction);
  const pageQuery = cursor ? applyCursor(sortedQuery, cursor) : sortedQuery;
  const { docs: documents } = await pageQuery.limit(pageSize).get();
  const lastDocument = documents[pageSize - 1];
  return { documents, nextCursor: lastDocument ? createCursor(lastDocument, sortField) : null };
}

export function filterByPrefix(query: Query, field: string, prefix: string): Query {
  return query.where(field, '>=', prefix).where(field, '<', getPrefixUpperBound(prefix));
}
