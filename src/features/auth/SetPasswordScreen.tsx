import { useState } from 'react';
import { z } from 'zod';
import { emailCodeSchema, passwordSchema } from '@domain/auth';
import { LIMITS } from '@domain/limits';
import { getRefusalReason } from '@/shared/api/errors';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useUserSession } from '@/shared/session/UserSession';
import { FormField, ScrollScreen, showToast, SubmitButton, ThemedText } from '@/shared/ui';
import {
  authenticateWithCode,
  requestEmailCode,
  REQUIRES_RECENT_SIGN_IN,
  savePassword,
} from './api/credentials';
import { CODE_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './ui/inputProps';
import { ResendCodeButton } from './ui/ResendCodeButton';

/** Returns false if Firebase first requires a new sign-in. */
async function trySavePassword(password: string): Promise<boolean> {
  try {
    await savePassword(password);
    return true;
  } catch (error) {
    if (getRefusalReason(error) === REQUIRES_RECENT_SIGN_IN) return false;
    throw error;
  }
}

export function SetPasswordScreen({ navigation }: ScreenProps<'SetPassword'>) {
  const { email } = useUserSession();
  const [isCodeRequired, setIsCodeRequired] = useState(false);
  const form = useSchemaForm({
    schema: z.object({
      password: passwordSchema,
      code: isCodeRequired ? emailCodeSchema : z.string(),
    }),
    defaultValues: { password: '', code: '' },
    async onSubmit({ password, code }) {
      if (isCodeRequired) await authenticateWithCode(email, code);
      if (await trySavePassword(password)) {
        showToast('Password saved');
        navigation.goBack();
      } else {
        await requestEmailCode(email);
        setIsCodeRequired(true);
      }
    },
  });
  return (
    <ScrollScreen
      title="Password"
      gap={20}
      footer={<SubmitButton form={form} label="Save password" />}
    >
      <ThemedText color="muted">
        A password is optional. You can always sign in with an emailed code.
      </ThemedText>
      <FormField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label="New password"
        hint={`At least ${LIMITS.password.min} characters.`}
        autoComplete="new-password"
        onSubmitEditing={form.submitForm}
      />
      {isCodeRequired && (
        <>
          <FormField
            {...CODE_INPUT_PROPS}
            control={form.control}
            name="code"
            hint={`To confirm that it's you, enter the code we sent to ${email}.`}
          />
          <ResendCodeButton email={email} />
        </>
      )}
    </ScrollScreen>
  );
}
