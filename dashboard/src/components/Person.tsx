import {Group, Text} from '@mantine/core';
import type {ReactElement} from 'react';

import {PersonAvatar} from './PersonAvatar';

interface Props {
  name: string;
  detail?: string | null;
}

export function Person({name, detail}: Props): ReactElement {
  return (
    <Group gap={8} wrap="nowrap">
      <PersonAvatar name={name} />
      <div>
        <Text size="sm" fw={600} lh={1.3}>
          <bdi>{name}</bdi>
        </Text>
        {detail && (
          <Text size="xs" c="dimmed">
            <bdi>{detail}</bdi>
          </Text>
        )}
      </div>
    </Group>
  );
}
