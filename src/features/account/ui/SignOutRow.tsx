import { formatCount } from '@domain/text';
import { signOutAndErase } from '@/features/auth';
import { useSendJobs } from '@/features/messages';
import { useAction } from '@/shared/hooks/useAction';
import { useUserSession } from '@/shared/session/UserSession';
import { OptionRow, requestConfirmation } from '@/shared/ui';

export function SignOutRow() {
  const session = useUserSession();
  const unsentCount = useSendJobs().filter(({ status }) => status !== 'sent').length;
  const signOut = useAction(() => signOutAndErase(session));

  function confirmSignOut() {
    requestConfirmation({
      title: 'Sign out?',
      text:
        unsentCount > 0
          ? `${formatCount(unsentCount, 'unsent message')} will be discarded.`
          : 'Your drafts and saved messages will be removed from this device.',
      confirmLabel: unsentCount > 0 ? 'Discard and sign out' : 'Sign out now',
      isDestructive: true,
      onConfirm: signOut.runAction,
    });
  }

  return (
    <OptionRow isDestructive icon="log-out-outline" title="Sign out" onPress={confirmSignOut} />
  );
}
