import { useController } from 'react-hook-form';
import { z } from 'zod';
import { createTagListSchema, type TagListLimit } from '@domain/tagList';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { Sheet, SheetInput, SubmitButton, TagListField } from '@/shared/ui';

interface FormProps {
  fieldLabel: string;
  tags: string[];
  limit: TagListLimit;
  getSuggestions?: (prefix: string) => string[];
  onSave: (tags: string[]) => Promise<unknown>;
  onClose: () => void;
}

function TagListForm({ fieldLabel, tags, limit, getSuggestions, onSave, onClose }: FormProps) {
  const form = useSchemaForm({
    schema: z.object({ draft: createTagListSchema(limit) }),
    defaultValues: { draft: { tags, text: '' } },
    async onSubmit({ draft }) {
      await onSave(draft);
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'draft' });
  return (
    <>
      <TagListField
        label={fieldLabel}
        placeholder="Separate them with commas"
        limit={limit}
        getSuggestions={getSuggestions}
        InputComponent={SheetInput}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <SubmitButton form={form} label="Save" isDisabled={!form.isDirty} />
    </>
  );
}

/** Edits interests, a message's tags or silenced tags. */
export function TagListSheet({
  title,
  subtitle,
  ...form
}: FormProps & { title: string; subtitle: string }) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={form.onClose}>
      <TagListForm {...form} />
    </Sheet>
  );
}
