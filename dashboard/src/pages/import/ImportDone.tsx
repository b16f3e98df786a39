import {Button} from '@mantine/core';
import type {ReactElement, ReactNode} from 'react';
import {IoCheckmarkCircleOutline} from 'react-icons/io5';
import {Link} from 'react-router';

import type {StaffImportResult} from '@earshot/protocol';

import {Notice} from '../../components/Notice';
import {formatCount} from '../../text/counts';
import {ImportStep} from './ImportStep';

interface Props {
  saved: StaffImportResult;
  children: ReactNode;
}

export function ImportDone({saved: {invited, updated}, children}: Props): ReactElement {
  return (
    <ImportStep title="Import finished">
      <Notice
        icon={IoCheckmarkCircleOutline}
        tone="live"
        title={`${formatCount(invited)} invited, ${formatCount(updated)} updated`}
        description={
          invited > 0
            ? 'Invitations are going out by SMS. The list of employees shows how far each one has got.'
            : 'The new details are in everyone’s directory.'
        }>
        {children}
        <Button component={Link} to="/employees">
          See employees
        </Button>
      </Notice>
    </ImportStep>
  );
}
