import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { describeError, getRefusalReason } from '../api/errors';

interface Options<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => Promise<unknown>;
}

/** A form validated by `schema`. If `onSubmit` rejects, the values stay and `errorText` is set. */
export function useSchemaForm<Input extends FieldValues, Output>(options: Options<Input, Output>) {
  const { control, handleSubmit, formState } = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: options.defaultValues,
    mode: 'onTouched',
  });
  const { mutate, error, isPending } = useMutation({
    mutationFn: (values: Output) => options.onSubmit(values),
  });
  return {
    control,
    submitForm: () => {
      if (!isPending) void handleSubmit((values) => mutate(values))();
    },
    isDirty: formState.isDirty,
    isSubmitting: isPending,
    errorText: error && describeError(error),
    /** The last submission failed for a reason other than a refusal, so repeating it may help. */
    canRetry: error !== null && getRefusalReason(error) === null,
  };
}
