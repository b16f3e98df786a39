import {Avatar} from '@mantine/core';
import type {ReactElement} from 'react';

import type {Tone} from '../theme/theme';

const AVATAR_TONES: Tone[] = ['live', 'accent', 'info', 'lilac', 'waiting'];

interface Props {
  name: string;
}

export function PersonAvatar({name}: Props): ReactElement {
  const letters = name.replace(/[^\p{L} ]/gu, '').trim();
  return (
    <Avatar
      aria-hidden
      name={letters}
      color="initials"
      allowedInitialsColors={AVATAR_TONES}
      size={34}
    />
  );
}
