import { omit, union } from 'es-toolkit';
import { z } from 'zod';
import { create } from 'zustand';
import { groupTagSchema } from '@domain/tagDirectory';
import { subscribeToGroupRemoval } from '@/features/groups';
import type { UserSession } from '@/shared/session/UserSession';
import { persistStore } from '@/shared/storage/persistStore';

const MAX_STORED_DIRECTORIES = 10;

const directorySchema = z.object({
  groupId: z.string(),
  popular: z.array(groupTagSchema).optional(),
  /** When `popular` was fetched, in milliseconds. */
  fetchedAtMs: z.number().optional(),
  recent: z.array(groupTagSchema).optional(),
});

const tagStateSchema = z.object({
  /** Most recently updated first. */
  directories: z.array(directorySchema),
  dismissedHintsByGroupId: z.record(z.string(), z.array(z.string())),
});

export const useTagStore = create<z.infer<typeof tagStateSchema>>(() => ({
  directories: [],
  dismissedHintsByGroupId: {},
}));

export async function restoreTagDirectories(session: UserSession): Promise<void> {
  await persistStore(session, 'tags', useTagStore, tagStateSchema);
  session.addCleanup(
    subscribeToGroupRemoval((groupId) =>
      useTagStore.setState((state) => ({
        directories: state.directories.filter((directory) => directory.groupId !== groupId),
        dismissedHintsByGroupId: omit(state.dismissedHintsByGroupId, [groupId]),
      })),
    ),
  );
}

export function updateDirectory(update: z.infer<typeof directorySchema>): void {
  useTagStore.setState(({ directories }) => {
    const current = directories.find(({ groupId }) => groupId === update.groupId);
    const others = directories.filter((directory) => directory !== current);
    return { directories: [{ ...current, ...update }, ...others].slice(0, MAX_STORED_DIRECTORIES) };
  });
}

export function dismissHints(groupId: string, tags: string[]): void {
  useTagStore.setState(({ dismissedHintsByGroupId: dismissed }) => ({
    dismissedHintsByGroupId: { ...dismissed, [groupId]: union(dismissed[groupId] ?? [], tags) },
  }));
}
