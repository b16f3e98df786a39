import {Button} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Link} from 'react-router';

import {employeesQuery} from '../../apis/employees';
import {CompanyIdCard} from '../../components/CompanyIdCard';
import {Loaded} from '../../components/Loaded';
import {Page} from '../../components/Page';
import {EmployeeList} from './EmployeeList';
import {InviteDialog} from './InviteDialog';
import {refreshIntervalMs} from './standing';

export function EmployeesPage(): ReactElement {
  const query = useQuery({
    ...employeesQuery,
    refetchInterval: ({state}) => refreshIntervalMs(state.data ?? []),
  });
  const [isInviting, inviting] = useDisclosure();
  return (
    <Page
      title="Employees"
      actions={
        <>
          <Button variant="default" component={Link} to="/employees/import">
            Import a spreadsheet
          </Button>
          <Button onClick={inviting.open}>Invite employee</Button>
        </>
      }>
      <CompanyIdCard />
      <Loaded query={query}>{employees => <EmployeeList employees={employees} />}</Loaded>
      {isInviting && <InviteDialog onClose={inviting.close} />}
    </Page>
  );
}
