import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { emailSchema } from '@domain/primitives';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { ActionButton, EMAIL_INPUT_PROPS, FormField, SubmitButton } from '@/shared/ui';
import { authenticateWithPassword } from './api/credentials';
import { activateAccount } from './model/accountStore';
import { CredentialsPanel } from './ui/CredentialsPanel';
import { PASSWORD_INPUT_PROPS } from './ui/inputProps';

const formSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

export function PasswordSignInScreen({ navigation }: ScreenProps<'PasswordSignIn'>) {
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: async ({ email, password }) =>
      activateAccount(await authenticateWithPassword(email, password)),
  });
  const email = useWatch({ control: form.control, name: 'email' });
  return (
    <CredentialsPanel title="Welcome back" text="Sign in with the password you set in Profile.">
      <FormField
        {...EMAIL_INPUT_PROPS}
        autoFocus
        control={form.control}
        name="email"
        label="Email"
      />
      <FormField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Sign in" />
      <ActionButton
        label="Forgot password? Use a code"
        kind="plain"
        onPress={() => navigation.navigate('RequestCode', { email })}
      />
    </CredentialsPanel>
  );
}
