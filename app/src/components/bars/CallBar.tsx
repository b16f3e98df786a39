import type {ReactNode} from 'react';

import type {LiveCall} from '../../calls/callMachine';
import {OUTCOME_WORDS} from '../../calls/outcomes';
import {useCallStatus} from '../../calls/useCallStatus';
import {useSession} from '../../contexts/SessionContext';
import {selectCall, selectIsCallOnScreen, selectIsMuted} from '../../redux/callSlice';
import {selectEmployeeName} from '../../redux/directorySlice';
import {useAppSelector} from '../../redux/hooks';
import type {ColorName} from '../../theme/colors';
import {Icon, type IconName} from '../icons/Icon';
import {ActivityBar} from './ActivityBar';

/** A minimised call. If it ends there, the bar says why and the screen beneath is left alone. */
export function CallBar(): ReactNode {
  const call = useAppSelector(selectCall);
  const isOnScreen = useAppSelector(selectIsCallOnScreen);
  if (call.phase === 'idle' || isOnScreen) {
    return null;
  }
  if (call.phase === 'ended') {
    const {title} = OUTCOME_WORDS[call.outcome];
    return <PeerBar peerId={call.peerId} detail={title} icon="call" fill="slateFill" />;
  }
  return <LiveCallBar call={call} />;
}

function LiveCallBar({call}: {call: LiveCall}): ReactNode {
  const {words} = useCallStatus(call);
  const isMuted = useAppSelector(selectIsMuted);

  return (
    <PeerBar
      peerId={call.peerId}
      detail={`${isMuted ? 'Muted' : 'Call'} · ${words}`}
      icon={isMuted ? 'mic-off' : 'call'}
      fill="accentFill"
    />
  );
}

interface PeerBarProps {
  peerId: string;
  detail: string;
  icon: IconName;
  fill: ColorName;
}

function PeerBar({peerId, detail, icon, fill}: PeerBarProps): ReactNode {
  const {calls} = useSession();
  const name = useAppSelector(state => selectEmployeeName(state, peerId));

  return (
    <ActivityBar
      title={name}
      detail={detail}
      leading={<Icon name={icon} size={22} color="onFill" />}
      fill={fill}
      onPress={calls.restore}
    />
  );
}
