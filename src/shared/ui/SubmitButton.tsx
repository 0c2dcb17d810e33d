import { ActionButton } from './ActionButton';
import { FormError } from './TextField';

interface Props {
  /** The result of `useSchemaForm`. */
  form: {
    submitForm: () => void;
    isSubmitting: boolean;
    errorText: string | null;
    canRetry: boolean;
  };
  label: string;
  isDisabled?: boolean;
}

export function SubmitButton({ form, label, isDisabled }: Props) {
  return (
    <>
      <FormError>{form.errorText}</FormError>
      <ActionButton
        label={form.canRetry ? 'Try again' : label}
        size="large"
        isBusy={form.isSubmitting}
        isDisabled={isDisabled}
        onPress={form.submitForm}
      />
    </>
  );
}
