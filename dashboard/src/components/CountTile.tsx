import {UnstyledButton} from '@mantine/core';
import type {ReactElement} from 'react';

import {formatCount} from '../text/counts';
import type {Tone} from '../theme/theme';
import classes from './CountTile.module.css';

interface Props {
  count: number;
  label: string;
  tone: Tone;
  isChosen?: boolean;
  onClick: () => void;
}

export function CountTile({count, label, tone, isChosen, onClick}: Props): ReactElement {
  return (
    <UnstyledButton
      className={`${classes.tile} mantine-active`}
      aria-pressed={isChosen}
      bg={`var(--mantine-color-${tone}-light)`}
      c={tone}
      onClick={onClick}>
      <span className={classes.count}>{formatCount(count)}</span> {label}
    </UnstyledButton>
  );
}
