import { z } from 'zod';
import { extractInviteCode, INVITE_CODE_LENGTH } from '@domain/invites';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { FormField, ScrollScreen, SubmitButton } from '@/shared/ui';

const formSchema = z.object({
  code: z
    .string()
    .transform(extractInviteCode)
    .pipe(z.string(`There's no invite link or ${INVITE_CODE_LENGTH}-character code in that text`)),
});

export function EnterInviteScreen({ navigation }: ScreenProps<'EnterInvite'>) {
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => navigation.navigate('InvitePreview', { code }),
  });
  return (
    <ScrollScreen title="Join by link" footer={<SubmitButton form={form} label="Continue" />}>
      <FormField
        control={form.control}
        name="code"
        label="Invite link or code"
        hint="You can paste the whole message that it came in."
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        multiline
      />
    </ScrollScreen>
  );
}
