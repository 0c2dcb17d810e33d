import { omit } from 'es-toolkit';
import { serverTimestamp } from 'firebase/firestore';
import { buildGig, buildGigInterest, buildMessageDocument, buildReadState } from './scenario';

const OWNER = ['owner'];
const MEMBERS = ['member', 'admin', 'creator', 'owner'];
const SIGNED_IN = ['outsider', 'formerMember', ...MEMBERS];

function describeServerCollection(name) {
  return ({ ownId, groupId, owner }) => ({
    path: `${name}/${ownId}`,
    fields: { groupId, userId: owner.id },
    filter: { groupId },
    change: { uses: 0 },
    allowed: {},
  });
}

const SERVER_COLLECTIONS = [
  'inviteLinks',
  'inviteLinks/code/usage',
  'inviteLinks/code/seats',
  'whitelist',
  'emailCodes',
  'rateLimits',
  'countedTags',
  'paidPlans',
  'entitlements',
  'dailyStats',
  'devices',
  'sentAlerts',
  'reports',
  'unknown',
];

/**
 * For each collection: a valid document of the owner, the query filter and update to try on it, and
 * who may perform each operation. An operation that is not listed is denied to everyone.
 */
export const COLLECTIONS = {
  users: ({ owner }) => ({
    path: `users/${owner.id}`,
    fields: { ...omit(owner, ['id']), createdAt: serverTimestamp() },
    filter: { email: owner.email },
    change: { interests: ['design'] },
    allowed: { get: OWNER, create: OWNER, update: OWNER },
  }),
  groups: ({ groupId, creator }) => ({
    path: `groups/${groupId}`,
    fields: { name: 'Guild', creatorId: creator.id, isPaid: false, deletedAt: null },
    filter: { creatorId: creator.id },
    change: { isPaid: true },
    allowed: { get: MEMBERS },
  }),
  memberships: ({ ownId, groupId, owner }) => ({
    path: `memberships/${ownId}`,
    fields: {
      groupId,
      userId: owner.id,
      role: 'member',
      leftAt: null,
      notifyMode: 'all',
      notifyRelevant: false,
      silencedTags: [],
    },
    filter: { userId: owner.id },
    change: { notifyMode: 'mentions', notifyRelevant: true, silencedTags: ['offtopic'] },
    allowed: { get: OWNER, list: OWNER, update: OWNER },
  }),
  readStates: (scenario) => ({
    path: `readStates/${scenario.ownId}`,
    fields: buildReadState(scenario),
    filter: { userId: scenario.owner.id },
    change: buildReadState(scenario, new Date(1.1e12)),
    allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER },
  }),
  channels: ({ group }) => ({
    path: `channels/${group.channelIds.jobs}`,
    fields: { groupId: group.id, name: 'jobs', archived: false },
    filter: { groupId: group.id },
    change: { archived: true },
    allowed: { get: MEMBERS, list: MEMBERS },
  }),
  messages: (scenario) => ({
    path: `messages/${scenario.messageId}`,
    fields: buildMessageDocument(scenario, scenario.messageId),
    filter: { groupId: scenario.groupId },
    change: { tags: ['sales'] },
    allowed: { get: MEMBERS, list: MEMBERS, create: OWNER },
  }),
  groupTags: ({ groupId }) => ({
    path: `groupTags/${groupId}_design`,
    fields: { groupId, tag: 'design', useCount: 1 },
    filter: { groupId },
    change: { useCount: 2 },
    allowed: { get: MEMBERS, list: MEMBERS },
  }),
  threadFollows: ({ messageId, owner }) => ({
    path: `threadFollows/${messageId}_${owner.id}`,
    fields: { userId: owner.id, messageId, createdAt: serverTimestamp() },
    filter: { userId: owner.id },
    change: { messageId: 'other' },
    allowed: { get: OWNER, list: OWNER, create: OWNER, delete: OWNER },
  }),
  blocks: ({ owner, member }) => ({
    path: `blocks/${member.id}_${owner.id}`,
    fields: { userId: owner.id, blockedId: member.id, blockedName: member.displayName },
    filter: { userId: owner.id },
    change: { blockedName: 'New Name' },
    allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  }),
  gigs: (scenario) => ({
    path: `gigs/${scenario.gigId}`,
    fields: buildGig(scenario, scenario.owner),
    filter: { groupId: scenario.groupId },
    change: { status: 'closed' },
    allowed: { get: MEMBERS, list: MEMBERS, create: OWNER, update: OWNER },
  }),
  gigInterests: (scenario) => ({
    path: `gigInterests/${scenario.gigId}_${scenario.owner.id}`,
    fields: buildGigInterest(scenario, scenario.owner),
    filter: { posterId: scenario.creator.id },
    change: { note: 'Edited' },
    allowed: { get: ['creator', 'owner'], list: ['creator'], create: OWNER, delete: OWNER },
  }),
  config: () => ({
    path: 'config/flags',
    fields: { threadFollow: false },
    filter: {},
    change: { threadFollow: true },
    allowed: { get: SIGNED_IN },
  }),
  ...Object.fromEntries(SERVER_COLLECTIONS.map((name) => [name, describeServerCollection(name)])),
};
