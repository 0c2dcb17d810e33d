import { z } from 'zod';
import { citySchema, displayNameSchema, type ProfileInput } from '@domain/profile';
import { createTagListSchema, TAG_LIST_LIMITS } from '@domain/tagList';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';

const profileFormSchema = z.object({
  displayName: displayNameSchema,
  city: citySchema,
  interests: createTagListSchema(TAG_LIST_LIMITS.interests),
});

export function useProfileForm(
  { displayName, city, interests }: ProfileInput,
  onSubmit: (input: ProfileInput) => Promise<void>,
) {
  return useSchemaForm({
    schema: profileFormSchema,
    defaultValues: { displayName, city: city ?? '', interests: { tags: interests, text: '' } },
    onSubmit,
  });
}
