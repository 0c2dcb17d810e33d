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

export function subscribeToGroup(groupId: string, observer: Observer<Group | null>) {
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
