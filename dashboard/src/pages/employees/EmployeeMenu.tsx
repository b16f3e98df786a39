import {Menu} from '@mantine/core';
import type {ReactElement} from 'react';

import type {AdminEmployee} from '@earshot/protocol';

import {RowMenu} from '../../components/RowMenu';
import {standingOf} from './standing';
import type {EmployeeActions} from './useEmployeeActions';

export interface EmployeeDialog {
  kind: 'edit' | 'devices';
  employee: AdminEmployee;
}

interface Props {
  employee: AdminEmployee;
  actions: EmployeeActions;
  onOpen: (dialog: EmployeeDialog) => void;
}

export function EmployeeMenu({employee, actions, onOpen}: Props): ReactElement {
  const isAdmin = employee.role === 'admin';
  return (
    <RowMenu name={employee.fullName}>
      <Menu.Item onClick={() => onOpen({kind: 'edit', employee})}>Edit</Menu.Item>
      {employee.status === 'deactivated' ? (
        <Menu.Item onClick={actions.reactivate}>Reactivate</Menu.Item>
      ) : (
        <>
          {standingOf(employee).resendLabel && (
            <Menu.Item onClick={actions.resend}>Resend invitation</Menu.Item>
          )}
          {employee.lockedUntil && <Menu.Item onClick={actions.unlock}>Unlock sign-in</Menu.Item>}
          {employee.status === 'active' && (
            <Menu.Item onClick={() => onOpen({kind: 'devices', employee})}>Devices</Menu.Item>
          )}
          <Menu.Item onClick={() => actions.changeRole(isAdmin ? 'employee' : 'admin')}>
            {isAdmin ? 'Remove as administrator' : 'Make administrator'}
          </Menu.Item>
          <Menu.Divider />
          <Menu.Item c="danger" onClick={actions.deactivate}>
            Deactivate
          </Menu.Item>
        </>
      )}
    </RowMenu>
  );
}
