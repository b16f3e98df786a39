import {SECOND_MS} from '@earshot/protocol';

import {stopwatch} from '../format/time';
import {useNow} from '../hooks/useNow';
import {selectIsOnline} from '../redux/connectionSlice';
import {selectEmployee} from '../redux/directorySlice';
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
  const peer = useAppSelector(state => selectEmployee(state, call.peerId));
  const serverNow = useNow(SECOND_MS);

  if (!isOnline || (call.phase === 'connected' && call.peer.isReconnecting)) {
    return {words: 'Reconnecting…', isReconnecting: true};
  }
  // Someone who has only been invited has no phone to ring.
  if (call.phase === 'ringing' && peer?.status === 'invited') {
    return {words: 'Not on Earshot yet', isReconnecting: false};
  }
  const words =
    call.phase === 'connected' ? stopwatch(serverNow - call.connectedAt) : PHASE_WORDS[call.phase];
  return {words, isReconnecting: false};
}
