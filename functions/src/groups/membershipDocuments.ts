import type { Role } from '@domain/group';
import { profileSchema, type Profile } from '@domain/profile';
import { toSearchKey } from '@domain/text';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { createRefusal } from '../shared/callable';
import { collections, parseOptionalDocument } from '../shared/database';

export const ENDED_MEMBERSHIP = {
  role: 'member',
  interests: [],
  leftAt: FieldValue.serverTimestamp(),
};

export async function requireProfile(transaction: Transaction, userId: string): Promise<Profile> {
  const snapshot = await transaction.get(collections.users.doc(userId));
  const profile = parseOptionalDocument(profileSchema, snapshot);
  if (!profile) throw createRefusal('no profile');
  return profile;
}

/** The profile fields that a membership repeats so that members can be queried by them. */
export function getProfileCopy({ displayName, interests }: Profile) {
  return { displayName, nameKey: toSearchKey(displayName), interests };
}

export function buildMembership(groupId: string, profile: Profile, role: Role) {
  return {
    ...getProfileCopy(profile),
    groupId,
    userId: profile.id,
    role,
    notifyMode: 'all',
    notifyRelevant: false,
    silencedTags: [],
    whitelistEmail: null,
    joinedAt: FieldValue.serverTimestamp(),
    leftAt: null,
    removedAt: null,
  };
}

export function queryMembers(groupId: string) {
  return collections.memberships.where('groupId', '==', groupId).where('leftAt', '==', null);
}
