export type { Account } from './api/credentials';
export { EnterCodeScreen } from './EnterCodeScreen';
export { signOutAndErase, startAccountSync, useAccount } from './model/accountStore';
export { PasswordSignInScreen } from './PasswordSignInScreen';
export { RequestCodeScreen } from './RequestCodeScreen';
export { SetPasswordScreen } from './SetPasswordScreen';
export { WelcomeScreen } from './WelcomeScreen';
export { DeleteAccountScreen } from './DeleteAccountScreen';
