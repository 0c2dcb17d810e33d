import {
  collection,
  deleteDoc,
  doc,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { joinIds } from '@domain/primitives';
import { runWrite } from '@/shared/api/requests';
import { getFirebase } from '@/shared/firebase/firebaseClients';

function getFollowsCollection() {
  return collection(getFirebase().firestore, 'threadFollows');
}

export async function fetchIsFollowing(userId: string, messageId: string): Promise<boolean> {
  const snapshot = await getDocsFromServer(
    query(
      getFollowsCollection(),
      where('userId', '==', userId),
      where('messageId', '==', messageId),
    ),
  );
  return !snapshot.empty;
}

export function setFollowing(
  userId: string,
  messageId: string,
  isFollowing: boolean,
): Promise<void> {
  const followRef = doc(getFollowsCollection(), joinIds(messageId, userId));
  return runWrite(() =>
    isFollowing
      ? setDoc(followRef, { userId, messageId, createdAt: serverTimestamp() })
      : deleteDoc(followRef),
  );
}
