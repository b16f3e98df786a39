import {Paper, QRCode} from '@mantine/core';
import type {ReactElement} from 'react';

import {useJoinLink} from '../hooks/useJoinLink';

interface Props {
  size: number;
}

/** Dark on white in both themes, which is what a camera reads best. */
export function JoinCode({size}: Props): ReactElement {
  return (
    <Paper bg="white" p={2} lh={0} flex="none">
      <QRCode
        value={useJoinLink()}
        size={size}

        aria-label="QR code that fills in the company ID"
      />
    </Paper>
  );
}
