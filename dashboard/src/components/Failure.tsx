import {Alert} from '@mantine/core';
import type {ReactNode} from 'react';
import {IoAlertCircleOutline} from 'react-icons/io5';

import {messageOf} from '../apis/http';

interface Props {
  error: Error | null;
}

export function Failure({error}: Props): ReactNode {
  return (
    error && (
      <Alert color="danger" icon={<IoAlertCircleOutline size={20} aria-hidden />}>
        {messageOf(error)}
      </Alert>
    )
  );
}
