import { hasRole, type Role } from '@domain/group';
import { LIMITS } from '@domain/limits';
import { difference, isEqual, union } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { requireRole } from '../shared/access';
import { createRefusal, defineCallable, type Caller } from '../shared/callable';
import { collections, database } from '../shared/database';
import { changeMessage, eraseMessage, readMessage } from './messageChanges';

/** A missing message gets the same refusal as another group's, so ids cannot be probed. */
export async function requireMessage(
  transaction: Transaction,
  caller: Caller,
  messageId: string,
  role: Role,
) {
  const message = await readMessage(transaction, messageId);
  if (!message) throw createRefusal('not member');
  return { message, ...(await requireRole(caller, message.groupId, role, transaction)) };
}

async function requireEditableMessage(transaction: Transaction, caller: Caller, messageId: string) {
  const { message, membership } = await requireMessage(transaction, caller, messageId, 'member');
  if (message.authorId !== caller.userId && !hasRole(membership.role, 'admin')) {
    throw createRefusal('not author');
  }
  return message;
}

export const pinMessage = defineCallable('pinMessage', async ({ messageId, pinned }, caller) => {
  await database.runTransaction(async (transaction) => {
    const { message, group } = await requireMessage(transaction, caller, messageId, 'admin');
    if (message.pinned === pinned) return;
    if (message.deletedAt !== null) throw createRefusal('message deleted');
    const pinCount = group.pinCount + (pinned ? 1 : -1);
    if (pinCount > LIMITS.pinsPerGroup) throw createRefusal('pin limit');
    changeMessage(transaction, messageId, { pinned, pinnedBy: pinned ? caller.userId : null });
    transaction.update(collections.groups.doc(group.id), { pinCount });
  });
  return {};
});

export const deleteMessage = defineCallable('deleteMessage', async ({ messageId }, caller) => {
  await database.runTransaction(async (transaction) => {
    const message = await requireEditableMessage(transaction, caller, messageId);
    if (message.deletedAt === null) eraseMessage(transaction, message);
  });
  return {};
});

export const retagMessage = defineCallable('retagMessage', async (request, caller) => {
  const { messageId, addedTags, removedTags } = request;
  await database.runTransaction(async (transaction) => {
    const message = await requireEditableMessage(transaction, caller, messageId);
    if (message.deletedAt !== null) throw createRefusal('message deleted');
    const tags = union(difference(message.tags, removedTags), addedTags);
    if (tags.length > LIMITS.tagsPerMessage) throw createRefusal('tag limit');
    if (isEqual(tags, message.tags)) return;
    // `retaggedAt` drives the "newly tagged" strip, which a mere removal must not trigger.
    const hasNewTag = difference(tags, message.tags).length > 0;
    changeMessage(
      transaction,
      messageId,
      hasNewTag ? { tags, retaggedAt: FieldValue.serverTimestamp() } : { tags },
    );
  });
  return {};
});
