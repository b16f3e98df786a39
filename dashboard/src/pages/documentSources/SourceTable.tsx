import {Table} from '@mantine/core';
import type {ReactElement} from 'react';

import type {AdminDocumentSource} from '@earshot/protocol';

import {EditOrDeleteMenu} from '../../components/EditOrDeleteMenu';
import {RowMenuHeading} from '../../components/RowMenuHeading';
import {RowTitle} from '../../components/RowTitle';
import {KINDS} from './kinds';

interface Props {
  sources: AdminDocumentSource[];
  onEdit: (source: AdminDocumentSource) => void;
  onDelete: (source: AdminDocumentSource) => void;
}

export function SourceTable({sources, onEdit, onDelete}: Props): ReactElement {
  return (
    <Table aria-label="Document sources">
      <Table.Thead>
        <Table.Tr>
          <Table.Th>Name</Table.Th>
          <Table.Th w="40%" visibleFrom="xs">
            Server
          </Table.Th>
          <RowMenuHeading />
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {sources.map(source => (
          <Table.Tr key={source.id}>
            <Table.Td>
              <RowTitle
                icon={KINDS[source.kind].icon}
                name={source.name}
                description={KINDS[source.kind].label}
                onClick={() => onEdit(source)}
              />
            </Table.Td>
            <Table.Td visibleFrom="xs">{new URL(source.address).host}</Table.Td>
            <Table.Td p={0}>
              <EditOrDeleteMenu
                name={source.name}
                onEdit={() => onEdit(source)}
                onDelete={() => onDelete(source)}
              />
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
