import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { alertDataSchema, type AlertData } from '@domain/alerts';
import { isJoinedGroup } from '@/features/groups';
import { getRouteGroupId, navigationRef, type StackParams } from '@/shared/navigation/routes';
import { useServices } from '@/shared/services/ServicesContext';
import { showToast } from '@/shared/ui';

const CHAT_ROUTES: string[] = [
  'GroupChat',
  'MessageContext',
  'Thread',
] satisfies (keyof StackParams)[];

function parseAlert(payload: unknown): AlertData | null {
  const { data } = alertDataSchema.safeParse(payload);
  return data && isJoinedGroup(data.groupId) ? data : null;
}

/** Opens the message of a tapped alert, and suppresses alerts for the chat that is open. */
export function useAlertRouting(): void {
  const { push } = useServices();
  useEffect(
    () =>
      push.handleAlerts({
        decideLevel(payload) {
          const alert = parseAlert(payload);
          const route = navigationRef.getCurrentRoute();
          const openGroupId =
            route && CHAT_ROUTES.includes(route.name) ? getRouteGroupId(route) : null;
          return !alert || alert.groupId === openGroupId ? 'none' : alert.level;
        },
        onTap(payload) {
          const alert = parseAlert(payload);
          if (alert) navigationRef.dispatch(StackActions.push('MessageContext', alert));
          else showToast("That message is in a group that you're not in");
        },
      }),
    [push],
  );
}
