import type { AlertRecipient } from '@domain/alerts';
import { membershipSchema } from '@domain/group';
import type { Message } from '@domain/message';
import { difference, union } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { queryMembers } from '../groups/membershipDocuments';
import { getMembershipRef } from '../shared/access';
import { collections, getAllDocuments, parseOptionalDocument } from '../shared/database';

async function fetchUserIds(query: Query): Promise<Set<string>> {
  const { docs } = await query.get();
  return new Set(docs.map((document) => String(document.get('userId'))));
}

/** The memberships whose settings ask for this message without a mention or a followed thread. */
async function fetchSubscribers({ groupId, tags }: Message) {
  const members = queryMembers(groupId);
  const queries = [members.where('notifyMode', '==', 'all')];
  if (tags.length > 0) {
    queries.push(
      members
        .where('notifyMode', '==', 'mentions')
        .where('notifyRelevant', '==', true)
        .where('interests', 'array-contains-any', tags),
    );
  }
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots.flatMap(({ docs }) => docs);
}

/** Reads only the members who might be alerted, so the cost does not follow the group's size. */
export async function fetchAudience(message: Message): Promise<AlertRecipient[]> {
  const { groupId, parentId, authorId, mentions } = message;
  const [subscribers, blockerIds, followerIds] = await Promise.all([
    fetchSubscribers(message),
    fetchUserIds(collections.blocks.where('blockedId', '==', authorId)),
    parentId === null
      ? new Set<string>()
      : fetchUserIds(collections.threadFollows.where('messageId', '==', parentId)),
  ]);
  const subscriberIds = subscribers.map((document) => String(document.get('userId')));
  const otherIds = difference(union(mentions, [...followerIds]), subscriberIds);
  const others = await getAllDocuments(otherIds.map((userId) => getMembershipRef(groupId, userId)));

  return [...subscribers, ...others].flatMap((snapshot) => {
    const membership = parseOptionalDocument(membershipSchema, snapshot);
    if (membership?.leftAt !== null) return [];
    const { userId } = membership;
    return {
      ...membership,
      hasBlockedAuthor: blockerIds.has(userId),
      followsThread: followerIds.has(userId),
    };
  });
}
