import { maskCount } from '@domain/maskedCount';
import { queryMembers } from '../groups/membershipDocuments';
import { requireRole } from '../shared/access';
import { defineCallable } from '../shared/callable';
import { countDocuments } from '../shared/database';

/** Takes a single tag: a combined count would reveal a masked one by subtraction. */
export const getTagReach = defineCallable('getTagReach', async ({ groupId, tag }, caller) => {
  await requireRole(caller, groupId, 'member');
  const followers = queryMembers(groupId).where('interests', 'array-contains', tag);
  return { memberCount: maskCount(await countDocuments(followers)) };
});
