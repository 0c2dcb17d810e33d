import { useController } from 'react-hook-form';
import { LIMITS } from '@domain/limits';
import { TAG_LIST_LIMITS } from '@domain/tagList';
import { FormField, TagListField } from '@/shared/ui';
import type { useProfileForm } from '../model/profileForm';

export function ProfileFields({ control }: Pick<ReturnType<typeof useProfileForm>, 'control'>) {
  const { field, fieldState } = useController({ control, name: 'interests' });
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label="Name"
        hint="Shown beside your messages."
        autoComplete="name"
        autoCapitalize="words"
        lengthLimit={LIMITS.displayName.max}
      />
      <FormField
        control={control}
        name="city"
        label="City"
        hint="Optional. The City tab shows messages from people in the same city."
        autoCapitalize="words"
      />
      <TagListField
        label="Interests"
        placeholder="Separate them with commas"
        hint="Optional. The Relevant tab shows messages with these tags. Only you can see them."
        limit={TAG_LIST_LIMITS.interests}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </>
  );
}
