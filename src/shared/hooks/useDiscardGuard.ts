import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../ui/ConfirmationHost';

/** Asks before leaving a form with edits. Navigation by the form's own submit handler passes. */
export function useDiscardGuard(form: { isDirty: boolean; isSubmitting: boolean }): void {
  const navigation = useNavigation();
  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );
}
