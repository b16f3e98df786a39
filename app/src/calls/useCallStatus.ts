import {SECOND_MS} from '@earshot/protocol';

import {stopwatch} from '../format/time';
import {useNow} from '../hooks/useNow';
import {selectIsOnline} from '../redux/connectionSlice';
import {useAppSelector} from '../redux/hooks';
import type {LiveCall} from './callMachine';

const PHASE_WORDS = {
  calling: 'Calling…',
  ringing: 'Ringing…',
  incoming: 'Incoming call',
  answering: 'Connecting…',
};

interface CallStatus {
  /** Such as "Ringing…" or "2:47". */
  words: string;
  isReconnecting: boolean;
}

export function useCallStatus(call: LiveCall): CallStatus {
  const isOnline = useAppSelector(selectIsOnline);
  const serverNow = useNow(SECOND_MS);

  if (!isOnline || (call.phase === 'connected' && call.peer.isReconnecting)) {
    return {words: 'Reconnecting…', isReconnecting: true};
  }
  const words =
    call.phase === 'connected' ? stopwatch(serverNow - call.connectedAt) : PHASE_WORDS[call.phase];
  return {words, isReconnecting: false};
}
