import { collection, deleteDoc, doc, query, setDoc, where } from 'firebase/firestore';
import { blockSchema, type Block } from '@domain/moderation';
import { joinIds } from '@domain/primitives';
import { subscribeToQuery } from '@/shared/api/firestore';
import { runWrite } from '@/shared/api/requests';
import { getFirebase } from '@/shared/firebase/firebaseClients';
import type { Observer } from '@/shared/services/observer';

function getBlockRef(userId: string, blockedId: string) {
  return doc(getFirebase().firestore, 'blocks', joinIds(blockedId, userId));
}

export function subscribeToBlocks(userId: string, observer: Observer<Block[]>) {
  const blocks = collection(getFirebase().firestore, 'blocks');
  return subscribeToQuery(query(blocks, where('userId', '==', userId)), blockSchema, observer);
}

export function blockMember(userId: string, block: Block): Promise<void> {
  return runWrite(() => setDoc(getBlockRef(userId, block.blockedId), { ...block, userId }));
}

export function unblockMember(userId: string, blockedId: string): Promise<void> {
  return runWrite(() => deleteDoc(getBlockRef(userId, blockedId)));
}
