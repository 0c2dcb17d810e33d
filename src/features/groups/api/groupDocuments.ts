import { collection, doc, query, updateDoc, where } from 'firebase/firestore';
import {
  channelSchema,
  groupSchema,
  membershipSchema,
  type Channel,
  type Group,
  type Membership,
  type NotificationPreferences,
} from '@domain/group';
import { joinIds } from '@domain/primitives';
import { isPermissionDenied } from '@/shared/api/errors';
import { subscribeToDocument, subscribeToQuery } from '@/shared/api/firestore';
import { runWrite } from '@/shared/api/requests';
import { getFirebase } from '@/shared/firebase/firebaseClients';
import type { Observer } from '@/shared/services/observer';

export function subscribeToMemberships(userId: string, observer: Observer<Membership[]>) {
  const memberships = collection(getFirebase().firestore, 'memberships');
  return subscribeToQuery(
    query(memberships, where('userId', '==', userId), where('leftAt', '==', null)),
    membershipSchema,
    observer,
  );
}

/** Emits null for a deleted group: the rules hide it, so its deletion arrives as a denial. */
export function subscribeToGroup(groupId: string, { next, error }: Observer<Group | null>) {
  const observer = {
    next,
    error(cause: unknown) {
      // An expired sign-in is denied too, and must not discard the group's unsent messages.
      if (isPermissionDenied(cause) && getFirebase().auth.currentUser) next(null);
      else error(cause);
    },
  };
  return subscribeToDocument(
    doc(getFirebase().firestore, 'groups', groupId),
    groupSchema,
    observer,
  );
}

export function subscribeToChannels(groupId: string, observer: Observer<Channel[]>) {
  const channels = collection(getFirebase().firestore, 'channels');
  return subscribeToQuery(
    query(channels, where('groupId', '==', groupId)),
    channelSchema,
    observer,
  );
}

export function updatePreferences(
  { groupId, userId }: Membership,
  update: Partial<NotificationPreferences>,
): Promise<void> {
  return runWrite(() =>
    updateDoc(doc(getFirebase().firestore, 'memberships', joinIds(groupId, userId)), update),
  );
}
