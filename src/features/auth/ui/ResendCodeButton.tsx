import { useAction } from '@/shared/hooks/useAction';
import { ActionButton, showToast } from '@/shared/ui';
import { requestEmailCode } from '../api/credentials';

export function ResendCodeButton({ email }: { email: string }) {
  const resend = useAction(async () => {
    await requestEmailCode(email);
    showToast('We sent you a new code');
  });
  return (
    <ActionButton
      label="Send a new code"
      kind="plain"
      isBusy={resend.isPending}
      onPress={resend.runAction}
    />
  );
}
