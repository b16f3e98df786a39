import type {ReactNode} from 'react';

import {Icon} from '../../../../components/icons/Icon';
import {PersonRow} from '../../../../components/layout/PersonRow';

interface ChoosablePersonProps {
  employeeId: string;
  isChosen: boolean;
  onPress(): void;
}

export function ChoosablePerson({employeeId, isChosen, onPress}: ChoosablePersonProps): ReactNode {
  return (
    <PersonRow
      employeeId={employeeId}
      role="checkbox"
      aria-checked={isChosen}
      onPress={onPress}
      trailing={
        <Icon
          name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={isChosen ? 'accent' : 'slate'}
        />
      }
    />
  );
}
