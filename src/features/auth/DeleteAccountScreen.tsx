import { useState } from 'react';
import { z } from 'zod';
import { emailCodeSchema } from '@domain/auth';
import { useJoinedGroups } from '@/features/groups';
import { callFunction } from '@/shared/api/callables';
import { useAction } from '@/shared/hooks/useAction';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useUserSession } from '@/shared/session/UserSession';
import {
  ActionButton,
  FormField,
  Notice,
  OptionRow,
  ScrollScreen,
  SectionHeading,
  showToast,
  SubmitButton,
} from '@/shared/ui';
import { requestEmailCode } from './api/credentials';
import { signOutAndErase } from './model/accountStore';
import { CODE_INPUT_PROPS } from './ui/inputProps';
import { ResendCodeButton } from './ui/ResendCodeButton';

const DELETION_TIMEOUT_MS = 540_000;

const formSchema = z.object({ code: emailCodeSchema });

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const session = useUserSession();
  const ownedGroups = (useJoinedGroups() ?? []).filter(
    ({ membership }) => membership.role === 'creator',
  );
  const [isCodeSent, setIsCodeSent] = useState(false);
  const sendCode = useAction(async () => {
    await requestEmailCode(session.email);
    setIsCodeSent(true);
  });
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { code: '' },
    async onSubmit(request) {
      await callFunction('deleteAccount', request, DELETION_TIMEOUT_MS);
      await signOutAndErase(session);
      showToast('Your account is deleted');
    },
  });
  return (
    <ScrollScreen
      title="Delete account"
      gap={12}
      footer={
        isCodeSent ? (
          <SubmitButton form={form} label="Delete my account" />
        ) : (
          <ActionButton
            size="large"
            kind="destructive"
            label="Send a code to confirm"
            isDisabled={ownedGroups.length > 0}
            isBusy={sendCode.isPending}
            onPress={sendCode.runAction}
          />
        )
      }
    >
      <Notice
        icon="warning-outline"
        title="This can't be undone"
        text="Your profile, gigs and devices are erased, and each of your messages becomes a nameless “Message deleted”."
      />
      {ownedGroups.length > 0 && (
        <SectionHeading>First transfer or delete your groups</SectionHeading>
      )}
      {ownedGroups.map(({ id, name }) => (
        <OptionRow
          key={id}
          icon="people-outline"
          title={name}
          onPress={() => navigation.navigate('GroupSettings', { groupId: id })}
        />
      ))}
      {isCodeSent && (
        <>
          <FormField
            {...CODE_INPUT_PROPS}
            control={form.control}
            name="code"
            hint={`We sent it to ${session.email}.`}
          />
          <ResendCodeButton email={session.email} />
        </>
      )}
    </ScrollScreen>
  );
}
