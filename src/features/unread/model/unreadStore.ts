import { orderBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { UnreadScope } from '@domain/unread';
import type { JoinedGroup } from '@/features/groups';
import { createGroupUnread, groupUnreadSchema, type GroupUnread } from './groupUnread';

export const unreadStateSchema = z.object({ byGroupId: z.record(z.string(), groupUnreadSchema) });

export const useUnreadStore = create<z.infer<typeof unreadStateSchema>>(() => ({ byGroupId: {} }));

const UNTRACKED_GROUP = createGroupUnread(0);

export function useGroupUnread<Value>(
  groupId: string,
  selector: (unread: GroupUnread) => Value,
): Value {
  return useUnreadStore(({ byGroupId }) => selector(byGroupId[groupId] ?? UNTRACKED_GROUP));
}

export function getUnreadByGroupId(): Record<string, GroupUnread> {
  return useUnreadStore.getState().byGroupId;
}

/** Most recently active first. The result keeps its identity until the order changes. */
export function useGroupsByActivity(groups: JoinedGroup[]): JoinedGroup[] {
  return useUnreadStore(
    useShallow(({ byGroupId }) => {
      const getLastActivity = ({ id, membership }: JoinedGroup) =>
        Math.max(byGroupId[id]?.lastMessage?.createdAt ?? 0, membership.joinedAt);
      return orderBy(groups, [getLastActivity], ['desc']);
    }),
  );
}

export function useTotalUnread(scope: UnreadScope): number {
  return useUnreadStore(({ byGroupId }) =>
    sumBy(Object.values(byGroupId), (unread) => unread[`${scope}Count`]),
  );
}

export function getReadAt(groupId: string, scope: UnreadScope): number {
  const { cursors } = useUnreadStore.getState().byGroupId[groupId] ?? UNTRACKED_GROUP;
  return cursors[`${scope}ReadAt`];
}
