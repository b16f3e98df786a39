import {Button, Group} from '@mantine/core';
import type {ReactElement} from 'react';

import {formatCount} from '../text/counts';

interface Props<Value> {
  label: string;
  options: {value: Value; label: string; count: number}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Pills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Group role="group" aria-label={label} gap={8}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Button
            key={option.value}
            aria-pressed={isChosen}
            variant={isChosen ? 'ink' : 'light'}
            color="neutral"
            c={isChosen ? undefined : 'var(--mantine-color-text)'}
            radius="xl"
            px={{base: 12, xs: 16}}
            onClick={() => onChange(option.value)}>
            {option.label} {formatCount(option.count)}
          </Button>
        );
      })}
    </Group>
  );
}
