import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePendingInviteCode } from '@/features/invites';
import type { ScreenProps } from '@/shared/navigation/routes';
import { GUTTER, usePalette } from '@/shared/theme';
import { ActionButton, Column, Logo, Panel, Pill, Row, ThemedText } from '@/shared/ui';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasInvite = usePendingInviteCode() !== null;
  return (
    <LinearGradient
      colors={[palette.accentWash, palette.page]}
      locations={[0, 0.55]}
      style={styles.page}
    >
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom + 32 },
        ]}
      >
        <Column gap={12} style={styles.hero}>
          <Logo size={132} />
          <ThemedText role="heading" variant="headline" style={styles.name}>
            Tag
            <ThemedText variant="headline" color="accent">
              ora
            </ThemedText>
          </ThemedText>
          <ThemedText variant="header" isCentered>
            {'Big groups.\nOnly what concerns you.'}
          </ThemedText>
          <ThemedText color="muted" isCentered>
            Follow a few tags and skip the noise.
          </ThemedText>
          <Row aria-hidden style={styles.tags}>
            <Pill label="#design" hue="orange" />
            <Pill label="#hiring" hue="green" />
            <Pill label="#meetups" hue="blue" />
          </Row>
        </Column>
        <Panel kind="raised" style={styles.actions}>
          {hasInvite && (
            <ThemedText variant="strong" color="orange" isCentered>
              Sign in to open your invite
            </ThemedText>
          )}
          <ActionButton
            label="Continue with email"
            icon="mail-outline"
            size="large"
            onPress={() => navigation.navigate('RequestCode')}
          />
          <ActionButton
            label="Sign in with a password"
            kind="outlined"
            size="large"
            onPress={() => navigation.navigate('PasswordSignIn')}
          />
          <ThemedText variant="meta" color="muted" isCentered>
            Groups are invite-only. Tagora never reads your contacts.
          </ThemedText>
        </Panel>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  name: { marginTop: 8 },
  tags: { marginTop: 8 },
  actions: { gap: 12 },
});
