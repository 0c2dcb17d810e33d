import {
  arrayRemove,
  arrayUnion,
  doc,
  runTransaction,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore';
import { profileSchema, type Profile, type ProfileInput } from '@domain/profile';
import { toSearchKey } from '@domain/text';
import { subscribeToDocument } from '@/shared/api/firestore';
import { runWrite } from '@/shared/api/requests';
import { getFirebase } from '@/shared/firebase/firebaseClients';
import type { Observer } from '@/shared/services/observer';

function getProfileRef(userId: string) {
  return doc(getFirebase().firestore, 'users', userId);
}

function addCityKey(input: ProfileInput) {
  return { ...input, cityKey: input.city === null ? null : toSearchKey(input.city) };
}

export function subscribeToProfile(userId: string, observer: Observer<Profile | null>) {
  return subscribeToDocument(getProfileRef(userId), profileSchema, observer);
}

/** A transaction has no optimistic snapshot, so the app opens only once the profile is stored. */
export function createProfile(userId: string, email: string, input: ProfileInput): Promise<void> {
  return runWrite(() =>
    runTransaction(getFirebase().firestore, async (transaction) => {
      const snapshot = await transaction.get(getProfileRef(userId));
      if (snapshot.exists()) return;
      transaction.set(snapshot.ref, { ...addCityKey(input), email, createdAt: serverTimestamp() });
    }),
  );
}

export function updateProfile(userId: string, input: ProfileInput): Promise<void> {
  return runWrite(() => updateDoc(getProfileRef(userId), addCityKey(input)));
}

export function replaceInterests(userId: string, interests: string[]): Promise<void> {
  return runWrite(() => updateDoc(getProfileRef(userId), { interests }));
}

export function setInterest(userId: string, tag: string, isFollowed: boolean): Promise<void> {
  const interests = isFollowed ? arrayUnion(tag) : arrayRemove(tag);
  return runWrite(() => updateDoc(getProfileRef(userId), { interests }));
}
