import { collection, deleteDoc, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import type { Gig, NewGig } from '@domain/gigs';
import { joinIds } from '@domain/primitives';
import type { Profile } from '@domain/profile';
import { createIfMissing } from '@/shared/api/firestore';
import { queryClient } from '@/shared/api/queryClient';
import { runWrite } from '@/shared/api/requests';
import { getFirebase } from '@/shared/firebase/firebaseClients';
import { GIGS_QUERY_KEY } from './gigQueries';

async function writeAndRefresh(sendWrite: () => Promise<unknown>): Promise<void> {
  try {
    await runWrite(sendWrite);
  } finally {
    // Also after a denial, which means that the gig was closed meanwhile.
    void queryClient.invalidateQueries({ queryKey: [GIGS_QUERY_KEY] });
  }
}

function getGigsCollection() {
  return collection(getFirebase().firestore, 'gigs');
}

function getInterestRef(gigId: string, userId: string) {
  return doc(getFirebase().firestore, 'gigInterests', joinIds(gigId, userId));
}

export function createGigId(): string {
  return doc(getGigsCollection()).id;
}

/** Idempotent per `gigId`, so a retry after a timeout cannot post twice. */
export function postGig(
  gigId: string,
  groupId: string,
  poster: Profile,
  fields: NewGig,
): Promise<void> {
  const gig = {
    ...fields,
    groupId,
    posterId: poster.id,
    posterName: poster.displayName,
    status: 'open',
    createdAt: serverTimestamp(),
  };
  return writeAndRefresh(() => createIfMissing(doc(getGigsCollection(), gigId), gig));
}

export function closeGig(gigId: string): Promise<void> {
  return writeAndRefresh(() => updateDoc(doc(getGigsCollection(), gigId), { status: 'closed' }));
}

export function expressInterest(
  { id: gigId, groupId, posterId }: Gig,
  user: Profile,
  note: string,
): Promise<void> {
  const interest = {
    gigId,
    groupId,
    posterId,
    userId: user.id,
    userName: user.displayName,
    note,
    createdAt: serverTimestamp(),
  };
  return writeAndRefresh(() => createIfMissing(getInterestRef(gigId, user.id), interest));
}

export function withdrawInterest(gigId: string, userId: string): Promise<void> {
  return writeAndRefresh(() => deleteDoc(getInterestRef(gigId, userId)));
}
