import {Button, Group, Paper, Text} from '@mantine/core';
import {useClipboard} from '@mantine/hooks';
import type {ReactElement} from 'react';
import {Link} from 'react-router';

import {useJoinLink} from '../hooks/useJoinLink';
import {useMe} from '../hooks/useMe';
import {JoinCode} from './JoinCode';

export function CompanyIdCard(): ReactElement {
  const {company} = useMe();
  const link = useJoinLink();
  const clipboard = useClipboard();
  return (
    <Paper
      component="section"
      aria-label="Company ID"
      bg="var(--mantine-color-lilac-light)"
      radius="lg"
      p={14}>
      <Group justify="space-between">
        <Group gap={12} wrap="nowrap">
          <JoinCode size={72} />
          <div>
            <Text size="xs" c="dimmed">
              Company ID
            </Text>
            <Text fz={22} fw={600} lts="0.07em" lh={1.3}>
              {company.code}
            </Text>
            <Text size="xs" c="dimmed">
              Only invited numbers can sign in with it.
            </Text>
          </div>
        </Group>
        <Group gap={12}>
          <Button variant="default" aria-live="polite" onClick={() => clipboard.copy(link)}>
            {clipboard.copied ? 'Copied' : 'Copy link'}
          </Button>
          <Button variant="default" component={Link} to="/poster">
            Print poster
          </Button>
        </Group>
      </Group>
      {clipboard.error && (
        <Text role="alert" size="sm" mt="xs">
          This browser would not copy it. The link is <bdi>{link}</bdi>
        </Text>
      )}
    </Paper>
  );
}
