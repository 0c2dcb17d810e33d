import { arrayRemove, arrayUnion, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { profileSchema, type Profile, type ProfileInput } from '@domain/profile';
import { toSearchKey } from '@domain/text';
import { createIfMissing, subscribeToDocument } from '@/shared/api/firestore';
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

export function createProfile(userId: string, email: string, input: ProfileInput): Promise<void> {
  const fields = { ...addCityKey(input), email, createdAt: serverTimestamp() };
  return runWrite(() => createIfMissing(getProfileRef(userId), fields));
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
