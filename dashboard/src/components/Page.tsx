import {Anchor, Group, Stack, Text, Title} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import type {ReactElement, ReactNode} from 'react';
import {Link} from 'react-router';

import classes from './Page.module.css';

interface Props {
  title: string;
  parent?: {title: string; path: string};
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({title, parent, description, actions, children}: Props): ReactElement {
  useDocumentTitle(`${title} · Earshot`);
  return (
    <Stack gap={18}>
      <div>
        {parent && (
          <Anchor component={Link} to={parent.path} c="dimmed" size="xs">
            {parent.title}
          </Anchor>
        )}
        <Group justify="space-between" mih="var(--control-height)">
          <Title>{title}</Title>
          {actions && (
            <Group gap={8} className={classes.actions}>
              {actions}
            </Group>
          )}
        </Group>
        {description && (
          <Text c="dimmed" mt={6}>
            {description}
          </Text>
        )}
      </div>
      {children}
    </Stack>
  );
}
