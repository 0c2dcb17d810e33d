import { z } from 'zod';
import { create } from 'zustand';
import { channelSchema, groupSchema, hasRole, membershipSchema } from '@domain/group';
import type { Unsubscribe } from '@/shared/services/observer';
import type { UserSession } from '@/shared/session/UserSession';

const joinedGroupSchema = groupSchema.extend({ membership: membershipSchema });
export type JoinedGroup = z.infer<typeof joinedGroupSchema>;

export const groupsStateSchema = z.object({
  /** Null until the server has answered for the first time on this device. */
  groups: z.array(joinedGroupSchema).nullable(),
  channelsByGroupId: z.record(z.string(), z.array(channelSchema)),
});

export const useGroupsStore = create<z.infer<typeof groupsStateSchema>>(() => ({
  groups: null,
  channelsByGroupId: {},
}));

export function useJoinedGroups(): JoinedGroup[] | null {
  return useGroupsStore(({ groups }) => groups);
}

export function useJoinedGroup(groupId: string): JoinedGroup | undefined {
  return useGroupsStore(({ groups }) => groups?.find(({ id }) => id === groupId));
}

export function isJoinedGroup(groupId: string): boolean {
  return useGroupsStore.getState().groups?.some(({ id }) => id === groupId) ?? false;
}

export function isGroupAdmin(group: JoinedGroup): boolean {
  return hasRole(group.membership.role, 'admin');
}

export function observeGroups(
  session: UserSession,
  listener: (groups: JoinedGroup[]) => void,
): void {
  session.observeStore(useGroupsStore, ({ groups }) => listener(groups ?? []));
}

/** Fires when the user leaves or is removed from a group, or the group is deleted. */
export function subscribeToGroupRemoval(listener: (groupId: string) => void): Unsubscribe {
  return useGroupsStore.subscribe(({ groups }, previousState) => {
    if (groups === null) return;
    for (const { id } of previousState.groups ?? []) {
      if (!groups.some((group) => group.id === id)) listener(id);
    }
  });
}
