import {Alert, Anchor} from '@mantine/core';
import type {ReactElement} from 'react';
import {IoAlertCircleOutline, IoTrashOutline} from 'react-icons/io5';
import {Link} from 'react-router';

import type {Overview} from '@earshot/protocol';

import {countOf} from '../../text/counts';

interface Props {
  overview: Overview;
}

export function NeedsAttention({
  overview: {invitations, openDeletionRequests},
}: Props): ReactElement {
  return (
    <>
      {invitations.failed > 0 && (
        <Alert color="danger" icon={<IoAlertCircleOutline size={20} aria-hidden />}>
          {countOf(invitations.failed, 'invitation')} could not be sent.{' '}
          <Anchor
            component={Link}
            to="/employees?show=unsent"
            inherit
            c="danger"
            fw={600}
            underline="always">
            See whose
          </Anchor>
        </Alert>
      )}
      {openDeletionRequests > 0 && (
        <Alert color="waiting" icon={<IoTrashOutline size={20} aria-hidden />}>
          {countOf(openDeletionRequests, 'person has', 'people have')} asked for their data to be
          deleted.{' '}
          <Anchor
            component={Link}
            to="/deletion-requests"
            inherit
            c="waiting"
            fw={600}
            underline="always">
            Review
          </Anchor>
        </Alert>
      )}
    </>
  );
}
