import { z } from 'zod';
import { channelNameSchema, type Channel } from '@domain/group';
import { LIMITS } from '@domain/limits';
import { callFunction } from '@/shared/api/callables';
import { useAction } from '@/shared/hooks/useAction';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { ActionButton, FormField, Sheet, SheetInput, SubmitButton } from '@/shared/ui';

const formSchema = z.object({ name: channelNameSchema });

interface Props {
  groupId: string;
  /** Null creates a channel. */
  channel: Channel | null;
  onClose: () => void;
}

export function ChannelSheet({ groupId, channel, onClose }: Props) {
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { name: channel?.name ?? '' },
    async onSubmit({ name }) {
      if (channel) await callFunction('renameChannel', { groupId, channelId: channel.id, name });
      else await callFunction('createChannel', { groupId, name });
      onClose();
    },
  });
  const toggleArchived = useAction(async ({ id, archived }: Channel) => {
    await callFunction('archiveChannel', { groupId, channelId: id, archived: !archived });
    onClose();
  });
  return (
    <Sheet
      title={channel ? 'Edit channel' : 'New channel'}
      hasEdits={form.isDirty}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label="Channel name"
        autoCapitalize="none"
        lengthLimit={LIMITS.channelName.max}
        InputComponent={SheetInput}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton
        form={form}
        label={channel ? 'Rename' : 'Create channel'}
        isDisabled={!form.isDirty}
      />
      {channel && (
        <ActionButton
          kind="outlined"
          icon="archive-outline"
          label={channel.archived ? 'Reopen channel' : 'Archive channel'}
          isBusy={toggleArchived.isPending}
          onPress={() => toggleArchived.runAction(channel)}
        />
      )}
    </Sheet>
  );
}
