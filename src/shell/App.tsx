import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { startAccountSync } from '@/features/auth';
import { startInviteLinkListener } from '@/features/invites';
import { queryClient } from '@/shared/api/queryClient';
import { ServicesContext, type Services } from '@/shared/services/ServicesContext';
import { createStyleHook, MAX_COLUMN_WIDTH, PaletteProvider } from '@/shared/theme';
import { ConfirmationHost, ToastHost } from '@/shared/ui';
import { startDeviceMonitor } from './deviceMonitor';
import { SessionGate } from './SessionGate';

/** In a wide window the app is a centred column of phone width. */
function AppColumn({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.window}>
      <View style={styles.column}>{children}</View>
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }) {
  useEffect(() => startDeviceMonitor(services.network), [services]);
  useEffect(() => startAccountSync(), []);
  useEffect(() => startInviteLinkListener(), []);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PaletteProvider>
              <AppColumn>
                <StatusBar style="auto" />
                <SessionGate />
                <ConfirmationHost />
                <ToastHost />
              </AppColumn>
            </PaletteProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const useStyles = createStyleHook((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.quietFill },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
}));
