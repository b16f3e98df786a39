import type {Employee, Role} from '@earshot/protocol';

import {
  changeEmployee,
  reactivateEmployee,
  resendInvitation,
  unlockEmployee,
} from '../../apis/employees';
import {announceFailure} from '../../components/announce';
import {askToConfirm} from '../../components/askToConfirm';
import {useChange} from '../../hooks/useChange';
import {useMe} from '../../hooks/useMe';

interface Action {
  send: () => Promise<unknown>;
  done: string;
}

export interface EmployeeActions {
  isBusy: boolean;
  resend: () => void;
  unlock: () => void;
  changeRole: (role: Role) => void;
  deactivate: () => void;
  reactivate: () => void;
}

export function useEmployeeActions({id, fullName}: Employee): EmployeeActions {
  const isMe = useMe().employee.id === id;
  const {mutate: run, isPending} = useChange({
    send: (action: Action) => action.send(),
    done: (_, action) => action.done,
    onError: announceFailure,
  });

  function giveRole(role: Role): void {
    run({
      send: () => changeEmployee(id, {role}),
      done: `${fullName} is ${role === 'admin' ? 'now' : 'no longer'} an administrator`,
    });
  }

  function stepDown(): void {
    askToConfirm({
      title: 'Stop being an administrator?',
      consequence: 'You lose this dashboard at once. Only another administrator can give it back.',
      action: 'Step down',
      onConfirm: () => giveRole('employee'),
    });
  }

  function deactivate(): void {
    askToConfirm({
      title: `Deactivate ${fullName}?`,
      consequence:
        'They are signed out at once, and Earshot wipes what it keeps on their phone, unsent messages included. You can reactivate them later.',
      action: 'Deactivate',
      onConfirm: () =>
        run({
          send: () => changeEmployee(id, {status: 'deactivated'}),
          done: `${fullName} is deactivated`,
        }),
    });
  }

  return {
    isBusy: isPending,
    resend: () => run({send: () => resendInvitation(id), done: `${fullName} is invited again`}),
    unlock: () => run({send: () => unlockEmployee(id), done: `${fullName} can try a code again`}),
    changeRole: isMe ? stepDown : giveRole,
    deactivate,
    reactivate: () =>
      run({send: () => reactivateEmployee(id), done: `${fullName} can sign in again`}),
  };
}
