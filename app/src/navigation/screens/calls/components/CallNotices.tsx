import {type ComponentProps, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ConnectedCall} from '../../../../calls/callMachine';
import {Badge} from '../../../../components/indicators/Badge';
import {firstName} from '../../../../format/people';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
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
    <View style={styles.notices}>
      {isHeld && <Notice tone="waiting" icon="pause" label="On hold for another call or app" />}
      {peer.microphone === 'held' && (
        <Notice tone="slate" icon="pause" label={`${name} put you on hold`} />
      )}
      {peer.microphone === 'muted' && (
        <Notice tone="slate" icon="mic-off" label={`${name} is muted`} />
      )}
      {isLinkWeak && <Notice tone="waiting" icon="cellular" label="Weak connection" />}
    </View>
  );
}

function Notice(badge: ComponentProps<typeof Badge>): ReactNode {
  useAnnouncement(badge.label);
  return <Badge {...badge} />;
}

const styles = StyleSheet.create({
  notices: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8},
});
