import { useController } from 'react-hook-form';
import { newGroupSchema } from '@domain/group';
import { callFunction } from '@/shared/api/callables';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { FormField, ScrollScreen, SubmitButton } from '@/shared/ui';
import { GROUP_DESCRIPTION_FIELD, GROUP_NAME_FIELD, JoinModeChoice } from './ui/groupFields';

export function CreateGroupScreen({ navigation }: ScreenProps<'CreateGroup'>) {
  const form = useSchemaForm({
    schema: newGroupSchema,
    defaultValues: {
      name: '',
      description: '',
      joinMode: 'link',
      parentGroupId: null,
      roleLabel: '',
    },
    async onSubmit(fields) {
      navigation.replace('GroupChat', await callFunction('createGroup', fields));
    },
  });
  const { field: joinMode } = useController({ control: form.control, name: 'joinMode' });
  useDiscardGuard(form);
  return (
    <ScrollScreen
      title="New group"
      gap={20}
      footer={<SubmitButton form={form} label="Create group" />}
    >
      <FormField {...GROUP_NAME_FIELD} control={form.control} />
      <FormField {...GROUP_DESCRIPTION_FIELD} control={form.control} />
      <JoinModeChoice value={joinMode.value} onChange={joinMode.onChange} />
    </ScrollScreen>
  );
}
