import {useCallback, useEffect, useState} from 'react';

import {failureOf} from '../apis/failure';
import {selectIsOnline} from '../redux/connectionSlice';
import {useAppSelector} from '../redux/hooks';

export type Loading<T> =
  {phase: 'loading'} | {phase: 'loaded'; value: T} | {phase: 'failed'; message: string};

/**
 * Loads something that is not stored on the phone, and again when `load` changes or the connection
 * does. What has loaded stays on screen meanwhile.
 */
export function useLoaded<T>(load: () => Promise<T>): [state: Loading<T>, reload: () => void] {
  const isOnline = useAppSelector(selectIsOnline);
  const [state, setState] = useState<Loading<T>>({phase: 'loading'});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const unlessLoaded = (next: Loading<T>): void =>
      setState(shown => (shown.phase === 'loaded' ? shown : next));
    unlessLoaded({phase: 'loading'});
    load().then(
      value => {
        if (isCurrent) {
          setState({phase: 'loaded', value});
        }
      },
      error => {
        if (isCurrent) {
          unlessLoaded({phase: 'failed', message: failureOf(error).message});
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isOnline, attempt]);

  return [state, useCallback(() => setAttempt(count => count + 1), [])];
}
