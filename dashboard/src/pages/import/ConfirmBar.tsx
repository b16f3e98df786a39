import {Alert, Button, Group, Progress, Stack, Text} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useBeforeUnload} from 'react-router';

import {overviewQuery} from '../../apis/company';
import {Failure} from '../../components/Failure';
import {formatCount} from '../../text/counts';
import {type RowsByOutcome, confirmLabel} from './outcomes';
import type {ImportRun} from './useImport';

interface Props {
  rows: RowsByOutcome;
  run: ImportRun;
  /** The rows on screen are from before the latest choice of column or country. */
  isRereading: boolean;
  onCancel: () => void;
  children: ReactNode;
}

export function ConfirmBar({rows, run, isRereading, onCancel, children}: Props): ReactElement {
  const toSend = [...rows.invite, ...rows.update];
  const isSending = run.status === 'pending';
  const leftToday = useQuery(overviewQuery).data?.sms.invitationsLeftToday ?? Infinity;
  useBeforeUnload(event => {
    if (isSending) {
      event.preventDefault();
    }
  });
  return (
    <Stack pos="sticky" bottom={0} bg="var(--mantine-color-body)" py="sm" gap="xs">
      {run.status === 'idle' && rows.invite.length > leftToday && (
        <Alert color="waiting">
          Today’s SMS budget covers {formatCount(leftToday)} of these invitations, and the rest wait
          for midnight UTC. Anyone invited can already sign in with the company ID.
        </Alert>
      )}
      <Failure error={run.error} />
      {isSending && (
        <>
          <Text size="sm">
            Saved {formatCount(run.rowsSent)} of {formatCount(toSend.length)}. Keep this page open.
          </Text>
          <Progress aria-label="Import progress" value={(100 * run.rowsSent) / toSend.length} />
        </>
      )}
      <Group gap={8}>
        {children}
        <Group gap={8} ml="auto">
          <Button variant="default" disabled={isSending} onClick={onCancel}>
            Cancel
          </Button>
          <Button
            disabled={toSend.length === 0}
            loading={isSending || isRereading}
            onClick={() => run.start(toSend)}>
            {confirmLabel(rows)}
          </Button>
        </Group>
      </Group>
    </Stack>
  );
}
