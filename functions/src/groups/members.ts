import { parseDocument } from '@domain/documents';
import { hasRole, memberSummarySchema, membershipSchema } from '@domain/group';
import { toSearchKey } from '@domain/text';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getMembershipRef, requireRole, runWithRole } from '../shared/access';
import { createRefusal, defineCallable } from '../shared/callable';
import { collections, parseOptionalDocument } from '../shared/database';
import { fetchPage, filterByPrefix } from '../shared/pagination';
import { ENDED_MEMBERSHIP, queryMembers } from './membershipDocuments';

/** Returns the reference of a current membership other than the creator's. */
async function requireTargetMember(transaction: Transaction, groupId: string, userId: string) {
  const membershipRef = getMembershipRef(groupId, userId);
  const membership = parseOptionalDocument(membershipSchema, await transaction.get(membershipRef));
  if (membership?.leftAt !== null) throw createRefusal('not found');
  if (membership.role === 'creator') throw createRefusal('creator protected');
  return membershipRef;
}

export const listMembers = defineCallable('listMembers', async (request, caller) => {
  const { groupId, search, cursor, pageSize } = request;
  const { membership } = await requireRole(caller, groupId, 'member');
  const { documents, nextCursor } = await fetchPage(
    filterByPrefix(queryMembers(groupId), 'nameKey', toSearchKey(search)),
    { sortField: 'nameKey', direction: 'asc', pageSize, cursor },
  );
  const items = documents.map((document) => {
    const member = parseDocument(memberSummarySchema, document);
    return hasRole(membership.role, 'admin') ? member : { ...member, whitelistEmail: null };
  });
  return { items, nextCursor };
});

export const setMemberRole = defineCallable('setMemberRole', async (request, caller) => {
  const { groupId, userId, role } = request;
  await runWithRole(caller, groupId, 'admin', async (transaction) => {
    transaction.update(await requireTargetMember(transaction, groupId, userId), { role });
  });
  return {};
});

export const removeMember = defineCallable('removeMember', async ({ groupId, userId }, caller) => {
  await runWithRole(caller, groupId, 'admin', async (transaction) => {
    const membershipRef = await requireTargetMember(transaction, groupId, userId);
    transaction.update(membershipRef, {
      ...ENDED_MEMBERSHIP,
      removedAt: FieldValue.serverTimestamp(),
    });
  });
  return {};
});

export const transferGroup = defineCallable(
  'transferGroup',
  async ({ groupId, userId }, caller) => {
    await runWithRole(caller, groupId, 'creator', async (transaction) => {
      transaction.update(await requireTargetMember(transaction, groupId, userId), {
        role: 'creator',
      });
      transaction.update(getMembershipRef(groupId, caller.userId), { role: 'admin' });
      transaction.update(collections.groups.doc(groupId), { creatorId: userId });
    });
    return {};
  },
);

export const leaveGroup = defineCallable('leaveGroup', async ({ groupId }, caller) => {
  await runWithRole(caller, groupId, 'member', (transaction, { membership }) => {
    if (membership.role === 'creator') throw createRefusal('creator leaving');
    transaction.update(getMembershipRef(groupId, caller.userId), ENDED_MEMBERSHIP);
  });
  return {};
});
