import { useStackNavigation } from '@/shared/navigation/routes';
import { ActionButton, EmptyState } from '@/shared/ui';

export function NoGroupsState() {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="people-outline"
      title="You're in no groups yet"
      text="Start one of your own, or join with an invite that someone sent you."
    >
      <ActionButton
        label="Create group"
        icon="add"
        onPress={() => navigation.navigate('CreateGroup')}
      />
      <ActionButton
        label="Join by link"
        icon="link"
        kind="outlined"
        onPress={() => navigation.navigate('EnterInvite')}
      />
    </EmptyState>
  );
}
