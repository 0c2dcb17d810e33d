import { useMutation, useQuery } from '@tanstack/react-query';
import { callFunction, getCallableQuery } from '@/shared/api/callables';
import { describeError, getRefusalReason } from '@/shared/api/errors';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useUserSession } from '@/shared/session/UserSession';
import {
  ActionButton,
  Column,
  EmptyState,
  FormError,
  QueryFallback,
  Row,
  ScrollScreen,
} from '@/shared/ui';
import { InviteDetails } from './ui/InviteDetails';
import { PaymentNotice } from './ui/PaymentNotice';

const TITLE = 'Join group';

export function InvitePreviewScreen({ navigation, route }: ScreenProps<'InvitePreview'>) {
  const { code } = route.params;
  const { email } = useUserSession();
  const previewQuery = useQuery({ ...getCallableQuery('previewInvite', { code }), gcTime: 0 });
  const preview = previewQuery.data;

  const join = useMutation({
    mutationFn: () => callFunction('joinByLink', { code }),
    onSuccess({ groupId }) {
      const groupRoute = preview?.isMember
        ? ({ name: 'GroupChat', params: { groupId } } as const)
        : ({
            name: 'GroupWelcome',
            params: { groupId, memberCount: (preview?.memberCount ?? 0) + 1 },
          } as const);
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, groupRoute] });
    },
  });

  const error = join.error ?? previewQuery.error;
  const reason = getRefusalReason(error);
  if (reason === 'invalid' || reason === 'not listed') {
    return (
      <ScrollScreen title={TITLE}>
        <EmptyState
          icon={reason === 'invalid' ? 'unlink-outline' : 'lock-closed-outline'}
          title={describeError(error)}
          text={
            reason === 'invalid'
              ? "Ask one of the group's admins for a new link."
              : `We checked ${email}. Ask an admin to list it, or sign in with the address they have.`
          }
        >
          <ActionButton label="Close" kind="outlined" onPress={navigation.goBack} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  if (!preview)
    return (
      <ScrollScreen title={TITLE}>
        <QueryFallback query={previewQuery} />
      </ScrollScreen>
    );

  return (
    <ScrollScreen
      title={TITLE}
      gap={16}
      footer={
        <>
          <FormError>{join.error && describeError(join.error)}</FormError>
          <Row gap={12}>
            <Column fill>
              <ActionButton label="Cancel" kind="outlined" onPress={navigation.goBack} />
            </Column>
            <Column style={{ flex: 2 }}>
              <ActionButton
                label={preview.isMember ? 'Open group' : 'Join'}
                isBusy={join.isPending}
                isDisabled={preview.isPaymentRequired}
                onPress={join.mutate}
              />
            </Column>
          </Row>
        </>
      }
    >
      <InviteDetails preview={preview} />
      {preview.isPaymentRequired && (
        <PaymentNotice groupId={preview.group.id} plans={preview.plans} />
      )}
    </ScrollScreen>
  );
}
