import { profileSchema } from '@domain/profile';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { getProfileCopy } from '../groups/membershipDocuments';
import { collections, database, parseOptionalDocument } from '../shared/database';

/** Copies the current profile, not the event's, because events can repeat or arrive unordered. */
export const syncMembershipProfiles = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  ({ params: { userId } }) =>
    database.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(collections.users.doc(userId));
      const profile = parseOptionalDocument(profileSchema, snapshot);
      if (!profile) return;
      const memberships = await transaction.get(
        collections.memberships.where('userId', '==', userId).where('leftAt', '==', null),
      );
      for (const { ref } of memberships.docs) transaction.update(ref, getProfileCopy(profile));
    }),
);
