import {Paper, Stack, Title} from '@mantine/core';
import type {ReactElement, ReactNode} from 'react';

interface Props {
  title: string;
  children: ReactNode;
}

export function Section({title, children}: Props): ReactElement {
  return (
    <Paper
      component="section"
      aria-label={title}
      radius="lg"
      p={{base: 'md', sm: 'lg'}}
      bd="1px solid var(--divider)">
      <Stack gap="sm">
        <Title order={2}>{title}</Title>
        {children}
      </Stack>
    </Paper>
  );
}
