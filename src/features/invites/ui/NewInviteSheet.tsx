import { useController } from 'react-hook-form';
import { z } from 'zod';
import { maxUsesSchema } from '@domain/contracts/invites';
import { callFunction, refreshCallable } from '@/shared/api/callables';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { ChoiceGroup, FormField, Sheet, SheetInput, SubmitButton } from '@/shared/ui';

const EXPIRY_OPTIONS = [
  { value: null, label: 'Never' },
  { value: 1, label: '1 day' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
];

const formSchema = z.object({
  expiresInDays: z.int().nullable(),
  maxUses: z
    .string()
    .normalize('NFKC')
    .trim()
    // Drops a thousands separator, so that "1.000" is not read as 1.
    .transform((text) => (text === '' ? null : Number(text.replace(/[,.\s](?=\d{3}$)/, ''))))
    .pipe(maxUsesSchema),
});

interface Props {
  groupId: string;
  onClose: () => void;
}

export function NewInviteSheet({ groupId, onClose }: Props) {
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { expiresInDays: null, maxUses: '' },
    async onSubmit(options) {
      await callFunction('createInviteLink', { groupId, ...options });
      await refreshCallable('listInviteLinks');
      onClose();
    },
  });
  const { field: expiry } = useController({ control: form.control, name: 'expiresInDays' });
  return (
    <Sheet title="New invite link" hasEdits={form.isDirty} onClose={onClose}>
      <ChoiceGroup
        label="Expires"
        options={EXPIRY_OPTIONS}
        value={expiry.value}
        onChange={expiry.onChange}
      />
      <FormField
        control={form.control}
        name="maxUses"
        label="Maximum uses"
        placeholder="No limit"
        inputMode="numeric"
        InputComponent={SheetInput}
      />
      <SubmitButton form={form} label="Create link" />
    </Sheet>
  );
}
