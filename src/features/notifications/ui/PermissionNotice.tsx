import { useQuery } from '@tanstack/react-query';
import { useAction } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/services/ServicesContext';
import { ActionButton, Notice } from '@/shared/ui';

export function PermissionNotice() {
  const { push } = useServices();
  const openSettings = useAction(() => push.openSystemSettings());
  // Refetched whenever the app returns to the foreground.
  const { data: hasPermission } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.hasPermission(),
    networkMode: 'always',
  });
  if (hasPermission !== false) return null;
  return (
    <Notice
      icon="notifications-off-outline"
      title="Notifications are off for Tagora"
      text="Your phone blocks them, so nothing below has any effect yet."
    >
      <ActionButton label="Open system settings" onPress={openSettings.runAction} />
    </Notice>
  );
}
