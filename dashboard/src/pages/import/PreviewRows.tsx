import {SimpleGrid, Table, Text} from '@mantine/core';
import {type ReactElement, useState} from 'react';

import type {ImportOutcome} from '@earshot/protocol';

import {CountTile} from '../../components/CountTile';
import {Pager} from '../../components/Pager';
import {usePages} from '../../hooks/usePages';
import {PreviewRow} from './PreviewRow';
import {OUTCOME_TONES, type RowsByOutcome} from './outcomes';

interface Props {
  rows: RowsByOutcome;
}

export function PreviewRows({rows}: Props): ReactElement {
  const [only, setOnly] = useState<ImportOutcome>();
  const shown = only
    ? rows[only]
    : [...rows.fix, ...rows.invite, ...rows.update, ...rows.unchanged];
  const pages = usePages(shown, only ?? 'all');
  const tiles: [ImportOutcome, string][] = [
    ['invite', 'to invite'],
    ['update', 'to update'],
    ['unchanged', 'unchanged'],
    ['fix', rows.fix.length === 1 ? 'needs a fix' : 'need a fix'],
  ];
  return (
    <>
      <SimpleGrid cols={{base: 2, sm: 4}} spacing={12}>
        {tiles.map(([outcome, label]) => (
          <CountTile
            key={outcome}
            count={rows[outcome].length}
            label={label}
            tone={OUTCOME_TONES[outcome]}
            isChosen={outcome === only}
            onClick={() => setOnly(outcome === only ? undefined : outcome)}
          />
        ))}
      </SimpleGrid>
      {shown.length === 0 ? (
        <Text c="dimmed" ta="center" py="xl">
          There are no rows of this kind.
        </Text>
      ) : (
        <Table aria-label="Preview">
          <Table.Thead>
            <Table.Tr>
              <Table.Th w={56}>Row</Table.Th>
              <Table.Th>Name</Table.Th>
              <Table.Th visibleFrom="md">As typed</Table.Th>
              <Table.Th visibleFrom="md">Read as</Table.Th>
              <Table.Th visibleFrom="md">Result</Table.Th>
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {pages.rows.map(row => (
              <PreviewRow key={row.row} row={row} />
            ))}
          </Table.Tbody>
        </Table>
      )}
      <Pager pages={pages} />
    </>
  );
}
