import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getRelevantFeed } from '@domain/feed';
import { FeedView } from '@/features/feed';
import type { JoinedGroup } from '@/features/groups';
import {
  InterestFilter,
  InterestHints,
  InterestsSheet,
  PopularTags,
  useInterestFilter,
  useTagCompletion,
} from '@/features/tags';
import { NewlyTaggedStrip } from '@/features/unread';
import { GUTTER } from '@/shared/theme';
import { ActionButton, Column, ThemedText } from '@/shared/ui';
import { CaughtUpMarker } from './CaughtUpMarker';

interface PromptProps {
  group: JoinedGroup;
  title: string;
  onEdit: () => void;
}

function InterestPrompt({ group, title, onEdit }: PromptProps) {
  return (
    <Column gap={12} style={styles.prompt}>
      <Column gap={4}>
        <ThemedText role="heading" variant="header">
          {title}
        </ThemedText>
        <ThemedText color="muted">
          Relevant collects every message with a tag that you follow, from all channels and threads.
        </ThemedText>
      </Column>
      <InterestHints groupId={group.id} />
      <PopularTags group={group} />
      <ActionButton
        label="Type your own interests"
        kind="plain"
        icon="create-outline"
        onPress={onEdit}
      />
    </Column>
  );
}

export function GroupRelevantTab({ group }: { group: JoinedGroup }) {
  const filter = useInterestFilter();
  const [isEditing, setIsEditing] = useState(false);
  const getSuggestions = useTagCompletion(group.id, isEditing);
  const openEditor = () => setIsEditing(true);
  const feed = getRelevantFeed(group.id, filter.activeTags);
  const { selectedTag } = filter;
  return (
    <>
      {feed ? (
        <>
          <InterestFilter filter={filter} onEdit={openEditor} />
          <NewlyTaggedStrip groupId={group.id} />
          <FeedView
            group={group}
            feed={feed}
            openAt="relevant"
            endMarker={<CaughtUpMarker groupId={group.id} />}
            readScope={selectedTag === null ? 'relevant' : undefined}
            emptyState={
              <InterestPrompt
                group={group}
                title={
                  selectedTag === null
                    ? 'Nothing matches yet'
                    : `Nothing tagged #${selectedTag} yet`
                }
                onEdit={openEditor}
              />
            }
          />
        </>
      ) : (
        <ScrollView>
          <InterestPrompt group={group} title="Add some interests" onEdit={openEditor} />
        </ScrollView>
      )}
      {isEditing && (
        <InterestsSheet getSuggestions={getSuggestions} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ prompt: { padding: GUTTER } });
