import {type ReactNode, useEffectEvent, useLayoutEffect} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

import {useSession} from '../../../../contexts/SessionContext';
import type {ChatMessage} from '../../../../messenger/types';

const JUST_WRITTEN_MS = 2000;
const RISE_MS = 220;
const RISE = 14;

interface ArrivalProps {
  message: ChatMessage;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A new message rises into place. The list reuses its rows, so this follows the id, not mounting. */
export function Arrival({message, style, children}: ArrivalProps): ReactNode {
  const {socket} = useSession();
  const isNew = socket.serverNow() - Date.parse(message.createdAt) < JUST_WRITTEN_MS;
  const progress = useSharedValue(isNew ? 0 : 1);

  const arrive = useEffectEvent(() => {
    progress.set(isNew ? 0 : 1);
    progress.set(withTiming(1, {duration: RISE_MS}));
  });
  useLayoutEffect(() => arrive(), [message.id]);

  const rising = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * RISE}],
  }));
  return <Animated.View style={[style, rising]}>{children}</Animated.View>;
}
