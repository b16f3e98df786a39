import {Badge, Box, Button, Group, Table, Text} from '@mantine/core';
import {upperFirst} from '@mantine/hooks';
import type {ReactElement} from 'react';

import {type AdminEmployee, formatPhoneNumber} from '@earshot/protocol';

import {Person} from '../../components/Person';
import {timeAgo, timeOfDay} from '../../text/times';
import {type EmployeeDialog, EmployeeMenu} from './EmployeeMenu';
import {standingOf} from './standing';
import {useEmployeeActions} from './useEmployeeActions';

interface Props {
  employee: AdminEmployee;
  onOpen: (dialog: EmployeeDialog) => void;
}

export function EmployeeRow({employee, onOpen}: Props): ReactElement {
  const {lastSeenAt, lockedUntil, pendingPhoneE164} = employee;
  const {label, tone, resendLabel} = standingOf(employee);
  const actions = useEmployeeActions(employee);
  const lastSeen = lastSeenAt ? upperFirst(timeAgo(lastSeenAt)) : '–';
  const badges = (
    <Group gap={4}>
      <Badge color={tone}>{label}</Badge>
      {employee.role === 'admin' && <Badge>Admin</Badge>}
      {lockedUntil && <Badge color="danger">Locked until {timeOfDay(lockedUntil)}</Badge>}
    </Group>
  );
  return (
    <Table.Tr>
      <Table.Td>
        <Person name={employee.fullName} detail={employee.jobTitle} />
        <Box hiddenFrom="xs" ml={42} mt={6}>
          {badges}
        </Box>
      </Table.Td>
      <Table.Td visibleFrom="xs">
        {formatPhoneNumber(employee.phoneE164)}
        {pendingPhoneE164 && (
          <Text size="xs" c="waiting">
            {formatPhoneNumber(pendingPhoneE164)} once they confirm
          </Text>
        )}
      </Table.Td>
      <Table.Td visibleFrom="lg">
        <bdi>{employee.team}</bdi>
      </Table.Td>
      <Table.Td visibleFrom="xs">{badges}</Table.Td>
      <Table.Td visibleFrom="md">
        {resendLabel ? (
          <Button variant="subtle" ml={-11} loading={actions.isBusy} onClick={actions.resend}>
            {resendLabel}
          </Button>
        ) : (
          lastSeen
        )}
      </Table.Td>
      <Table.Td p={0}>
        <EmployeeMenu employee={employee} actions={actions} onOpen={onOpen} />
      </Table.Td>
    </Table.Tr>
  );
}
