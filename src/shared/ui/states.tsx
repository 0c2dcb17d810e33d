import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeError, OfflineError } from '../api/errors';
import { useIsOnline } from '../hooks/deviceState';
import { usePalette } from '../theme';
import { ActionButton } from './ActionButton';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  return (
    <View style={styles.centered}>
      <Icon name={icon} size={48} color="inactiveInk" />
      <ThemedText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText color="muted" isCentered>
        {text}
      </ThemedText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function Spinner() {
  return <ActivityIndicator aria-label="Loading" color={usePalette().accent} />;
}

/** A spinner, or an explanation if the device is offline and the data cannot arrive. */
export function LoadingState() {
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You're offline"
        text="This will load when you reconnect."
      />
    );
  }
  return (
    <View style={styles.centered}>
      <Spinner />
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const icon = error instanceof OfflineError ? 'cloud-offline-outline' : 'alert-circle-outline';
  return (
    <EmptyState icon={icon} title="Couldn't load this" text={describeError(error)}>
      <ActionButton label="Try again" kind="outlined" onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryFallbackProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}

/** What to render in place of a query's data while it has none. */
export function QueryFallback({ query }: QueryFallbackProps) {
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 32,
    paddingVertical: 24,
  },
  title: { marginTop: 16, marginBottom: 4 },
  actions: { alignSelf: 'stretch', gap: 12, marginTop: 20 },
});
