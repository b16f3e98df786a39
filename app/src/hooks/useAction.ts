import {useState} from 'react';

import {failureOf} from '../apis/failure';

interface Action<Args extends unknown[]> {
  /** Never rejects: a failure becomes `error`. */
  run(...args: Args): Promise<void>;
  isBusy: boolean;
  error: string | null;
}

/** The state of something that a person asked for and that can fail. */
export function useAction<Args extends unknown[]>(
  act: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function run(...args: Args): Promise<void> {
    setIsBusy(true);
    setError(null);
    await act(...args).catch(failure => setError(failureOf(failure).message));
    setIsBusy(false);
  }

  return {run, isBusy, error};
}
