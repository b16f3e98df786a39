import {type UseMutationResult, useMutation, useQueryClient} from '@tanstack/react-query';

import {announce} from '../components/announce';

interface Change<Input, Result> {
  send: (input: Input) => Promise<Result>;
  /** Announced once the change is saved. */
  done?: (result: Result, input: Input) => string;
  onError?: (error: Error) => void;
}

/** Sends a change, and counts as pending until whatever is on screen shows it. */
export function useChange<Input = void, Result = void>({
  send,
  done,
  onError,
}: Change<Input, Result>): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: send,
    onError,
    onSuccess: async (result, input) => {
      await queryClient.invalidateQueries();
      if (done) {
        announce(done(result, input));
      }
    },
  });
}
