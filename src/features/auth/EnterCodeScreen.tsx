import { z } from 'zod';
import { EMAIL_CODE_POLICY, emailCodeSchema } from '@domain/auth';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { FormField, SubmitButton } from '@/shared/ui';
import { authenticateWithCode } from './api/credentials';
import { activateAccount } from './model/accountStore';
import { CredentialsPanel } from './ui/CredentialsPanel';
import { CODE_INPUT_PROPS } from './ui/inputProps';
import { ResendCodeButton } from './ui/ResendCodeButton';

const formSchema = z.object({ code: emailCodeSchema });

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>) {
  const { email } = route.params;
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => activateAccount(await authenticateWithCode(email, code)),
  });
  return (
    <CredentialsPanel
      title="Check your email"
      text={`We sent a code to ${email}. It works for ${EMAIL_CODE_POLICY.expiryMinutes} minutes.`}
    >
      <FormField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="code"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Sign in" />
      <ResendCodeButton email={email} />
    </CredentialsPanel>
  );
}
