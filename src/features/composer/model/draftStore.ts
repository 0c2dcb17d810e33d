import { debounce, omit, omitBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { mentionSchema } from '@domain/mentions';
import { subscribeToGroupRemoval } from '@/features/groups';
import { TYPING_PAUSE_MS } from '@/shared/hooks/useDebouncedValue';
import type { UserSession } from '@/shared/session/UserSession';
import { persistStore } from '@/shared/storage/persistStore';

const draftSchema = z.object({
  text: z.string(),
  mentions: z.array(mentionSchema),
  cursorIndex: z.int().default(0),
});
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { text: '', mentions: [], cursorIndex: 0 };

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

/** The selected values are compared shallowly. */
export function useDraft<Value>(draftKey: string, selector: (draft: Draft) => Value): Value {
  return useDraftStore(useShallow((drafts) => selector(drafts[draftKey] ?? EMPTY_DRAFT)));
}

/** The draft's text as of the last pause in typing. Keystrokes before it cause no render. */
export function useSettledText(draftKey: string): string {
  const [text, setText] = useState(getDraft(draftKey).text);
  useEffect(() => {
    const updateText = debounce(() => setText(getDraft(draftKey).text), TYPING_PAUSE_MS);
    const unsubscribe = useDraftStore.subscribe(updateText);
    return () => {
      unsubscribe();
      updateText.cancel();
    };
  }, [draftKey]);
  return text;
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
