import {Table, VisuallyHidden} from '@mantine/core';
import type {ReactElement} from 'react';

/** Heads the column that holds each row's `RowMenu`. */
export function RowMenuHeading(): ReactElement {
  return (
    <Table.Th w={44} p={0}>
      <VisuallyHidden>Actions</VisuallyHidden>
    </Table.Th>
  );
}
