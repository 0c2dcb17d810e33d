import { serverTimestamp } from 'firebase/firestore';
import { buildMessageFields } from '@domain/message';
import { getMessageAuthor } from '@domain/profile';
import { seedMembers } from '../../../dev/fixtures/groups';
import { seedMessages } from '../../../dev/fixtures/messages';
import { collections } from '../../../functions/src/shared/database';
import { buildInput } from '../../support/buildMessage';
import { seedTeam, seedUser } from '../../support/server';

/** A team, plus `owner`: the plain member who owns the documents under test. */
export async function seedScenario() {
  const team = await seedTeam({ channels: ['jobs'] });
  const [owner, formerMember] = await Promise.all([seedUser({ city: 'Pune' }), seedUser()]);
  await seedMembers(team.group, [owner]);
  await seedMembers(team.group, [formerMember], 'member', { leftAt: new Date() });
  const [messageId] = await seedMessages(team.group, [{ author: owner, text: 'Hello #design' }]);
  const { id: gigId } = await collections.gigs.add({
    ...buildGig(team, team.creator),
    createdAt: new Date(),
  });
  return { ...team, gigId, owner, formerMember, messageId, ownId: `${team.groupId}_${owner.id}` };
}

export function buildMessageDocument({ group, owner }, clientId, text = 'Hello #design') {
  const input = buildInput(text, { groupId: group.id, channelId: group.channelIds.general });
  return {
    ...buildMessageFields(input, getMessageAuthor(owner)),
    clientId,
    createdAt: serverTimestamp(),
  };
}

export function buildGig({ groupId }, poster) {
  const content = {
    title: 'Logo refresh',
    description: '',
    kind: 'gig',
    city: null,
    budgetText: null,
  };
  return {
    ...content,
    groupId,
    posterId: poster.id,
    posterName: poster.displayName,
    status: 'open',
    createdAt: serverTimestamp(),
  };
}

/** An interest in the scenario's gig, whose poster is the creator. */
export function buildGigInterest({ groupId, gigId, creator }, user) {
  return {
    gigId,
    groupId,
    posterId: creator.id,
    userId: user.id,
    userName: user.displayName,
    note: 'Hello',
    createdAt: serverTimestamp(),
  };
}

export function buildReadState({ groupId, owner }, readAt = new Date(1e12)) {
  return {
    groupId,
    userId: owner.id,
    allReadAt: readAt,
    relevantReadAt: readAt,
    retagReadAt: readAt,
    lastActiveAt: serverTimestamp(),
  };
}

/** Rejects on any error other than a denial, so that a broken request cannot pass as one. */
export function isAllowed(request) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}
