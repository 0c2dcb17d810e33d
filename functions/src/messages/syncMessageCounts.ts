import { messageSchema } from '@domain/message';
import { joinIds } from '@domain/primitives';
import { tagKeySchema } from '@domain/tags';
import { difference, isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { collections, database, parseOptionalDocument } from '../shared/database';
import { changeMessage, readMessage } from './messageChanges';

const countedTagsSchema = messageSchema.pick({ tags: true });

/** Idempotent: applies the difference between the current tags and `countedTags/{messageId}`. */
export function syncTagCounts(messageId: string): Promise<void> {
  const countedRef = collections.countedTags.doc(messageId);
  return database.runTransaction(async (transaction) => {
    const message = await readMessage(transaction, messageId);
    if (!message) return;
    const { groupId } = message;
    const getTagRef = (tag: string) => collections.groupTags.doc(joinIds(groupId, tag));
    // The rules cannot validate keys outside ASCII, so a modified client can store invalid ones.
    const tags = message.tags.filter((tag) => tagKeySchema.safeParse(tag).success);
    const countedTags =
      parseOptionalDocument(countedTagsSchema, await transaction.get(countedRef))?.tags ?? [];

    const removedEntries = await Promise.all(
      difference(countedTags, tags).map((tag) => transaction.get(getTagRef(tag))),
    );
    for (const entry of removedEntries) {
      if (entry.get('useCount') > 1)
        transaction.update(entry.ref, { useCount: FieldValue.increment(-1) });
      else transaction.delete(entry.ref);
    }
    for (const tag of difference(tags, countedTags)) {
      transaction.set(
        getTagRef(tag),
        {
          groupId,
          tag,
          useCount: FieldValue.increment(1),
          lastUsedAt: FieldValue.serverTimestamp(),
        },
        { merge: true },
      );
    }
    transaction.set(countedRef, { tags });
  });
}

/** Idempotent: recounts the undeleted replies. */
function syncReplyCount(groupId: string, parentId: string): Promise<void> {
  const replies = collections.messages
    .where('groupId', '==', groupId)
    .where('parentId', '==', parentId)
    .where('deletedAt', '==', null);
  return database.runTransaction(async (transaction) => {
    const parent = await readMessage(transaction, parentId);
    const { count: replyCount } = (await transaction.get(replies.count())).data();
    if (parent && parent.replyCount !== replyCount)
      changeMessage(transaction, parentId, { replyCount });
  });
}

export const syncMessageCounts = onDocumentWritten(
  { document: 'messages/{messageId}', retry: true },
  async ({ data }) => {
    const before = parseOptionalDocument(messageSchema, data?.before);
    const after = parseOptionalDocument(messageSchema, data?.after);
    if (!after) return;
    if (!isEqual(before?.tags ?? [], after.tags)) await syncTagCounts(after.id);
    if (after.parentId !== null && before?.deletedAt !== after.deletedAt) {
      await syncReplyCount(after.groupId, after.parentId);
    }
  },
);
