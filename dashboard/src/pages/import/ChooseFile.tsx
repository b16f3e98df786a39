import {Alert, Button, FileButton, List, Paper, Title} from '@mantine/core';
import {type DragEvent, type ReactElement, useRef, useState} from 'react';
import {IoDocumentTextOutline} from 'react-icons/io5';

import {
  IMPORT_TOO_LARGE,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MB,
  MAX_IMPORT_ROWS,
} from '@earshot/protocol';

import type {StaffUpload} from '../../apis/staffImport';
import {Notice} from '../../components/Notice';
import {countOf} from '../../text/counts';
import {ImportStep} from './ImportStep';

interface Props {
  onChoose: (upload: StaffUpload) => void;
}

export function ChooseFile({onChoose}: Props): ReactElement {
  const [isDraggedOver, setIsDraggedOver] = useState(false);
  const [problem, setProblem] = useState<string>();
  const forgetChoice = useRef<() => void>(null);

  function take(file: File | null): void {
    // Or the browser would ignore the same file when it is mended and chosen again.
    forgetChoice.current?.();
    if (file && file.size > MAX_IMPORT_BYTES) {
      setProblem(IMPORT_TOO_LARGE);
      return;
    }
    file?.arrayBuffer().then(
      bytes => onChoose({name: file.name, bytes}),
      () => setProblem('That could not be opened. Choose an .xlsx or CSV file.'),
    );
  }

  function hover(event: DragEvent): void {
    event.preventDefault();
    setIsDraggedOver(true);
  }

  function drop(event: DragEvent): void {
    event.preventDefault();
    setIsDraggedOver(false);
    const {files} = event.dataTransfer;
    if (files.length > 1) {
      setProblem('Drop one file at a time.');
    } else {
      take(files.item(0));
    }
  }

  return (
    <ImportStep title="Import a spreadsheet">
      {problem && <Alert color="danger">{problem}</Alert>}
      <Paper
        radius="lg"
        px="md"
        bd="2px dashed var(--mantine-color-default-border)"
        bg={isDraggedOver ? 'var(--surface)' : undefined}
        onDragOver={hover}
        onDragLeave={() => setIsDraggedOver(false)}
        onDrop={drop}>
        <Notice
          icon={IoDocumentTextOutline}
          title="Drop your staff list here"
          description={`An .xlsx or CSV file of up to ${countOf(MAX_IMPORT_ROWS, 'row')} and ${MAX_IMPORT_MB} MB.`}>
          <FileButton accept=".xlsx,.csv,.tsv,.txt" resetRef={forgetChoice} onChange={take}>
            {props => <Button {...props}>Choose a file</Button>}
          </FileButton>
        </Notice>
      </Paper>
      <Title order={2}>Use the list that you already have</Title>
      <List c="dimmed" spacing={6} mt={-8}>
        <List.Item>It needs names and mobile numbers. Job titles and teams are optional.</List.Item>
        <List.Item>Columns can be in any order, and any others are ignored.</List.Item>
        <List.Item>
          People who are already here are matched by number, and never invited twice.
        </List.Item>
        <List.Item>Nothing is sent until you have checked the preview.</List.Item>
      </List>
    </ImportStep>
  );
}
