import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { createTagListSchema, type TagListLimit } from '@domain/tagList';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { Sheet, SheetInput, SubmitButton, TagListField } from '@/shared/ui';

interface Props {
  title: string;
  subtitle: string;
  fieldLabel: string;
  tags: string[];
  limit: TagListLimit;
  getSuggestions?: (prefix: string) => string[];
  onSave: (tags: string[]) => Promise<unknown>;
  onClose: () => void;
}

/** Edits interests, a message's tags or silenced tags. */
export function TagListSheet({ fieldLabel, tags, limit, getSuggestions, onSave, ...sheet }: Props) {
  const form = useSchemaForm({
    schema: z.object({ draft: createTagListSchema(limit) }),
    defaultValues: { draft: { tags, text: '' } },
    async onSubmit({ draft }) {
      await onSave(draft);
      sheet.onClose();
    },
  });
  return (
    <Sheet {...sheet} hasEdits={form.isDirty}>
      <Controller
        control={form.control}
        name="draft"
        render={({ field, fieldState }) => (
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
        )}
      />
      <SubmitButton form={form} label="Save" isDisabled={!form.isDirty} />
    </Sheet>
  );
}
