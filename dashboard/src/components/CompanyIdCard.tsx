import {Button, Group, Paper, Skeleton, Text} from '@mantine/core';
import {useClipboard} from '@mantine/hooks';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Link} from 'react-router';

import {overviewQuery} from '../apis/company';
import {useMe} from '../hooks/useMe';
import {JoinCode} from './JoinCode';

export function CompanyIdCard(): ReactElement {
  const {company} = useMe();
  const link = useQuery(overviewQuery).data?.joinUrl;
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
          {link ? <JoinCode link={link} size={72} /> : <Skeleton w={76} h={76} flex="none" />}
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
          <Button
            variant="default"
            aria-live="polite"
            disabled={!link}
            onClick={() => clipboard.copy(link)}>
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
