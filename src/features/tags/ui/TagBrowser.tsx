import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { tagKey } from '@domain/tags';
import { GUTTER } from '@/shared/theme';
import {
  Column,
  EmptyState,
  LoadingState,
  QueryFallback,
  SearchField,
  SectionHeading,
} from '@/shared/ui';
import { useTagDirectory, useTagSearch } from '../model/useTagDirectory';
import { InterestToggles } from './InterestToggles';

const TOP_TAG_COUNT = 12;
const RECENT_TAG_COUNT = 8;

function TagSections({ groupId, prefix }: { groupId: string; prefix: string }) {
  const { tags, recentTags, isLoaded, query } = useTagDirectory(groupId);
  const { matches, isSearching } = useTagSearch(groupId, tags, prefix);

  if (!isLoaded) return <QueryFallback query={query} />;
  if (tags.length === 0) {
    return (
      <EmptyState
        icon="pricetags-outline"
        title="No tags here yet"
        text="Write a #word in a message to start the first one."
      />
    );
  }
  if (matches.length === 0 && isSearching) return <LoadingState />;
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={`No tag starts with “${prefix}”`}
        text="Try fewer letters or another word."
      />
    );
  }
  if (prefix !== '') return <InterestToggles tags={matches} />;
  return (
    <>
      <SectionHeading>Most used</SectionHeading>
      <InterestToggles tags={tags.slice(0, TOP_TAG_COUNT)} />
      {tags.length > TOP_TAG_COUNT && (
        <>
          <SectionHeading>Recently used</SectionHeading>
          <InterestToggles tags={recentTags.slice(0, RECENT_TAG_COUNT)} />
          <SectionHeading>More tags</SectionHeading>
          <InterestToggles tags={tags.slice(TOP_TAG_COUNT)} />
        </>
      )}
    </>
  );
}

/** The searchable tag directory of a group. */
export function TagBrowser({ groupId, intro }: { groupId: string; intro: ReactNode }) {
  const [search, setSearch] = useState('');
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Column gap={8} style={styles.intro}>
        {intro}
      </Column>
      <SearchField label="Search tags" value={search} onChange={setSearch} />
      <Column gap={4} style={styles.sections}>
        <TagSections groupId={groupId} prefix={tagKey(search.trim().replace(/\s+/g, '_'))} />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 24 },
  intro: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  sections: { flexGrow: 1, paddingHorizontal: GUTTER },
});
