import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { navigationRef, type StackParams } from '@/shared/navigation/routes';
import { usePalette } from '@/shared/theme';

export const Stack = createNativeStackNavigator<StackParams>();

interface Props {
  /** The stack's screens. */
  children: ReactNode;
  /** Mounted once the navigator can handle actions. */
  whenReady?: ReactNode;
}

export function NavigationRoot({ children, whenReady }: Props) {
  const palette = usePalette();
  const [isReady, setIsReady] = useState(false);
  const colors = {
    primary: palette.orange,
    background: palette.page,
    card: palette.page,
    text: palette.ink,
    border: palette.outline,
    notification: palette.accentFill,
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, dark: palette.isDark, colors }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
        {isReady && whenReady}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
