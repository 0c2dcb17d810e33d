import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NoGroupsState, useJoinedGroups } from '@/features/groups';
import { useProfile } from '@/features/profile';
import { InterestsSheet, PopularTags } from '@/features/tags';
import { GUTTER } from '@/shared/theme';
import { ActionButton, EmptyState, LoadingState, ScreenFrame } from '@/shared/ui';
import { DigestList } from './ui/DigestList';

function RelevantContent({ onEditInterests }: { onEditInterests: () => void }) {
  const groups = useJoinedGroups();
  const { interests } = useProfile();
  if (groups === null) return <LoadingState />;
  if (!groups[0]) return <NoGroupsState />;
  if (interests.length > 0) return <DigestList groups={groups} onEditInterests={onEditInterests} />;
  return (
    <ScrollView contentContainerStyle={styles.prompt}>
      <EmptyState
        icon="sparkles-outline"
        title="Add some interests"
        text="Follow a few tags, and their messages from all your groups gather here."
      >
        <ActionButton label="Add interests" onPress={onEditInterests} />
      </EmptyState>
      <PopularTags group={groups[0]} />
    </ScrollView>
  );
}

export function RelevantScreen() {
  const [isEditing, setIsEditing] = useState(false);
  // Unlike focus, this stays true under a pushed screen, so going back keeps the scroll position.
  // Selecting another tab unmounts the list and ends its listeners.
  const isSelectedTab = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'Relevant',
  );
  return (
    <ScreenFrame isRoot title="Relevant">
      {isSelectedTab && <RelevantContent onEditInterests={() => setIsEditing(true)} />}
      {isEditing && <InterestsSheet onClose={() => setIsEditing(false)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ prompt: { flexGrow: 1, padding: GUTTER } });
