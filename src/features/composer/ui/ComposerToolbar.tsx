import { useMemo, type ReactNode } from 'react';
import { LIMITS } from '@domain/limits';
import { buildStemIndex, suggestTags } from '@domain/tagDirectory';
import { parseTags } from '@domain/tags';
import { useTagDirectory } from '@/features/tags';
import { Chip, ChipRow } from '@/shared/ui';
import type { Draft } from '../model/draftStore';
import { findTagCompletions, useMentionCompletions } from '../model/useCompletions';
import type { Insertion } from '../model/useComposer';
import { TagReach } from './TagReach';

const MAX_SUGGESTIONS = 4;

interface Props {
  groupId: string;
  draft: Draft;
  cursorIndex: number;
  /** Hidden while there are completions, which need the space. */
  channelPicker: ReactNode;
  onInsert: (insertion: Insertion) => void;
}

/** One row of fixed height, so that suggestions never move the messages above it. */
export function ComposerToolbar({ groupId, draft, cursorIndex, channelPicker, onInsert }: Props) {
  const { text } = draft;
  const { tags: directory } = useTagDirectory(groupId);
  const mentionCompletions = useMentionCompletions(groupId, draft, cursorIndex);
  const stemIndex = useMemo(() => buildStemIndex(directory), [directory]);
  const completions = [...findTagCompletions(text, cursorIndex, directory), ...mentionCompletions];
  const suggestions =
    completions.length > 0 ? [] : suggestTags(text, stemIndex).slice(0, MAX_SUGGESTIONS);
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
      {suggestions.map((tag) => (
        <Chip
          key={tag}
          kind="tinted"
          icon="add"
          label={`#${tag}`}
          aria-label={`Add suggested tag #${tag}`}
          onPress={() =>
            onInsert({ word: ` #${tag}`, start: text.trimEnd().length, end: text.length })
          }
        />
      ))}
      <TagReach groupId={groupId} tags={parseTags(text).slice(0, LIMITS.tagsPerMessage)} />
    </ChipRow>
  );
}
