import { useAccount, type Account } from '@/features/auth';
import { MessagingContext } from '@/features/messages';
import { ProfileContext, useOptionalProfile } from '@/features/profile';
import { UserSessionContext } from '@/shared/session/UserSession';
import { LoadingState } from '@/shared/ui';
import { MainNavigator } from './navigation/MainNavigator';
import { ProfileSetupNavigator, SignInNavigator } from './navigation/onboardingNavigators';
import { useSessionLifecycle } from './useSessionLifecycle';

function SignedInApp({ account }: { account: Account }) {
  const running = useSessionLifecycle(account);
  const profile = useOptionalProfile();
  if (!running || profile === undefined) return <LoadingState />;
  return (
    <UserSessionContext value={running.session}>
      <MessagingContext value={running.messaging}>
        <ProfileContext value={profile}>
          {profile ? <MainNavigator /> : <ProfileSetupNavigator />}
        </ProfileContext>
      </MessagingContext>
    </UserSessionContext>
  );
}

export function SessionGate() {
  const account = useAccount();
  if (account === undefined) return null;
  return account ? <SignedInApp key={account.userId} account={account} /> : <SignInNavigator />;
}
