import {Badge, Box, Group, Table, Text} from '@mantine/core';
import type {ReactElement} from 'react';

import {type StaffPreviewRow, formatPhoneNumber, jobAndTeam} from '@earshot/protocol';

import {OUTCOME_TONES, resultsOf} from './outcomes';

interface Props {
  row: StaffPreviewRow;
}

export function PreviewRow({row}: Props): ReactElement {
  const readAs = row.phoneE164 && formatPhoneNumber(row.phoneE164);
  const results = (
    <Group gap={4}>
      {resultsOf(row).map(result => (
        <Badge key={result} color={OUTCOME_TONES[row.outcome]}>
          <bdi>{result}</bdi>
        </Badge>
      ))}
    </Group>
  );
  return (
    <Table.Tr>
      <Table.Td>{row.row}</Table.Td>
      <Table.Td>
        <bdi>{row.fullName}</bdi>
        <Text size="xs" c="dimmed">
          <bdi>{jobAndTeam(row)}</bdi>
        </Text>
        <Box hiddenFrom="md">
          <Text size="xs" c="dimmed" mb={6}>
            <bdi>{readAs ?? row.phoneAsTyped}</bdi>
          </Text>
          {results}
        </Box>
      </Table.Td>
      <Table.Td visibleFrom="md">
        <bdi>{row.phoneAsTyped}</bdi>
      </Table.Td>
      <Table.Td visibleFrom="md">{readAs}</Table.Td>
      <Table.Td visibleFrom="md">{results}</Table.Td>
    </Table.Tr>
  );
}
