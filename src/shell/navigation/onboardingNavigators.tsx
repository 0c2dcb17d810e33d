import { useEffect } from 'react';
import {
  EnterCodeScreen,
  PasswordSignInScreen,
  RequestCodeScreen,
  signOutAndErase,
  WelcomeScreen,
} from '@/features/auth';
import { startDeviceRelease } from '@/features/notifications';
import { ProfileSetupScreen } from '@/features/profile';
import { useAction } from '@/shared/hooks/useAction';
import { useServices } from '@/shared/services/ServicesContext';
import { useUserSession } from '@/shared/session/UserSession';
import { NavigationRoot, Stack } from './NavigationRoot';

export function SignInNavigator() {
  const { push } = useServices();
  useEffect(() => startDeviceRelease(push), [push]);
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
        {() => <ProfileSetupScreen onSignOut={signOut.runAction} />}
      </Stack.Screen>
    </NavigationRoot>
  );
}
