import {type ReactNode, useEffect, useSyncExternalStore} from 'react';

import {isLive} from '../calls/callMachine';
import {PermissionSheet} from '../components/sheets/PermissionSheet';
import {SheetHost} from '../components/sheets/SheetHost';
import {useRuntime, useServices} from '../contexts/RuntimeContext';
import {SessionContext} from '../contexts/SessionContext';
import {selectCall, selectHasLiveCall, selectIsCallOnScreen} from '../redux/callSlice';
import {useAppSelector} from '../redux/hooks';
import {IncomingCallScreen} from './screens/calls/IncomingCallScreen';
import {OngoingCallScreen} from './screens/calls/OngoingCallScreen';
import {CallBackdrop} from './screens/calls/components/CallBackdrop';

/** The window outlasts a minimised call, because InCallManager stops when an activity closes. */
function useStepAside(): void {
  const {alerts, crashReports} = useServices();
  const {callWindow} = alerts;
  const isInFront = useSyncExternalStore(callWindow.subscribe, callWindow.isInFront);
  const hasLiveCall = useAppSelector(selectHasLiveCall);
  const isCallOnScreen = useAppSelector(selectIsCallOnScreen);

  useEffect(() => {
    if (isInFront && !hasLiveCall) {
      callWindow.close();
    } else if (isInFront && !isCallOnScreen) {
      callWindow.leaveForApp().catch(crashReports.report);
    }
  }, [callWindow, crashReports, isInFront, hasLiveCall, isCallOnScreen]);
}

/** All that shows over Android's lock screen. It has no navigator, so no way leads to a chat. */
export function LockScreenCall(): ReactNode {
  const {session} = useRuntime().account;
  const call = useAppSelector(selectCall);
  useStepAside();
  if (!session || !isLive(call)) {
    return null;
  }

  return (
    <SessionContext value={session}>
      <SheetHost>
        <CallBackdrop>
          {call.phase === 'incoming' ? (
            <IncomingCallScreen peerId={call.peerId} />
          ) : (
            <OngoingCallScreen call={call} />
          )}
        </CallBackdrop>
        <PermissionSheet />
      </SheetHost>
    </SessionContext>
  );
}
