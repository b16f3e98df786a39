import {Table, Text} from '@mantine/core';
import type {ReactElement} from 'react';

import type {AuditEntry} from '@earshot/protocol';

import {Person} from '../../components/Person';
import {dateAndTime} from '../../text/times';

interface Props {
  entries: AuditEntry[];
}

export function AuditTable({entries}: Props): ReactElement {
  return (
    <Table aria-label="Audit log">
      <Table.Thead>
        <Table.Tr>
          <Table.Th visibleFrom="md" w={170}>
            When
          </Table.Th>
          <Table.Th visibleFrom="md" w="26%">
            Who
          </Table.Th>
          <Table.Th>What</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {entries.map(({id, at, actorName, summary}) => (
          <Table.Tr key={id}>
            <Table.Td visibleFrom="md" c="dimmed">
              {dateAndTime(at)}
            </Table.Td>
            <Table.Td visibleFrom="md">
              <Person name={actorName} />
            </Table.Td>
            <Table.Td>
              <bdi>{summary}</bdi>
              <Text size="xs" c="dimmed" hiddenFrom="md">
                <bdi>{actorName}</bdi> · {dateAndTime(at)}
              </Text>
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
