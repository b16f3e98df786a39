import {ActionIcon, Group, Text} from '@mantine/core';
import type {ReactElement} from 'react';
import {IoChevronBack, IoChevronForward} from 'react-icons/io5';

import type {Pages} from '../hooks/usePages';
import {formatCount} from '../text/counts';

interface Props {
  pages: Pages<unknown>;
  /** Brings the top of the list back into view. */
  onTurn?: () => void;
}

export function Pager({pages, onTurn = () => window.scrollTo(0, 0)}: Props): ReactElement | null {
  const {rows, page, pageCount, offset, total} = pages;
  if (pageCount === 1) {
    return null;
  }

  function turnTo(next: number): void {
    pages.turnTo(next);
    onTurn();
  }

  return (
    <Group justify="end" gap={8}>
      <Text size="sm" c="dimmed" aria-live="polite">
        {formatCount(offset + 1)}–{formatCount(offset + rows.length)} of {formatCount(total)}
      </Text>
      <ActionIcon
        variant="default"
        aria-label="Previous page"
        disabled={page === 1}
        onClick={() => turnTo(page - 1)}>
        <IoChevronBack aria-hidden />
      </ActionIcon>
      <ActionIcon
        variant="default"
        aria-label="Next page"
        disabled={page === pageCount}
        onClick={() => turnTo(page + 1)}>
        <IoChevronForward aria-hidden />
      </ActionIcon>
    </Group>
  );
}
