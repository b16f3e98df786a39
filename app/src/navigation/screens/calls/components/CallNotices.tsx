import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ConnectedCall} from '../../../../calls/callMachine';
import {Badge} from '../../../../components/indicators/Badge';
import {firstName} from '../../../../format/people';
import {selectCallMicrophone, selectIsCallLinkWeak} from '../../../../redux/callSlice';
import {selectEmployeeName} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';

interface CallNoticesProps {
  call: ConnectedCall;
}

/** Whatever explains a silence or a broken voice. */
export function CallNotices({call: {peer, peerId}}: CallNoticesProps): ReactNode {
  const name = firstName(useAppSelector(state => selectEmployeeName(state, peerId)));
  const isLinkWeak = useAppSelector(selectIsCallLinkWeak);
  const isHeld = useAppSelector(selectCallMicrophone) === 'held';

  return (
    <View aria-live="polite" style={styles.notices}>
      {isHeld && <Badge tone="waiting" icon="pause" label="On hold for another call or app" />}
      {peer.microphone === 'held' && (
        <Badge tone="slate" icon="pause" label={`${name} put you on hold`} />
      )}
      {peer.microphone === 'muted' && (
        <Badge tone="slate" icon="mic-off" label={`${name} is muted`} />
      )}
      {isLinkWeak && <Badge tone="waiting" icon="cellular" label="Weak connection" />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8},
});
