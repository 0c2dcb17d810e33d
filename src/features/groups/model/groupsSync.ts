import { replaceEqualDeep } from '@tanstack/react-query';
import { pick } from 'es-toolkit';
import type { Group, Membership } from '@domain/group';
import type { Unsubscribe } from '@/shared/services/observer';
import type { UserSession } from '@/shared/session/UserSession';
import { persistStore } from '@/shared/storage/persistStore';
import { reportError } from '@/shared/utils/reportError';
import { subscribeToGroup, subscribeToMemberships } from '../api/groupDocuments';
import { groupsStateSchema, useGroupsStore } from './groupsStore';

export function restoreGroups(session: UserSession): Promise<void> {
  return persistStore(session, 'groups', useGroupsStore, groupsStateSchema);
}

/** Start this after every `subscribeToGroupRemoval`, so that no removal goes unobserved. */
export function startGroupsSync(session: UserSession): void {
  // A null value is a group that was deleted. A missing key is a group that is still loading.
  const groupsById = new Map<string, Group | null>(
    useGroupsStore.getState().groups?.map((group) => [group.id, group]),
  );
  const subscriptions = new Map<string, Unsubscribe>();
  let memberships: Membership[] = [];

  function publishGroups() {
    const state = useGroupsStore.getState();
    const isLoading = memberships.some(({ groupId }) => !groupsById.has(groupId));
    if (isLoading && state.groups === null) return;
    const groups = memberships.flatMap((membership) => {
      const group = groupsById.get(membership.groupId);
      return group?.deletedAt === null ? { ...group, membership } : [];
    });
    const channelsByGroupId = pick(
      state.channelsByGroupId,
      groups.map(({ id }) => id),
    );
    useGroupsStore.setState(replaceEqualDeep(state, { groups, channelsByGroupId }));
  }

  function watchGroup(groupId: string) {
    function setGroup(group: Group | null) {
      groupsById.set(groupId, group);
      publishGroups();
    }

    subscriptions.set(groupId, subscribeToGroup(groupId, { next: setGroup, error: reportError }));
  }

  function watchOnly(groupIds: string[]) {
    for (const [groupId, unsubscribe] of subscriptions) {
      if (groupIds.includes(groupId)) continue;
      unsubscribe();
      subscriptions.delete(groupId);
      groupsById.delete(groupId);
    }
    groupIds.filter((groupId) => !subscriptions.has(groupId)).forEach(watchGroup);
  }

  session.addCleanup(() => watchOnly([]));
  session.addCleanup(
    subscribeToMemberships(session.userId, {
      next(currentMemberships) {
        memberships = currentMemberships;
        watchOnly(memberships.map(({ groupId }) => groupId));
        publishGroups();
      },
      error: reportError,
    }),
  );
}
