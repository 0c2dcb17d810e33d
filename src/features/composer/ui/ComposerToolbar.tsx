import { useMemo, type ReactNode } from 'react';
import { LIMITS } from '@domain/limits';
import { findMentionAtCursor } from '@domain/mentions';
import { buildStemIndex, findHashWordAtCursor, suggestTags } from '@domain/tagDirectory';
import { parseTags } from '@domain/tags';
import { useTagDirectory } from '@/features/tags';
import { Chip, ChipRow } from '@/shared/ui';
import type { Insertion } from '../model/composerCommands';
import { useDraft, useSettledText } from '../model/draftStore';
import { findTagCompletions, useMentionCompletions } from '../model/useCompletions';
import { ReachPill } from './ReachPill';

const MAX_SUGGESTIONS = 4;

interface Props {
  groupId: string;
  draftKey: string;
  /** False for a member who only reads, and so needs no tag directory. */
  isWriting: boolean;
  /** Hidden while there are completions, which need the space. */
  channelPicker: ReactNode;
  onInsert: (insertion: Insertion) => void;
}

/** One row of fixed height, so that suggestions never move the messages above it. */
export function ComposerToolbar({ groupId, draftKey, isWriting, channelPicker, onInsert }: Props) {
  const settledText = useSettledText(draftKey);
  const hashWord = useDraft(draftKey, ({ text, cursorIndex }) =>
    findHashWordAtCursor(text, cursorIndex),
  );
  const mentionSearch = useDraft(draftKey, ({ text, cursorIndex, mentions }) =>
    findMentionAtCursor(text, cursorIndex, mentions),
  );
  const { tags: directory } = useTagDirectory(groupId, isWriting ? 'live' : 'off');
  const mentionCompletions = useMentionCompletions(groupId, mentionSearch);
  const stemIndex = useMemo(() => buildStemIndex(directory), [directory]);
  const completions = [...findTagCompletions(hashWord, directory), ...mentionCompletions];
  const suggestions = completions.length > 0 ? [] : suggestTags(settledText, stemIndex);
  const draftTags = parseTags(settledText).slice(0, LIMITS.tagsPerMessage);
  return (
    <ChipRow>
      {completions.length === 0 && channelPicker}
      {completions.map((insertion) => (
        <Chip
          key={insertion.mention?.userId ?? insertion.word}
          kind="tinted"
          label={insertion.word}
          aria-label={`Insert ${insertion.word}`}
          onPress={() => onInsert(insertion)}
        />
      ))}
      {suggestions.slice(0, MAX_SUGGESTIONS).map((tag) => (
        <Chip
          key={tag}
          kind="tinted"
          icon="add"
          label={`#${tag}`}
          aria-label={`Add suggested tag #${tag}`}
          onPress={() => onInsert({ word: `#${tag}` })}
        />
      ))}
      {draftTags.map((tag) => (
        <ReachPill key={tag} groupId={groupId} tag={tag} />
      ))}
    </ChipRow>
  );
}
