import {Paper, QRCode} from '@mantine/core';
import type {ReactElement} from 'react';

interface Props {
  link: string;
  size: number;
}

/** Dark on white in both themes, which is what a camera reads best. */
export function JoinCode({link, size}: Props): ReactElement {
  return (
    <Paper bg="white" p={2} lh={0} flex="none">
      <QRCode
        value={link}
        size={size}

        aria-label="QR code that fills in the company ID"
      />
    </Paper>
  );
}
