import { useState } from 'react';
import { validateMessageLimits, type MessageInput } from '@domain/message';
import { useMessaging } from '@/features/messages';
import {
  insertIntoDraft,
  prepareContent,
  queueDraft,
  type Destination,
  type Insertion,
} from './composerCommands';
import { getDraft, getDraftKey, saveDraft, useDraft } from './draftStore';
import { findEditEnd } from './findEditEnd';

export interface ComposerOptions extends Destination {
  onQueued?: (input: MessageInput) => void;
}

export function useComposer({ groupId, channelId, parentId, onQueued }: ComposerOptions) {
  const messaging = useMessaging();
  const draftKey = getDraftKey(groupId, parentId);
  const draft = useDraft(draftKey);
  const [cursorIndex, setCursorIndex] = useState(draft.text.length);
  // Set only after an insertion: a permanently controlled selection breaks typing on Android.
  const [forcedSelection, setForcedSelection] = useState<{ start: number; end: number }>();

  function moveCursor(index: number) {
    setCursorIndex(index);
    setForcedSelection(undefined);
  }

  function changeText(text: string) {
    const previousDraft = getDraft(draftKey);
    saveDraft(draftKey, { ...previousDraft, text });
    // The selection event comes separately, and after a paste it may not come at all.
    moveCursor(findEditEnd(previousDraft.text, text));
  }

  function insertWord(insertion: Insertion) {
    const index = insertIntoDraft(draftKey, insertion);
    setCursorIndex(index);
    setForcedSelection({ start: index, end: index });
  }

  async function sendDraft() {
    const input = await queueDraft(messaging, { groupId, channelId, parentId });
    if (input) onQueued?.(input);
  }

  const content = prepareContent(draft);
  const limitError = validateMessageLimits(content.text, content.mentions);
  return {
    draft,
    cursorIndex,
    forcedSelection,
    limitError,
    messageLength: content.text.length,
    canSend: content.text !== '' && limitError === null,
    moveCursor,
    changeText,
    insertWord,
    sendDraft,
  };
}
