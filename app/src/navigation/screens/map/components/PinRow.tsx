import type {ReactNode} from 'react';

import {ListRow, type ListRowProps} from '../../../../components/layout/ListRow';
import {useNow} from '../../../../hooks/useNow';
import {type Pin, pinAge} from '../../../../location/pins';
import {usePinName} from '../usePinName';
import {PinFace} from './PinFace';

interface PinRowProps extends Partial<ListRowProps> {
  pin: Pin;
}

export function PinRow({pin, ...row}: PinRowProps): ReactNode {
  const nameOf = usePinName();
  return (
    <ListRow
      title={nameOf(pin)}
      subtitle={pinAge(pin, useNow())}
      leading={<PinFace pin={pin} />}
      {...row}
    />
  );
}
