import { z } from 'zod';
import { emailSchema } from '@domain/primitives';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { EMAIL_INPUT_PROPS, FormField, SubmitButton } from '@/shared/ui';
import { requestEmailCode } from './api/credentials';
import { CredentialsPanel } from './ui/CredentialsPanel';

const formSchema = z.object({ email: emailSchema });

export function RequestCodeScreen({ navigation, route }: ScreenProps<'RequestCode'>) {
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { email: route.params?.email ?? '' },
    async onSubmit({ email }) {
      await requestEmailCode(email);
      navigation.navigate('EnterCode', { email });
    },
  });
  return (
    <CredentialsPanel
      title="What's your email?"
      text="We'll send you a code. New here? This also creates your account."
    >
      <FormField
        {...EMAIL_INPUT_PROPS}
        autoFocus
        control={form.control}
        name="email"
        label="Email"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Send code" />
    </CredentialsPanel>
  );
}
