import { Platform } from 'react-native';

/** Lets a tap reach a row while the keyboard is open. Legend List's web build lacks this prop. */
export const LIST_KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled' as const },
});
