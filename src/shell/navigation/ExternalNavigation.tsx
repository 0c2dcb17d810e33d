import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { subscribeToGroupRemoval } from '@/features/groups';
import { clearPendingInvite, usePendingInviteCode } from '@/features/invites';
import { useStackNavigation } from '@/shared/navigation/routes';
import { showToast } from '@/shared/ui';

/** Navigation that is caused by events outside the screens. */
export function ExternalNavigation() {
  const navigation = useStackNavigation();
  const inviteCode = usePendingInviteCode();

  useEffect(() => {
    if (inviteCode === null) return;
    navigation.navigate('InvitePreview', { code: inviteCode });
    clearPendingInvite();
  }, [navigation, inviteCode]);

  useEffect(
    () =>
      subscribeToGroupRemoval((groupId) => {
        const { routes } = navigation.getState();
        if (
          !routes.some(({ params }) => params && 'groupId' in params && params.groupId === groupId)
        )
          return;
        navigation.dispatch(StackActions.popToTop());
        showToast("You're no longer in that group");
      }),
    [navigation],
  );

  return null;
}
