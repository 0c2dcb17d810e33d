import { useUserSession } from '@/shared/session/UserSession';
import { IconButton, ScrollScreen, SubmitButton } from '@/shared/ui';
import { createProfile } from './api/profileDocument';
import { useProfileForm } from './model/profileForm';
import { ProfileFields } from './ui/ProfileFields';

export function ProfileSetupScreen({ onSignOut }: { onSignOut: () => void }) {
  const { userId, email } = useUserSession();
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
      footer={<SubmitButton form={form} label="Continue" />}
    >
      <ProfileFields control={form.control} />
    </ScrollScreen>
  );
}
