import {Table} from '@mantine/core';
import type {ReactElement} from 'react';

import type {AdminEmployee} from '@earshot/protocol';

import {RowMenuHeading} from '../../components/RowMenuHeading';
import type {EmployeeDialog} from './EmployeeMenu';
import {EmployeeRow} from './EmployeeRow';

interface Props {
  employees: AdminEmployee[];
  onOpen: (dialog: EmployeeDialog) => void;
}

export function EmployeeTable({employees, onOpen}: Props): ReactElement {
  return (
    <Table aria-label="Employees" mt={-8}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>Name</Table.Th>
          <Table.Th visibleFrom="xs" w={160}>
            Mobile
          </Table.Th>
          <Table.Th visibleFrom="lg" w="16%">
            Team
          </Table.Th>
          <Table.Th visibleFrom="xs" w={{base: 120, md: 184}}>
            Status
          </Table.Th>
          <Table.Th visibleFrom="md" w={112}>
            Last seen
          </Table.Th>
          <RowMenuHeading />
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {employees.map(employee => (
          <EmployeeRow key={employee.id} employee={employee} onOpen={onOpen} />
        ))}
      </Table.Tbody>
    </Table>
  );
}
