import { randomInt } from 'node:crypto';
import { paidPlanSchema } from '@domain/billing';
import { parseDocument } from '@domain/documents';
import { range, sample } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { buildMembership, queryMembers, requireProfile } from '../groups/membershipDocuments';
import { getMembershipRef } from '../shared/access';
import { createRefusal, defineCallable, type Caller } from '../shared/callable';
import { collections, countDocuments, database, isAlreadyExistsError } from '../shared/database';
import { checkAdmission } from './admission';
import { fetchUseCount, getSeatsCollection, getUsageRef } from './linkDocuments';

async function fetchPlans(groupId: string) {
  const snapshot = await collections.paidPlans.where('groupId', '==', groupId).get();
  return snapshot.docs.map((document) => parseDocument(paidPlanSchema, document));
}

export const previewInvite = defineCallable('previewInvite', async ({ code }, caller) => {
  const uses = await fetchUseCount(code);
  const { group, isMember, isPaymentRequired } = await checkAdmission(database, caller, code, uses);
  const { id, name, description, joinMode, roleLabel } = group;
  return {
    group: { id, name, description, joinMode, roleLabel },
    memberCount: await countDocuments(queryMembers(id)),
    isMember,
    isPaymentRequired,
    plans: isPaymentRequired ? await fetchPlans(id) : [],
  };
});

function chooseSeat(maxUses: number, takenSeats: Set<number>): number {
  if (takenSeats.size === 0) return randomInt(maxUses);
  return sample(range(maxUses).filter((seat) => !takenSeats.has(seat)));
}

/** Rejects with ALREADY_EXISTS if the chosen seat is taken but missing from `takenSeats`. */
function commitJoin(caller: Caller, code: string, takenSeats: Set<number>): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const admission = await checkAdmission(transaction, caller, code, takenSeats.size);
    const { link, group } = admission;
    if (admission.isMember) return group.id;
    if (admission.isPaymentRequired) throw createRefusal('payment required');

    const profile = await requireProfile(transaction, caller.userId);
    transaction.set(getMembershipRef(group.id, caller.userId), {
      ...buildMembership(group.id, profile, 'member'),
      whitelistEmail: group.joinMode === 'whitelist' ? caller.email : null,
    });
    transaction.set(getUsageRef(code), { uses: FieldValue.increment(1) }, { merge: true });
    if (link.maxUses !== null) {
      const seat = chooseSeat(link.maxUses, takenSeats);
      transaction.create(getSeatsCollection(code).doc(String(seat)), {});
    }
    return group.id;
  });
}

/** Terminates because each collision adds at least one seat to `takenSeats`. */
async function joinWithFreeSeat(
  caller: Caller,
  code: string,
  takenSeats: Set<number>,
): Promise<string> {
  try {
    return await commitJoin(caller, code, takenSeats);
  } catch (error) {
    if (!isAlreadyExistsError(error)) throw error;
    const seats = await getSeatsCollection(code).select().get();
    return joinWithFreeSeat(caller, code, new Set(seats.docs.map(({ id }) => Number(id))));
  }
}

export const joinByLink = defineCallable('joinByLink', async ({ code }, caller) => ({
  groupId: await joinWithFreeSeat(caller, code, new Set()),
}));
