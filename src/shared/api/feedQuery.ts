import {
  collection,
  query,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { getFeedConditions, type Feed } from '@domain/feed';

export function buildFeedQuery(
  firestore: Firestore,
  feed: Feed,
  ...constraints: QueryConstraint[]
): Query {
  const filters = getFeedConditions(feed).map(({ field, operator, value }) =>
    where(field, operator, value),
  );
  return query(collection(firestore, 'messages'), ...filters, ...constraints);
}
