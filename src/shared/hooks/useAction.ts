import { useMutation } from '@tanstack/react-query';
import { describeError } from '../api/errors';
import { showToast } from '../ui/ToastHost';

/** Runs a user's command, tracks whether it is pending, and shows a failure as a toast. */
export function useAction<Argument = void>(
  performAction: (argument: Argument) => Promise<unknown>,
) {
  const { mutate, isPending } = useMutation({
    mutationFn: (argument: Argument) => performAction(argument),
    onError: (error) => showToast(describeError(error)),
  });
  return { runAction: mutate, isPending };
}
