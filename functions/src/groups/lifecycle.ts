import type { ParsedRequest } from '@domain/contracts';
import { DEFAULT_CHANNEL_NAME } from '@domain/group';
import { FieldValue } from 'firebase-admin/firestore';
import { buildInviteLink } from '../invites/linkDocuments';
import { generateInviteCode } from '../invites/links';
import { getMembershipRef, requireRole, runWithRole } from '../shared/access';
import { createRefusal, defineCallable } from '../shared/callable';
import { collections, database } from '../shared/database';
import { buildChannel } from './channels';
import { buildMembership, requireProfile } from './membershipDocuments';

export function buildGroup(fields: ParsedRequest<'createGroup'>, creatorId: string) {
  return {
    ...fields,
    creatorId,
    isPaid: false,
    pinCount: 0,
    createdAt: FieldValue.serverTimestamp(),
    deletedAt: null,
  };
}

export const createGroup = defineCallable('createGroup', async (fields, caller) => {
  const { userId } = caller;
  const groupRef = collections.groups.doc();
  const groupId = groupRef.id;
  await database.runTransaction(async (transaction) => {
    const profile = await requireProfile(transaction, userId);
    if (fields.parentGroupId !== null) {
      const parent = await requireRole(caller, fields.parentGroupId, 'creator', transaction);
      if (parent.group.parentGroupId !== null) throw createRefusal('nested event');
      transaction.create(
        collections.inviteLinks.doc(generateInviteCode()),
        buildInviteLink(groupId, userId),
      );
    }
    const roleLabel = fields.parentGroupId === null ? null : fields.roleLabel;
    transaction.create(groupRef, buildGroup({ ...fields, roleLabel }, userId));
    transaction.create(
      collections.channels.doc(),
      buildChannel(groupId, DEFAULT_CHANNEL_NAME, userId),
    );
    transaction.create(
      getMembershipRef(groupId, userId),
      buildMembership(groupId, profile, 'creator'),
    );
  });
  return { groupId };
});

export const updateGroup = defineCallable(
  'updateGroup',
  async ({ groupId, ...details }, caller) => {
    await runWithRole(caller, groupId, 'admin', (transaction) => {
      transaction.update(collections.groups.doc(groupId), details);
    });
    return {};
  },
);

export const setJoinMode = defineCallable('setJoinMode', async ({ groupId, joinMode }, caller) => {
  await runWithRole(caller, groupId, 'creator', (transaction) => {
    transaction.update(collections.groups.doc(groupId), { joinMode });
  });
  return {};
});

/** Rules and callables all check `deletedAt`, so this one write hides the group and ends its links. */
export const deleteGroup = defineCallable('deleteGroup', async ({ groupId }, caller) => {
  await runWithRole(caller, groupId, 'creator', (transaction) => {
    transaction.update(collections.groups.doc(groupId), {
      deletedAt: FieldValue.serverTimestamp(),
    });
  });
  return {};
});
