import {Group, Text, ThemeIcon, UnstyledButton} from '@mantine/core';
import type {ReactElement} from 'react';
import type {IconType} from 'react-icons';

interface Props {
  icon: IconType;
  name: string;
  description?: string;
  onClick: () => void;
}

/** The first cell of a row whose subject can be edited. */
export function RowTitle({icon: Icon, name, description, onClick}: Props): ReactElement {
  return (
    <Group gap={10} wrap="nowrap">
      <ThemeIcon variant="light" color="lilac" size={38} visibleFrom="xs">
        <Icon size={20} aria-hidden />
      </ThemeIcon>
      <UnstyledButton flex={1} mih="var(--control-height)" onClick={onClick}>
        <Text size="sm" fw={600}>
          <bdi>{name}</bdi>
        </Text>
        <Text size="xs" c="dimmed">
          {description}
        </Text>
      </UnstyledButton>
    </Group>
  );
}
