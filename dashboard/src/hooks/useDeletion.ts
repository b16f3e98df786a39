import {announceFailure} from '../components/announce';
import {askToConfirm} from '../components/askToConfirm';
import {useChange} from './useChange';

interface Named {
  id: string;
  name: string;
}

/** Gives a function that asks, and then deletes. */
export function useDeletion(
  remove: (id: string) => Promise<void>,
  consequence: string,
): (named: Named) => void {
  const deletion = useChange({
    send: ({id}: Named) => remove(id),
    done: (_, {name}) => `${name} is deleted`,
    onError: announceFailure,
  });
  return named =>
    askToConfirm({
      title: `Delete ${named.name}?`,
      consequence: `${consequence} This cannot be undone.`,
      action: 'Delete',
      onConfirm: () => deletion.mutate(named),
    });
}
