import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { NoGroupsState, useJoinedGroups, type JoinedGroup } from '@/features/groups';
import { markGroupRead, useGroupsByActivity, useTotalUnread } from '@/features/unread';
import { useStackNavigation } from '@/shared/navigation/routes';
import {
  ActionButton,
  ActionSheet,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  LoadingState,
  ScreenFrame,
  Wordmark,
} from '@/shared/ui';
import { GroupRow } from './ui/GroupRow';

function GroupList({ groups }: { groups: JoinedGroup[] }) {
  return (
    <FlatList
      data={useGroupsByActivity(groups)}
      renderItem={({ item }) => <GroupRow group={item} />}
      contentContainerStyle={styles.list}
    />
  );
}

export function GroupListScreen() {
  const navigation = useStackNavigation();
  const groups = useJoinedGroups();
  const hasUnread = useTotalUnread('all') + useTotalUnread('relevant') > 0;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <ScreenFrame
      isRoot
      title={<Wordmark />}
      actions={
        hasUnread && (
          <ActionButton
            label="Mark all read"
            kind="plain"
            size="small"
            onPress={() => groups?.forEach(({ id }) => markGroupRead(id))}
          />
        )
      }
    >
      {groups === null && <LoadingState />}
      {groups?.length === 0 && <NoGroupsState />}
      {groups !== null && groups.length > 0 && (
        <>
          <GroupList groups={groups} />
          <FloatingButton
            icon="add"
            label="Create or join a group"
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      )}
      {isMenuOpen && (
        <ActionSheet
          title="Add a group"
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              icon: 'add-circle-outline',
              label: 'Create group',
              onPress: () => navigation.navigate('CreateGroup'),
            },
            {
              icon: 'link',
              label: 'Join by link',
              onPress: () => navigation.navigate('EnterInvite'),
            },
          ]}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: FLOATING_BUTTON_CLEARANCE } });
