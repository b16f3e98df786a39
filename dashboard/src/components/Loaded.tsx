import {Alert, Button, Skeleton, Stack} from '@mantine/core';
import type {ReactElement, ReactNode} from 'react';
import {IoAlertCircleOutline} from 'react-icons/io5';

import {messageOf} from '../apis/http';
import {Notice} from './Notice';

const SKELETON_ROWS = 4;

interface Props<Data> {
  query: {data: Data | undefined; error: Error | null; refetch: () => unknown};
  children: (data: Data) => ReactNode;
}

/** A skeleton while a query loads, its error with Retry, or its data. */
export function Loaded<Data>({query, children}: Props<Data>): ReactElement {
  const {data, error, refetch} = query;
  if (data !== undefined) {
    return (
      <>
        {error && <Alert color="waiting">This may be out of date. {messageOf(error)}</Alert>}
        {children(data)}
      </>
    );
  }
  if (error) {
    return (
      <Notice
        icon={IoAlertCircleOutline}
        tone="danger"
        title="This did not load"
        description={messageOf(error)}>
        <Button onClick={() => refetch()}>Retry</Button>
      </Notice>
    );
  }
  return (
    <Stack role="status" aria-label="Loading" gap="xs">
      {Array.from({length: SKELETON_ROWS}, (_, row) => (
        <Skeleton key={row} height={52} radius="md" />
      ))}
    </Stack>
  );
}
