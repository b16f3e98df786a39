import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {PersonAvatar} from '../../../../components/indicators/PersonAvatar';
import {useSession} from '../../../../contexts/SessionContext';
import {useColors} from '../../../../theme/useColors';
import {MissedCallBubble} from '../../calls/components/MissedCallBubble';
import {Arrival} from './Arrival';
import {Bubble, type BubbleProps} from './Bubble';
import {SendFailure} from './SendFailure';

const AVATAR_SIZE = 30;

interface MessageRowProps extends Omit<BubbleProps, 'isOwn'> {
  isFound: boolean;
}

export function MessageRow({isFound, ...bubble}: MessageRowProps): ReactNode {
  const {message, startsRun, isGroup} = bubble;
  const colors = useColors();
  const isOwn = message.senderId === useSession().employeeId;
  if (message.kind === 'system') {
    return (
      <Arrival message={message} style={styles.newRun}>
        <MissedCallBubble message={message} />
      </Arrival>
    );
  }
  return (
    <Arrival message={message} style={startsRun && styles.newRun}>
      <View
        style={[
          styles.row,
          isOwn && styles.own,
          isFound && [styles.found, {backgroundColor: colors.highlight}],
        ]}>
        {isGroup && !isOwn && (
          <View style={styles.avatar}>
            {startsRun && <PersonAvatar employeeId={message.senderId} size={AVATAR_SIZE} />}
          </View>
        )}
        <Bubble {...bubble} isOwn={isOwn} />
      </View>
      {message.localState === 'failed' && <SendFailure message={message} />}
    </Arrival>
  );
}

const styles = StyleSheet.create({
  newRun: {paddingTop: 6},
  row: {flexDirection: 'row', gap: 7, paddingHorizontal: 12, paddingVertical: 1},
  own: {justifyContent: 'flex-end'},
  found: {paddingVertical: 8},
  avatar: {width: AVATAR_SIZE},
});
