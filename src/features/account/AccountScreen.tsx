import { compact } from 'es-toolkit';
import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet } from 'react-native';
import { useProfile } from '@/features/profile';
import { useStackNavigation } from '@/shared/navigation/routes';
import { useServices } from '@/shared/services/ServicesContext';
import { useUserSession } from '@/shared/session/UserSession';
import {
  Avatar,
  Column,
  OptionRow,
  Panel,
  Pill,
  Row,
  ScrollScreen,
  SectionHeading,
  ThemedText,
} from '@/shared/ui';
import { openLink } from '@/shared/utils/openLink';
import { SignOutRow } from './ui/SignOutRow';

export function AccountScreen() {
  const navigation = useStackNavigation();
  const { displayName, city, interests } = useProfile();
  const { email } = useUserSession();
  const { settings } = useServices();
  return (
    <ScrollScreen isRoot title="Profile">
      <Panel kind="raised">
        <Row gap={12}>
          <Avatar isFilled name={displayName} size="profile" />
          <Column fill>
            <ThemedText variant="title">{displayName}</ThemedText>
            <ThemedText variant="caption" color="muted">
              {compact([email, city]).join(' · ')}
            </ThemedText>
          </Column>
        </Row>
        {interests.length > 0 && (
          <Row wrap gap={6} style={styles.interests}>
            {interests.map((tag) => (
              <Pill key={tag} label={`#${tag}`} hue="orange" />
            ))}
          </Row>
        )}
      </Panel>

      <SectionHeading>You</SectionHeading>
      <OptionRow
        icon="person-outline"
        title="Edit profile"
        description="Name, city and interests"
        onPress={() => navigation.navigate('EditProfile')}
      />
      <OptionRow
        icon="key-outline"
        title="Password"
        description="Set or change it"
        onPress={() => navigation.navigate('SetPassword')}
      />

      <OptionRow
        icon="ban-outline"
        title="Blocked members"
        onPress={() => navigation.navigate('BlockedMembers')}
      />

      <SectionHeading>About Tagora</SectionHeading>
      <OptionRow
        icon="document-text-outline"
        title="Terms of use"
        onPress={() => openBrowserAsync(settings.TERMS_URL)}
      />
      <OptionRow
        icon="lock-closed-outline"
        title="Privacy policy"
        onPress={() => openBrowserAsync(settings.PRIVACY_URL)}
      />
      <OptionRow
        icon="mail-outline"
        title="Contact us"
        onPress={() => openLink(settings.CONTACT_URL)}
      />

      <SectionHeading>Account</SectionHeading>
      <SignOutRow />
      <OptionRow
        isDestructive
        icon="trash-outline"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ interests: { rowGap: 6, marginTop: 4 } });
