import {Menu, UnstyledButton} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {IoLogOutOutline} from 'react-icons/io5';

import {forgetSession} from '../apis/queryClient';
import {signOut} from '../apis/session';
import {Person} from '../components/Person';
import {announceFailure} from '../components/announce';
import {useMe} from '../hooks/useMe';
import classes from './Shell.module.css';

export function AccountMenu(): ReactElement {
  const {employee, company} = useMe();
  const leave = useMutation({
    mutationFn: signOut,
    onSuccess: forgetSession,
    onError: announceFailure,
  });
  return (
    <Menu position="top-start" width="target">
      <Menu.Target>
        <UnstyledButton className={classes.account}>
          <Person name={employee.fullName} detail={company.name} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          leftSection={<IoLogOutOutline size={18} aria-hidden />}
          onClick={() => leave.mutate()}>
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
