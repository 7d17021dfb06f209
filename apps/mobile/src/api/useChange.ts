import { type QueryKey, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { toastFailure } from './toastFailure';

interface ChangeOptions<Input, Output> {
  send: (input: Input) => Promise<Output>;
  /** What the change makes out of date. */
  outdates: QueryKey[];
  onDone?: (output: Output, input: Input) => void;
  /** The form shows the failure itself, so no toast is needed. */
  showsFailure?: boolean;
}

/** A change on the server. It is pending until what it outdates has been fetched again. */
export function useChange<Input = void, Output = unknown>({
  send,
  outdates,
  onDone,
  showsFailure,
}: ChangeOptions<Input, Output>): UseMutationResult<Output, unknown, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => send(input),
    async onSuccess(output, input) {
      await Promise.all(outdates.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
      onDone?.(output, input);
    },
    onError: showsFailure ? undefined : toastFailure,
  });
}
