import type { JoinedGroup } from '@/features/groups';
import { callFunction } from '@/shared/api/callables';
import { useAction } from '@/shared/hooks/useAction';
import { useStackNavigation } from '@/shared/navigation/routes';
import { OptionRow, requestConfirmation, Spinner } from '@/shared/ui';

/** The shell closes the group's screens once the membership or the group is gone. */
export function ExitOptions({ group }: { group: JoinedGroup }) {
  const navigation = useStackNavigation();
  const params = { groupId: group.id };
  const isCreator = group.membership.role === 'creator';
  const leaveGroup = useAction(() => callFunction('leaveGroup', params));
  const deleteGroup = useAction(() => callFunction('deleteGroup', params));

  function explainTransfer() {
    requestConfirmation({
      title: 'Transfer the group first',
      text: 'A group needs a creator. Make another member the creator, or delete the group.',
      confirmLabel: 'Choose a member',
      onConfirm: () => navigation.navigate('Members', params),
    });
  }

  function confirmLeaving() {
    requestConfirmation({
      title: `Leave ${group.name}?`,
      text: "You'll need an invite link to come back.",
      confirmLabel: 'Leave',
      isDestructive: true,
      onConfirm: leaveGroup.runAction,
    });
  }

  function confirmDeletion() {
    requestConfirmation({
      title: `Delete ${group.name}?`,
      text: "It disappears for every member, and its invite links stop working. You can't undo this.",
      confirmLabel: 'Delete for everyone',
      isDestructive: true,
      onConfirm: deleteGroup.runAction,
    });
  }

  return (
    <>
      <OptionRow
        isDestructive
        icon="exit-outline"
        title="Leave group"
        trailing={leaveGroup.isPending ? <Spinner /> : undefined}
        onPress={isCreator ? explainTransfer : confirmLeaving}
      />
      {isCreator && (
        <OptionRow
          isDestructive
          icon="trash-outline"
          title="Delete group"
          trailing={deleteGroup.isPending ? <Spinner /> : undefined}
          onPress={confirmDeletion}
        />
      )}
    </>
  );
}
