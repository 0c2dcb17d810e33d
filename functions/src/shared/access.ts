import {
  groupSchema,
  hasRole,
  membershipSchema,
  type Group,
  type Membership,
  type Role,
} from '@domain/group';
import { joinIds } from '@domain/primitives';
import type { Transaction } from 'firebase-admin/firestore';
import { createRefusal, type Caller } from './callable';
import { collections, database, parseOptionalDocument } from './database';

/** The database itself or a transaction. */
export type DocumentReader = Pick<typeof database, 'getAll'>;

interface GroupAccess {
  group: Group;
  membership: Membership;
}

export function getMembershipRef(groupId: string, userId: string) {
  return collections.memberships.doc(joinIds(groupId, userId));
}

/** Refuses unless `caller` is a current member of an existing group with at least `role`. */
export async function requireRole(
  caller: Caller,
  groupId: string,
  role: Role,
  reader: DocumentReader = database,
): Promise<GroupAccess> {
  const [groupSnapshot, membershipSnapshot] = await reader.getAll(
    collections.groups.doc(groupId),
    getMembershipRef(groupId, caller.userId),
  );
  const group = parseOptionalDocument(groupSchema, groupSnapshot);
  const membership = parseOptionalDocument(membershipSchema, membershipSnapshot);
  if (group?.deletedAt !== null || membership?.leftAt !== null) throw createRefusal('not member');
  if (!hasRole(membership.role, role)) {
    throw createRefusal(role === 'creator' ? 'not creator' : 'not admin');
  }
  return { group, membership };
}

/** Runs `applyUpdate` in the transaction that checks the role, so a demotion cannot race with it. */
export function runWithRole(
  caller: Caller,
  groupId: string,
  role: Role,
  applyUpdate: (transaction: Transaction, access: GroupAccess) => void | Promise<void>,
): Promise<void> {
  return database.runTransaction(async (transaction) =>
    applyUpdate(transaction, await requireRole(caller, groupId, role, transaction)),
  );
}
