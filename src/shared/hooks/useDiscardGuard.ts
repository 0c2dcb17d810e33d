import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { requestConfirmation } from '../ui/ConfirmationHost';

/** Asks before leaving a form with edits. Navigation by the form's own submit handler passes. */
export function useDiscardGuard(form: { isDirty: boolean; isSubmitting: boolean }): void {
  const navigation = useNavigation();
  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) =>
    requestConfirmation({
      title: 'Discard your changes?',
      text: "What you typed here hasn't been saved.",
      confirmLabel: 'Discard',
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
