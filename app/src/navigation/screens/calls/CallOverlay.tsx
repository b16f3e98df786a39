import type {ReactNode} from 'react';

import {selectCall, selectIsCallOnScreen} from '../../../redux/callSlice';
import {useAppSelector} from '../../../redux/hooks';
import {EndedCallScreen} from './EndedCallScreen';
import {IncomingCallScreen} from './IncomingCallScreen';
import {OngoingCallScreen} from './OngoingCallScreen';
import {CallBackdrop} from './components/CallBackdrop';

/** Covers the navigators, so that a call shows over any screen and leaves it as it was. */
export function CallOverlay(): ReactNode {
  const call = useAppSelector(selectCall);
  const isOnScreen = useAppSelector(selectIsCallOnScreen);
  if (call.phase === 'idle' || !isOnScreen) {
    return null;
  }

  return (
    <CallBackdrop>
      {call.phase === 'incoming' && <IncomingCallScreen peerId={call.peerId} />}
      {call.phase === 'ended' && <EndedCallScreen call={call} />}
      {call.phase !== 'incoming' && call.phase !== 'ended' && <OngoingCallScreen call={call} />}
    </CallBackdrop>
  );
}
