import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Logo, Panel, ScrollScreen, ThemedText } from '@/shared/ui';

export function CredentialsPanel({
  title,
  text,
  children,
}: PropsWithChildren<{ title: string; text: string }>) {
  return (
    <ScrollScreen>
      <Panel style={styles.panel}>
        <Column gap={8} style={styles.intro}>
          <Logo size={40} />
          <ThemedText role="heading" variant="header" isCentered>
            {title}
          </ThemedText>
          <ThemedText color="muted" isCentered>
            {text}
          </ThemedText>
        </Column>
        {children}
      </Panel>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 16, padding: 24, marginVertical: 'auto' },
  intro: { alignItems: 'center', marginBottom: 8 },
});
