import { parseDocument } from '@domain/documents';
import { messageSchema } from '@domain/message';
import { getAuth } from 'firebase-admin/auth';
import type { Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { ENDED_MEMBERSHIP } from '../groups/membershipDocuments';
import { changeMessage, eraseMessage } from '../messages/messageChanges';
import { createRefusal, type Caller } from '../shared/callable';
import { collections, database } from '../shared/database';
import { getEmailCodeRef } from './emailCodes';

const BATCH_SIZE = 100;
export const DELETION_TIMEOUT_SECONDS = 540;

/** `processDocument` must take each document out of `query`, by deleting or changing it. */
async function drainQuery(
  query: Query,
  processDocument: (transaction: Transaction, document: QueryDocumentSnapshot) => void,
): Promise<void> {
  let processedCount = BATCH_SIZE;
  while (processedCount === BATCH_SIZE) {
    processedCount = await database.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(query.limit(BATCH_SIZE));
      for (const document of docs) processDocument(transaction, document);
      return docs.length;
    });
  }
}

async function deleteMatches(...queries: Query[]): Promise<void> {
  for (const query of queries)
    await drainQuery(query, (transaction, { ref }) => transaction.delete(ref));
}

/** Refuses while the user is the creator of a live group. Erases what their deleted ones retain. */
async function eraseOwnedGroups(userId: string): Promise<void> {
  const { docs: groups } = await collections.groups.where('creatorId', '==', userId).get();
  if (groups.some((group) => group.get('deletedAt') === null)) throw createRefusal('owns groups');
  for (const { id, ref } of groups) {
    await ref.update({ name: '', description: '', roleLabel: null });
    await deleteMatches(
      collections.channels.where('groupId', '==', id),
      collections.whitelist.where('groupId', '==', id),
    );
  }
}

async function endMemberships(userId: string): Promise<void> {
  const { docs } = await collections.memberships.where('userId', '==', userId).get();
  const erasedFields = { displayName: '', nameKey: '', silencedTags: [], whitelistEmail: null };
  await Promise.all(
    docs.map((membership) =>
      membership.ref.update(
        membership.get('leftAt') === null ? { ...erasedFields, ...ENDED_MEMBERSHIP } : erasedFields,
      ),
    ),
  );
}

function eraseMessages(userId: string): Promise<void> {
  return drainQuery(
    collections.messages.where('authorId', '==', userId),
    (transaction, document) => {
      const message = parseDocument(messageSchema, document);
      if (message.deletedAt === null) eraseMessage(transaction, message);
      changeMessage(transaction, message.id, { authorId: '', authorName: '' });
    },
  );
}

/** Idempotent. The sign-in is deleted last, so that an interrupted deletion can be repeated. */
export async function eraseAccount({ userId, email }: Caller): Promise<void> {
  await eraseOwnedGroups(userId);
  // First, so that the rules deny any further post.
  await endMemberships(userId);
  await eraseMessages(userId);
  await deleteMatches(
    collections.gigs.where('posterId', '==', userId),
    collections.gigInterests.where('posterId', '==', userId),
    collections.gigInterests.where('userId', '==', userId),
    collections.blocks.where('blockedId', '==', userId),
    collections.blocks.where('userId', '==', userId),
    collections.readStates.where('userId', '==', userId),
    collections.threadFollows.where('userId', '==', userId),
  );
  await database
    .batch()
    .delete(collections.devices.doc(userId))
    .delete(collections.users.doc(userId))
    .delete(getEmailCodeRef(email))
    .commit();
  await getAuth().deleteUser(userId);
}
