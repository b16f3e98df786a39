import type {ReactNode} from 'react';

import {Text} from '../../../../components/text/Text';

interface UnshownContentProps {
  isOwn: boolean;
}

/** Stands in for content that failed to draw, so that one message cannot close a chat for good. */
export function UnshownContent({isOwn}: UnshownContentProps): ReactNode {
  return (
    <Text variant="secondary" color={isOwn ? 'onFill' : 'slate'}>
      This message cannot be shown
    </Text>
  );
}
