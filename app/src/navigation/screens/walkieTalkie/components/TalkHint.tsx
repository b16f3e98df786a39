import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../../../components/indicators/Badge';
import {Text} from '../../../../components/text/Text';
import {useAppSelector} from '../../../../redux/hooks';
import {SIZES} from '../../../../theme/sizes';
import type {StopReason} from '../../../../walkieTalkie/talkMachine';
import {type TalkMode, selectTalkMode, selectTalkOn} from '../../../../walkieTalkie/talkMode';

const STOP_NOTICES: Partial<Record<StopReason, string>> = {
  timeUp: 'Stopped at one minute',
  overridden: 'An emergency cut you off',
  floorLost: 'You were cut off. Press again.',
  offline: 'Nobody can hear you offline',
  noAnswer: 'That did not get through',
  microphoneFailed: 'The microphone did not work',
};

const MODE_NOTICES: Partial<Record<TalkMode, string>> = {
  busy: 'Wait for the channel to clear',
  offline: 'Talk needs a connection',
  onCall: 'Finish your call first',
};

interface TalkHintProps {
  channelId: string;
  height: number;
}

/** The line under Talk. Its height is fixed, so that the button stays where it is. */
export function TalkHint({channelId, height}: TalkHintProps): ReactNode {
  const talk = useAppSelector(state => selectTalkOn(state, channelId));
  const mode = useAppSelector(state => selectTalkMode(state, channelId));
  const notice = (talk.phase === 'stopped' && STOP_NOTICES[talk.reason]) || MODE_NOTICES[mode];
  return (
    <View style={[styles.line, {height}]}>
      {talk.phase === 'speaking' && (
        <Text variant="secondary" color="slate" compact>
          Release to stop
        </Text>
      )}
      {notice !== undefined && <Badge label={notice} tone="waiting" />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'center', paddingHorizontal: SIZES.gutter, paddingTop: 9},
});
