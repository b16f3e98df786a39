import {Group, Text} from '@mantine/core';
import type {ReactElement} from 'react';

import logo from '../logo.svg';

export function Brand(): ReactElement {
  return (
    <Group gap={8} wrap="nowrap">
      <img src={logo} alt="" width={32} height={32} />
      <Text fz={20} fw={600}>
        Earshot
      </Text>
    </Group>
  );
}
