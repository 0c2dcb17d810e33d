import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { create } from 'zustand';
import type { UnreadScope } from '@domain/unread';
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

export function useUnreadByGroupId(): Record<string, GroupUnread> {
  return useUnreadStore(({ byGroupId }) => byGroupId);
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
