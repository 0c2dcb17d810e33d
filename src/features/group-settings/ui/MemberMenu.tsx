import type { MemberSummary } from '@domain/group';
import type { JoinedGroup } from '@/features/groups';
import { callFunction, refreshCallable } from '@/shared/api/callables';
import { useAction } from '@/shared/hooks/useAction';
import { ActionSheet, requestConfirmation } from '@/shared/ui';

interface Props {
  group: JoinedGroup;
  member: MemberSummary;
  onClose: () => void;
}

export function MemberMenu({ group, member, onClose }: Props) {
  const target = { groupId: group.id, userId: member.userId };
  const isAdmin = member.role === 'admin';
  const { runAction: changeMember } = useAction(async (sendRequest: () => Promise<unknown>) => {
    await sendRequest();
    await refreshCallable('listMembers');
  });

  function toggleAdmin() {
    changeMember(() =>
      callFunction('setMemberRole', { ...target, role: isAdmin ? 'member' : 'admin' }),
    );
  }

  function confirmTransfer() {
    requestConfirmation({
      title: `Make ${member.displayName} the creator?`,
      text: "They will own the group and you will be an admin. You can't take it back yourself.",
      confirmLabel: 'Transfer group',
      onConfirm: () => changeMember(() => callFunction('transferGroup', target)),
    });
  }

  function confirmRemoval() {
    requestConfirmation({
      title: `Remove ${member.displayName}?`,
      text: 'Their messages stay. They can come back only with a link made after now.',
      confirmLabel: 'Remove member',
      isDestructive: true,
      onConfirm: () => changeMember(() => callFunction('removeMember', target)),
    });
  }

  return (
    <ActionSheet
      title={member.displayName}
      onClose={onClose}
      actions={[
        {
          icon: 'shield-outline',
          label: isAdmin ? 'Remove as admin' : 'Make admin',
          onPress: toggleAdmin,
        },
        group.membership.role === 'creator' && {
          icon: 'key-outline',
          label: 'Make creator',
          onPress: confirmTransfer,
        },
        {
          icon: 'person-remove-outline',
          label: 'Remove from group',
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}
