import { markMentions, type Mention } from '@domain/mentions';
import { validateMessageLimits, type MessageInput } from '@domain/message';
import type { MessagingClient } from '@/features/messages';
import { showToast } from '@/shared/ui';
import { reportError } from '@/shared/utils/reportError';
import { EMPTY_DRAFT, getDraft, getDraftKey, saveDraft, type Draft } from './draftStore';
import { findEditEnd } from './findEditEnd';

// These read the draft from its store, so the handlers that call them survive a keystroke.

export type Destination = Pick<MessageInput, 'groupId' | 'channelId' | 'parentId'>;

export interface Insertion {
  word: string;
  /** The part of the draft to replace. Without it, `word` is appended. */
  span?: { start: number; end: number };
  mention?: Mention;
}

function prepareContent(draft: Draft): Pick<MessageInput, 'text' | 'mentions'> {
  const { text, userIds } = markMentions(draft.text, draft.mentions);
  return { text: text.trim(), mentions: userIds };
}

export function inspectDraft(draft: Draft): { length: number; limitError: string | null } {
  const { text, mentions } = prepareContent(draft);
  return { length: text.length, limitError: validateMessageLimits(text, mentions) };
}

export function changeDraftText(draftKey: string, text: string): void {
  const draft = getDraft(draftKey);
  // The selection event comes separately, and after a paste it may not come at all.
  saveDraft(draftKey, { ...draft, text, cursorIndex: findEditEnd(draft.text, text) });
}

export function moveDraftCursor(draftKey: string, cursorIndex: number): void {
  const draft = getDraft(draftKey);
  if (cursorIndex !== draft.cursorIndex) saveDraft(draftKey, { ...draft, cursorIndex });
}

/** Returns the cursor index after the inserted word. */
export function insertIntoDraft(draftKey: string, { word, span, mention }: Insertion): number {
  const { text, mentions } = getDraft(draftKey);
  const head = `${span ? text.slice(0, span.start) : `${text.trimEnd()} `}${word} `;
  const tail = span ? text.slice(span.end).replace(/^ /, '') : '';
  saveDraft(draftKey, {
    text: head + tail,
    mentions: mention ? [mention, ...mentions] : mentions,
    cursorIndex: head.length,
  });
  return head.length;
}

/** Returns what was queued. If the queue cannot store it, the draft is restored. */
export async function queueDraft(
  messaging: MessagingClient,
  destination: Destination,
): Promise<MessageInput | null> {
  const draftKey = getDraftKey(destination.groupId, destination.parentId);
  const draft = getDraft(draftKey);
  // A second tap can arrive before the cleared draft has rendered.
  if (draft === EMPTY_DRAFT) return null;
  const input = { ...destination, ...prepareContent(draft) };
  saveDraft(draftKey, EMPTY_DRAFT);
  try {
    await messaging.sendMessage(input);
    return input;
  } catch (error) {
    saveDraft(draftKey, { ...draft, text: draft.text + getDraft(draftKey).text });
    showToast("Couldn't save your message. Free some storage and send it again.");
    reportError(error);
    return null;
  }
}
