import { useState } from 'react';
import { markMentions, type Mention } from '@domain/mentions';
import { validateMessageLimits, type MessageInput } from '@domain/message';
import { useMessaging } from '@/features/messages';
import { showToast } from '@/shared/ui';
import { reportError } from '@/shared/utils/reportError';
import { EMPTY_DRAFT, getDraft, getDraftKey, saveDraft, useDraft } from './draftStore';
import { findEditEnd } from './findEditEnd';

/** Replaces the draft's text from `start` to `end` with `word`. */
export interface Insertion {
  word: string;
  start: number;
  end: number;
  mention?: Mention;
}

export interface ComposerOptions extends Pick<MessageInput, 'groupId' | 'channelId' | 'parentId'> {
  onQueued?: (input: MessageInput) => void;
}

export function useComposer({ groupId, channelId, parentId, onQueued }: ComposerOptions) {
  const messaging = useMessaging();
  const draftKey = getDraftKey(groupId, parentId);
  const draft = useDraft(draftKey);
  const [cursorIndex, setCursorIndex] = useState(draft.text.length);
  // Set only after an insertion: a permanently controlled selection breaks typing on Android.
  const [forcedSelection, setForcedSelection] = useState<{ start: number; end: number }>();

  const { text: messageText, userIds: mentions } = markMentions(draft.text.trim(), draft.mentions);
  const limitError = validateMessageLimits(messageText, mentions);

  function insertWord({ word, start, end, mention }: Insertion) {
    const textBeforeCursor = `${draft.text.slice(0, start)}${word} `;
    saveDraft(draftKey, {
      text: textBeforeCursor + draft.text.slice(end).replace(/^ /, ''),
      mentions: mention ? [mention, ...draft.mentions] : draft.mentions,
    });
    setCursorIndex(textBeforeCursor.length);
    setForcedSelection({ start: textBeforeCursor.length, end: textBeforeCursor.length });
  }

  async function sendDraft() {
    // A second tap can arrive before the cleared draft has rendered.
    if (getDraft(draftKey) !== draft) return;
    const input = { groupId, channelId, parentId, text: messageText, mentions };
    saveDraft(draftKey, EMPTY_DRAFT);
    try {
      await messaging.sendMessage(input);
    } catch (error) {
      saveDraft(draftKey, { ...draft, text: draft.text + getDraft(draftKey).text });
      showToast("Couldn't save your message. Free some storage and send it again.");
      return reportError(error);
    }
    onQueued?.(input);
  }

  return {
    draft,
    cursorIndex,
    forcedSelection,
    limitError,
    messageLength: messageText.length,
    canSend: messageText.trim() !== '' && limitError === null,
    insertWord,
    sendDraft,
    changeText(text: string) {
      saveDraft(draftKey, { ...draft, text });
      // The selection event comes separately, and after a paste it may not come at all.
      setCursorIndex(findEditEnd(draft.text, text));
      setForcedSelection(undefined);
    },
    moveCursor(index: number) {
      setCursorIndex(index);
      setForcedSelection(undefined);
    },
  };
}
