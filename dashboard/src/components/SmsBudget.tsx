import {Progress, Stack, Text} from '@mantine/core';
import type {ReactElement} from 'react';

import type {Overview} from '@earshot/protocol';

import {countOf, formatCount} from '../text/counts';

interface Props {
  sms: Overview['sms'];
}

export function SmsBudget({
  sms: {sentToday, dailyBudget, invitationsLeftToday},
}: Props): ReactElement {
  return (
    <Stack gap={8}>
      <Text size="sm">
        {formatCount(sentToday)} of {countOf(dailyBudget, 'text')} sent today
      </Text>
      <Progress
        aria-label="Share of today’s texts used"
        value={Math.min(100, (100 * sentToday) / dailyBudget)}
      />
      <Text size="sm" c="dimmed">
        {countOf(invitationsLeftToday, 'more invitation')} can go out today, and any others wait for
        midnight UTC. The rest of the budget is kept for sign-in codes.
      </Text>
    </Stack>
  );
}
