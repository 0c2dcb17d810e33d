import { omit, omitBy } from 'es-toolkit';
import { z } from 'zod';
import { create } from 'zustand';
import { mentionSchema } from '@domain/mentions';
import { subscribeToGroupRemoval } from '@/features/groups';
import type { UserSession } from '@/shared/session/UserSession';
import { persistStore } from '@/shared/storage/persistStore';

const draftSchema = z.object({ text: z.string(), mentions: z.array(mentionSchema) });
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { text: '', mentions: [] };

const draftsSchema = z.record(z.string(), draftSchema.optional());

const useDraftStore = create<z.infer<typeof draftsSchema>>(() => ({}));

/** A group has one draft, and each of its threads another. */
export function getDraftKey(groupId: string, parentId: string | null): string {
  return `${groupId}/${parentId ?? ''}`;
}

export async function restoreDrafts(session: UserSession): Promise<void> {
  await persistStore(session, 'drafts', useDraftStore, draftsSchema);
  session.addCleanup(
    subscribeToGroupRemoval((groupId) => {
      const keyPrefix = getDraftKey(groupId, null);
      useDraftStore.setState(
        (drafts) => omitBy(drafts, (_, key) => key.startsWith(keyPrefix)),
        true,
      );
    }),
  );
}

export function useDraft(draftKey: string): Draft {
  return useDraftStore((drafts) => drafts[draftKey] ?? EMPTY_DRAFT);
}

export function getDraft(draftKey: string): Draft {
  return useDraftStore.getState()[draftKey] ?? EMPTY_DRAFT;
}

export function saveDraft(draftKey: string, draft: Draft): void {
  useDraftStore.setState(
    (drafts) => (draft.text === '' ? omit(drafts, [draftKey]) : { ...drafts, [draftKey]: draft }),
    true,
  );
}
