import {failureOf} from '../apis/failure';
import {useServices} from '../contexts/RuntimeContext';

/** For an action with no place on screen for its error, which a toast then shows. */
export function useAttempt(): (work: Promise<unknown>) => void {
  const {toast} = useServices();
  return work => void work.catch(error => toast.show(failureOf(error).message));
}
