import {useEffect, useMemo, useState} from 'react';

import type {Thread} from '../../../messenger/types';
import {type TimelineRow, timelineOf} from './timeline';

export function useTimeline(thread: Thread): TimelineRow[] {
  const [formerTopIds] = useState(() => new Set<string>());
  const topId = thread.messages[0]?.id;
  useEffect(() => {
    if (topId) {
      formerTopIds.add(topId);
    }
  }, [formerTopIds, topId]);
  return useMemo(() => timelineOf(thread, formerTopIds), [thread, formerTopIds]);
}
