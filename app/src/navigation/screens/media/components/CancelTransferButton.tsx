import type {ReactNode} from 'react';

import {type DiscColors, RoundButton} from '../../../../components/buttons/RoundButton';
import type {RunningTransfer} from '../useMessageFile';

interface CancelTransferButtonProps extends DiscColors {
  transfer: RunningTransfer;
}

export function CancelTransferButton({transfer, ...colors}: CancelTransferButtonProps): ReactNode {
  return (
    <RoundButton
      {...colors}
      label={`Cancel ${transfer.direction}`}
      icon="close"
      progress={transfer.progress}
      onPress={transfer.cancel}
    />
  );
}
