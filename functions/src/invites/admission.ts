import { entitlementSchema, isEntitlementValid } from '@domain/billing';
import { groupSchema, membershipSchema, type Group } from '@domain/group';
import { getInviteStatus, type InviteLink } from '@domain/invites';
import { convertToTimestamp, joinIds } from '@domain/primitives';
import { getMembershipRef, type DocumentReader } from '../shared/access';
import { createRefusal, type Caller } from '../shared/callable';
import { collections, parseOptionalDocument } from '../shared/database';
import { parseInviteLink } from './linkDocuments';
import { getWhitelistRef } from './whitelist';

interface Admission {
  link: InviteLink;
  group: Group;
  isMember: boolean;
  isPaymentRequired: boolean;
}

/** Applies the checks shared by the preview and the join. `uses` is read by the caller. */
export async function checkAdmission(
  reader: DocumentReader,
  caller: Caller,
  code: string,
  uses: number,
): Promise<Admission> {
  const [linkSnapshot] = await reader.getAll(collections.inviteLinks.doc(code));
  if (!linkSnapshot?.exists) throw createRefusal('invalid');
  const link = parseInviteLink(linkSnapshot, uses);

  const [groupSnapshot, membershipSnapshot, whitelistEntry, entitlementSnapshot] =
    await reader.getAll(
      collections.groups.doc(link.groupId),
      getMembershipRef(link.groupId, caller.userId),
      getWhitelistRef(link.groupId, caller.email),
      collections.entitlements.doc(joinIds(link.groupId, caller.userId)),
    );
  const group = parseOptionalDocument(groupSchema, groupSnapshot);
  if (group?.deletedAt !== null) throw createRefusal('invalid');

  const membership = parseOptionalDocument(membershipSchema, membershipSnapshot);
  if (membership?.leftAt === null) return { link, group, isMember: true, isPaymentRequired: false };

  const now = convertToTimestamp(new Date());
  const predatesRemoval = link.createdAt <= (membership?.removedAt ?? 0);
  if (getInviteStatus(link, now) !== 'active' || predatesRemoval) throw createRefusal('invalid');
  if (group.joinMode === 'whitelist' && !whitelistEntry?.exists) throw createRefusal('not listed');

  const entitlement = parseOptionalDocument(entitlementSchema, entitlementSnapshot);
  const hasPaid = entitlement !== null && isEntitlementValid(entitlement, now);
  return { link, group, isMember: false, isPaymentRequired: group.isPaid && !hasPaid };
}
