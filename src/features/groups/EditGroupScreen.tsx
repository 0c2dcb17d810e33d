import { useController } from 'react-hook-form';
import { groupDetailsSchema, joinModeSchema } from '@domain/group';
import { callFunction } from '@/shared/api/callables';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { FormField, ScrollScreen, SubmitButton } from '@/shared/ui';
import { GROUP_DESCRIPTION_FIELD, GROUP_NAME_FIELD, JoinModeChoice } from './ui/groupFields';
import type { GroupScreenProps } from './ui/withJoinedGroup';

const formSchema = groupDetailsSchema.extend({ joinMode: joinModeSchema });

export function EditGroupScreen({ navigation, group }: GroupScreenProps<'EditGroup'>) {
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { name: group.name, description: group.description, joinMode: group.joinMode },
    async onSubmit({ joinMode, ...details }) {
      await callFunction('updateGroup', { groupId: group.id, ...details });
      if (joinMode !== group.joinMode)
        await callFunction('setJoinMode', { groupId: group.id, joinMode });
      navigation.goBack();
    },
  });
  const { field: joinMode } = useController({ control: form.control, name: 'joinMode' });
  useDiscardGuard(form);
  return (
    <ScrollScreen
      title="Edit group"
      gap={20}
      footer={<SubmitButton form={form} label="Save" isDisabled={!form.isDirty} />}
    >
      <FormField {...GROUP_NAME_FIELD} control={form.control} />
      <FormField {...GROUP_DESCRIPTION_FIELD} control={form.control} />
      {group.membership.role === 'creator' && (
        <JoinModeChoice value={joinMode.value} onChange={joinMode.onChange} />
      )}
    </ScrollScreen>
  );
}
