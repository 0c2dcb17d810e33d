import { useState } from 'react';
import { useController } from 'react-hook-form';
import { newGigSchema } from '@domain/gigs';
import { LIMITS } from '@domain/limits';
import type { GroupScreenProps } from '@/features/groups';
import { useProfile } from '@/features/profile';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { ChoiceGroup, FormField, ScrollScreen, SubmitButton } from '@/shared/ui';
import { createGigId, postGig } from './api/gigWrites';

const KIND_OPTIONS = [
  { value: 'gig', label: 'Gig' },
  { value: 'job', label: 'Job' },
] as const;

export function PostGigScreen({ navigation, group }: GroupScreenProps<'PostGig'>) {
  const profile = useProfile();
  const [gigId] = useState(createGigId);
  const form = useSchemaForm({
    schema: newGigSchema,
    defaultValues: { title: '', description: '', kind: 'gig', city: '', budgetText: '' },
    async onSubmit(fields) {
      await postGig(gigId, group.id, profile, fields);
      navigation.goBack();
    },
  });
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  useDiscardGuard(form);
  return (
    <ScrollScreen
      title="Post a gig"
      subtitle={group.name}
      gap={20}
      footer={<SubmitButton form={form} label="Post" />}
    >
      <FormField
        control={form.control}
        name="title"
        label="Title"
        lengthLimit={LIMITS.gigTitle.max}
      />
      <ChoiceGroup
        label="Type"
        options={KIND_OPTIONS}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FormField
        control={form.control}
        name="description"
        label="Description"
        multiline
        lengthLimit={LIMITS.gigDescription.max}
      />
      <FormField
        control={form.control}
        name="city"
        label="City"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormField control={form.control} name="budgetText" label="Budget" placeholder="Optional" />
    </ScrollScreen>
  );
}
