import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { startAccountSync } from '@/features/auth';
import { startInviteLinkListener } from '@/features/invites';
import { queryClient } from '@/shared/api/queryClient';
import { ServicesContext, type Services } from '@/shared/services/ServicesContext';
import { PaletteProvider } from '@/shared/theme';
import { ConfirmationHost, ToastHost } from '@/shared/ui';
import { AppColumn } from './AppColumn';
import { startDeviceMonitor } from './deviceMonitor';
import { CrashBoundary } from './errorScreens';
import { SessionGate } from './SessionGate';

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
                <CrashBoundary>
                  <SessionGate />
                </CrashBoundary>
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
