import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '@/features/profile';
import { Chip, ChipRow, Column, IconButton, Row } from '@/shared/ui';

/** The interest to which a feed is narrowed. It resets if that interest is removed. */
export function useInterestFilter() {
  const { interests } = useProfile();
  const [chosenTag, selectTag] = useState<string | null>(null);
  const selectedTag = chosenTag !== null && interests.includes(chosenTag) ? chosenTag : null;
  return {
    interests,
    selectedTag,
    selectTag,
    activeTags: selectedTag === null ? interests : [selectedTag],
  };
}

interface Props {
  filter: ReturnType<typeof useInterestFilter>;
  onEdit: () => void;
}

export function InterestFilter({ filter: { interests, selectedTag, selectTag }, onEdit }: Props) {
  return (
    <Row gap={0} style={styles.row}>
      <Column fill>
        <ChipRow role="radiogroup" aria-label="Interests">
          {[null, ...interests].map((tag) => (
            <Chip
              key={tag ?? ''}
              role="radio"
              aria-checked={tag === selectedTag}
              label={tag === null ? 'All interests' : `#${tag}`}
              kind={tag === selectedTag ? 'tinted' : 'outlined'}
              onPress={() => selectTag(tag)}
            />
          ))}
        </ChipRow>
      </Column>
      <IconButton icon="options-outline" label="Edit interests" onPress={onEdit} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: 6 } });
