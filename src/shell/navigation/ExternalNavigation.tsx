import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { subscribeToGroupRemoval } from '@/features/groups';
import { clearPendingInvite, usePendingInviteCode } from '@/features/invites';
import { useAlertRouting } from '@/features/notifications';
import { getRouteGroupId, navigationRef } from '@/shared/navigation/routes';
import { showToast } from '@/shared/ui';

/** Navigation that is caused by events outside the screens. */
export function ExternalNavigation() {
  const inviteCode = usePendingInviteCode();
  useAlertRouting();

  useEffect(() => {
    if (inviteCode === null) return;
    navigationRef.navigate('InvitePreview', { code: inviteCode });
    clearPendingInvite();
  }, [inviteCode]);

  useEffect(
    () =>
      subscribeToGroupRemoval((groupId) => {
        const routes = navigationRef.getRootState()?.routes ?? [];
        if (!routes.some((route) => getRouteGroupId(route) === groupId)) return;
        navigationRef.dispatch(StackActions.popToTop());
        showToast("You're no longer in that group");
      }),
    [],
  );

  return null;
}
