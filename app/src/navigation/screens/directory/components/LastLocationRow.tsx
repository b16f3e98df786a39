import {type ReactNode, useCallback} from 'react';

import {Icon} from '../../../../components/icons/Icon';
import {ListRow} from '../../../../components/layout/ListRow';
import {useSession} from '../../../../contexts/SessionContext';
import {timeAgo} from '../../../../format/time';
import {useLoaded} from '../../../../hooks/useLoaded';
import {useNow} from '../../../../hooks/useNow';

interface LastLocationRowProps {
  employeeId: string;
}

export function LastLocationRow({employeeId}: LastLocationRowProps): ReactNode {
  const {messenger} = useSession();
  const now = useNow();
  const [sent] = useLoaded(useCallback(() => messenger.findByKind('location', 0), [messenger]));
  const latest =
    sent.phase === 'loaded' && sent.value.find(({senderId}) => senderId === employeeId);
  return (
    <ListRow
      title={latest ? timeAgo(latest.createdAt, now) : 'Not shared'}
      subtitle="Last shared location"
      lines={0}
      leading={<Icon name="navigate-outline" size={22} color="slate" />}
    />
  );
}
