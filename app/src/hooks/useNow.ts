import {useEffect, useState} from 'react';

import {MINUTE_MS} from '@earshot/protocol';

import {useSession} from '../contexts/SessionContext';

/** The server's time, read again every so often, so that "Today" and "4 min ago" stay true. */
export function useNow(everyMs = MINUTE_MS): number {
  const {services, socket} = useSession();
  const [now, setNow] = useState(() => socket.serverNow());
  useEffect(
    () => services.clock.after(everyMs, () => setNow(socket.serverNow())),
    [services, socket, everyMs, now],
  );
  return now;
}
