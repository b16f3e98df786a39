import type {ReactNode} from 'react';

import type {Instant} from '@earshot/protocol';

import {Icon} from '../../../../components/icons/Icon';
import {ListRow} from '../../../../components/layout/ListRow';
import {timeAgo} from '../../../../format/time';
import type {Loading} from '../../../../hooks/useLoaded';
import {useNow} from '../../../../hooks/useNow';
import {useLastSharedAt} from '../../../../location/useLastSharedAt';

interface LastLocationRowProps {
  employeeId: string;
}

function wordsFor(sharedAt: Loading<Instant | null>, now: number): string {
  switch (sharedAt.phase) {
    case 'loading':
      return 'Checking…';
    case 'failed':
      return sharedAt.message;
    case 'loaded':
      return sharedAt.value ? timeAgo(sharedAt.value, now) : 'Not shared';
  }
}

export function LastLocationRow({employeeId}: LastLocationRowProps): ReactNode {
  const sharedAt = useLastSharedAt(employeeId);
  const now = useNow();
  return (
    <ListRow
      title={wordsFor(sharedAt, now)}
      subtitle="Last shared location"
      lines={0}
      leading={<Icon name="navigate-outline" size={22} color="slate" />}
    />
  );
}
