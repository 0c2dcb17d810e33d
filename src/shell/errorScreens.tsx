import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { PaletteProvider } from '@/shared/theme';
import { ActionButton, EmptyState } from '@/shared/ui';
import { reportError } from '@/shared/utils/reportError';
import { AppColumn } from './AppColumn';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <EmptyState
      icon="bandage-outline"
      title="Something went wrong"
      text="Your drafts and unsent messages are safe."
    >
      <ActionButton label="Reopen Tagora" onPress={resetErrorBoundary} />
    </EmptyState>
  );
}

export function CrashBoundary({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={reportError}>
      {children}
    </ErrorBoundary>
  );
}

/** For whoever built the app: shown in place of it when a setting is missing. */
export function SettingsErrorScreen({ error }: { error: unknown }) {
  return (
    <PaletteProvider>
      <AppColumn>
        <EmptyState
          icon="construct-outline"
          title="Tagora is not configured"
          text={String(error)}
        />
      </AppColumn>
    </PaletteProvider>
  );
}
