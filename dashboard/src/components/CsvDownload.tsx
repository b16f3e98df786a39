import {Button, DownloadTrigger} from '@mantine/core';
import type {ReactElement, ReactNode} from 'react';

import {announceFailure} from './announce';

interface Props {
  fileName: string;
  fetchCsv: () => Promise<Blob>;
  children: ReactNode;
}

export function CsvDownload({fileName, fetchCsv, children}: Props): ReactElement {
  return (
    <DownloadTrigger data={fetchCsv} fileName={fileName} onError={announceFailure}>
      {({download, loading}) => (
        <Button variant="subtle" loading={loading} onClick={download}>
          {children}
        </Button>
      )}
    </DownloadTrigger>
  );
}
