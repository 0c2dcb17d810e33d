import {
  EnterCodeScreen,
  PasswordSignInScreen,
  RequestCodeScreen,
  signOutAndErase,
  WelcomeScreen,
} from '@/features/auth';
import { ProfileSetupScreen } from '@/features/profile';
import { useAction } from '@/shared/hooks/useAction';
import { useUserSession } from '@/shared/session/UserSession';
import { NavigationRoot, Stack } from './NavigationRoot';

export function SignInNavigator() {
  return (
    <NavigationRoot>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
      <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
      <Stack.Screen name="PasswordSignIn" component={PasswordSignInScreen} />
    </NavigationRoot>
  );
}

export function ProfileSetupNavigator() {
  const session = useUserSession();
  const signOut = useAction(() => signOutAndErase(session));
  return (
    <NavigationRoot>
      <Stack.Screen name="ProfileSetup">
        {() => <ProfileSetupScreen onSignOut={signOut.run} />}
      </Stack.Screen>
    </NavigationRoot>
  );
}
