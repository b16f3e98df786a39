import {SECOND_MS} from '@earshot/protocol';

import type {Cancel} from '../device/types';
import {selectListeningIds} from '../redux/listeningSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';

const JOIN_RETRY_MS = 3 * SECOND_MS;

/** Keeps the server's idea of what this phone listens to in step with the Listen switches. */
export function stayTunedIn({socket, store, services, onClose}: SessionCore): void {
  let cancelRetry: Cancel | undefined;
  const join = (channelId: string): boolean => socket.send('ptt.join', {channelId});
  const leave = (channelId: string): boolean => socket.send('ptt.leave', {channelId});
  const joinAll = (): void => selectListeningIds(store.getState()).forEach(join);

  socket.on('session.ready', joinAll);
  socket.on('error', ({event, code}) => {
    if (event === 'ptt.join' && code !== 'not_found') {
      cancelRetry?.();
      cancelRetry = services.clock.after(JOIN_RETRY_MS, joinAll);
    }
  });
  onClose(() => cancelRetry?.());
  onClose(
    watch(store, selectListeningIds, (ids, before) => {
      before.filter(id => !ids.includes(id)).forEach(leave);
      ids.filter(id => !before.includes(id)).forEach(join);
    }),
  );
}
