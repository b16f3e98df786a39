import {Button} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {IoAlertCircleOutline} from 'react-icons/io5';

import type {StaffFileQuery} from '@earshot/protocol';

import {messageOf, refusalOf} from '../../apis/http';
import {type StaffUpload, fetchRowsToFix, previewQuery} from '../../apis/staffImport';
import {CsvDownload} from '../../components/CsvDownload';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {countOf} from '../../text/counts';
import {ConfirmBar} from './ConfirmBar';
import {ImportDone} from './ImportDone';
import {ImportStep} from './ImportStep';
import {PreviewRows} from './PreviewRows';
import {ReadingChoices} from './ReadingChoices';
import {groupByOutcome} from './outcomes';
import {useImport} from './useImport';

interface Props {
  upload: StaffUpload;
  onStartOver: () => void;
}

export function ReviewFile({upload, onStartOver}: Props): ReactElement {
  const [choices, setChoices] = useState<StaffFileQuery>({});
  const query = useQuery(previewQuery(upload, choices));
  const run = useImport();
  const rows = groupByOutcome(query.data?.rows ?? []);
  const rowsToFix = rows.fix.length > 0 && (
    <CsvDownload fileName="rows-to-fix.csv" fetchCsv={() => fetchRowsToFix(upload, choices)}>
      Download the {countOf(rows.fix.length, 'row')} to fix
    </CsvDownload>
  );

  if (run.status === 'success') {
    return <ImportDone saved={run.saved}>{rowsToFix}</ImportDone>;
  }
  if (refusalOf(query.error)?.code === 'unreadable_file') {
    return (
      <ImportStep title="Import a spreadsheet">
        <Notice
          icon={IoAlertCircleOutline}
          tone="danger"
          title={`${upload.name} cannot be imported`}
          description={messageOf(query.error)}>
          <Button onClick={onStartOver}>Choose another file</Button>
        </Notice>
      </ImportStep>
    );
  }
  return (
    <ImportStep title="Check before inviting">
      <Loaded query={query}>
        {preview => (
          <>
            <ReadingChoices
              fileName={upload.name}
              preview={preview}
              choices={choices}
              isLocked={run.status === 'pending'}
              onChange={setChoices}
            />
            <PreviewRows rows={rows} />
            <ConfirmBar
              rows={rows}
              run={run}
              isRereading={query.isPlaceholderData}
              onCancel={onStartOver}>
              {rowsToFix}
            </ConfirmBar>
          </>
        )}
      </Loaded>
    </ImportStep>
  );
}
