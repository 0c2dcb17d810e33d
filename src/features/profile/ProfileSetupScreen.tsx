import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import { useServices } from '@/shared/services/ServicesContext';
import { useUserSession } from '@/shared/session/UserSession';
import { ActionButton, Checkbox, IconButton, Row, ScrollScreen, SubmitButton } from '@/shared/ui';
import { createProfile } from './api/profileDocument';
import { useProfileForm } from './model/profileForm';
import { ProfileFields } from './ui/ProfileFields';

export function ProfileSetupScreen({ onSignOut }: { onSignOut: () => void }) {
  const { userId, email } = useUserSession();
  const { settings } = useServices();
  const [hasAcceptedTerms, setHasAcceptedTerms] = useState(false);
  const form = useProfileForm({ displayName: '', city: null, interests: [] }, (input) =>
    createProfile(userId, email, input),
  );
  return (
    <ScrollScreen
      isRoot
      title="Set up your profile"
      subtitle={email}
      actions={<IconButton icon="log-out-outline" label="Sign out" onPress={onSignOut} />}
      gap={20}
      footer={
        <>
          <Checkbox
            label="I accept the terms of use"
            isChecked={hasAcceptedTerms}
            onChange={setHasAcceptedTerms}
          />
          <SubmitButton form={form} label="Continue" isDisabled={!hasAcceptedTerms} />
        </>
      }
    >
      <ProfileFields control={form.control} />
      <Row wrap>
        <ActionButton
          size="small"
          kind="outlined"
          icon="open-outline"
          label="Terms of use"
          onPress={() => openBrowserAsync(settings.TERMS_URL)}
        />
        <ActionButton
          size="small"
          kind="outlined"
          icon="open-outline"
          label="Privacy"
          onPress={() => openBrowserAsync(settings.PRIVACY_URL)}
        />
      </Row>
    </ScrollScreen>
  );
}
