import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import type { ScreenProps } from '@/shared/navigation/routes';
import { ScrollScreen, SubmitButton } from '@/shared/ui';
import { updateProfile } from './api/profileDocument';
import { useProfileForm } from './model/profileForm';
import { useProfile } from './model/profileStore';
import { ProfileFields } from './ui/ProfileFields';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const profile = useProfile();
  const form = useProfileForm(profile, async (input) => {
    await updateProfile(profile.id, input);
    navigation.goBack();
  });
  useDiscardGuard(form);
  return (
    <ScrollScreen
      title="Edit profile"
      gap={20}
      footer={<SubmitButton form={form} label="Save" isDisabled={!form.isDirty} />}
    >
      <ProfileFields control={form.control} />
    </ScrollScreen>
  );
}
