import type { EventGroup } from '@domain/contracts/apps';
import { parseDocument } from '@domain/documents';
import { groupSchema, hasRole, membershipSchema, type Group } from '@domain/group';
import { findActiveInviteCode } from '../invites/links';
import { getMembershipRef, requireRole } from '../shared/access';
import { defineCallable, type Caller } from '../shared/callable';
import { collections, parseOptionalDocument } from '../shared/database';

async function describeGroup({ id, name, roleLabel }: Group, caller: Caller): Promise<EventGroup> {
  const membership = parseOptionalDocument(
    membershipSchema,
    await getMembershipRef(id, caller.userId).get(),
  );
  const role = membership?.leftAt === null ? membership.role : null;
  const inviteCode =
    role !== null && hasRole(role, 'admin') ? await findActiveInviteCode(id) : null;
  return { id, name, roleLabel, role, inviteCode };
}

/** `groupId` may be the event group or one of its sub-groups. `event` is null if it was deleted. */
export const getEvent = defineCallable('getEvent', async ({ groupId }, caller) => {
  const { group } = await requireRole(caller, groupId, 'member');
  const eventId = group.parentGroupId ?? groupId;
  const [eventSnapshot, subGroups] = await Promise.all([
    collections.groups.doc(eventId).get(),
    collections.groups.where('parentGroupId', '==', eventId).where('deletedAt', '==', null).get(),
  ]);
  const event = parseOptionalDocument(groupSchema, eventSnapshot);
  return {
    event: event?.deletedAt === null ? await describeGroup(event, caller) : null,
    subGroups: await Promise.all(
      subGroups.docs
        .map((document) => parseDocument(groupSchema, document))
        .sort((first, second) => first.createdAt - second.createdAt)
        .map((subGroup) => describeGroup(subGroup, caller)),
    ),
  };
});
