import { useController } from 'react-hook-form';
import { newGroupSchema } from '@domain/group';
import { callFunction } from '@/shared/api/callables';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { FormField, ScrollScreen, SubmitButton } from '@/shared/ui';
import { useJoinedGroups } from './model/groupsStore';
import { GROUP_DESCRIPTION_FIELD, GROUP_NAME_FIELD, JoinModeChoice } from './ui/groupFields';
import { GroupPicker } from './ui/GroupPicker';

const NO_EVENT = { id: null, name: 'Not part of an event' };

export function CreateGroupScreen({ navigation, route }: ScreenProps<'CreateGroup'>) {
  const eventGroups = (useJoinedGroups() ?? []).filter(
    ({ membership, parentGroupId }) => membership.role === 'creator' && parentGroupId === null,
  );
  const form = useSchemaForm({
    schema: newGroupSchema,
    defaultValues: {
      name: '',
      description: '',
      joinMode: 'link',
      parentGroupId: route.params?.parentGroupId ?? null,
      roleLabel: '',
    },
    async onSubmit(fields) {
      navigation.replace('GroupChat', await callFunction('createGroup', fields));
    },
  });
  const { field: joinMode } = useController({ control: form.control, name: 'joinMode' });
  const { field: parent } = useController({ control: form.control, name: 'parentGroupId' });
  const { field: roleLabel } = useController({ control: form.control, name: 'roleLabel' });
  useDiscardGuard(form);

  function selectParent(parentGroupId: string | null) {
    parent.onChange(parentGroupId);
    if (parentGroupId === null) roleLabel.onChange('');
  }

  return (
    <ScrollScreen
      title="New group"
      gap={20}
      footer={<SubmitButton form={form} label="Create group" />}
    >
      <FormField {...GROUP_NAME_FIELD} control={form.control} />
      <FormField {...GROUP_DESCRIPTION_FIELD} control={form.control} />
      <JoinModeChoice value={joinMode.value} onChange={joinMode.onChange} />
      {eventGroups.length > 0 && (
        <GroupPicker
          label="Parent event group"
          options={[NO_EVENT, ...eventGroups]}
          selectedId={parent.value ?? null}
          onSelect={selectParent}
        />
      )}
      {parent.value && (
        <FormField
          control={form.control}
          name="roleLabel"
          label="Role label"
          placeholder="Attendees, Speakers, Volunteers"
        />
      )}
    </ScrollScreen>
  );
}
