import {EmptyState} from '@mantine/core';
import type {ReactElement, ReactNode} from 'react';
import type {IconType} from 'react-icons';

import type {Tone} from '../theme/theme';

interface Props {
  icon: IconType;
  tone?: Tone;
  title: string;
  description?: string;
  /** The next step. */
  children?: ReactNode;
}

/** Stands in place of content that is empty, failed or finished. */
export function Notice({
  icon: Icon,
  tone = 'lilac',
  title,
  description,
  children,
}: Props): ReactElement {
  return (
    <EmptyState
      role={tone === 'danger' ? 'alert' : undefined}
      variant="light"
      color={tone}
      icon={<Icon aria-hidden />}
      title={title}
      description={description}
      py={56}>
      {children && <EmptyState.Actions mt="sm">{children}</EmptyState.Actions>}
    </EmptyState>
  );
}
