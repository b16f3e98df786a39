import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';

import {Text} from '../../../../components/text/Text';
import {useServices} from '../../../../contexts/RuntimeContext';
import type {ChatMessage} from '../../../../messenger/types';
import {selectEmployeeName} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {MessageContent} from './MessageContent';
import {MessageText} from './MessageText';
import {Stamp} from './Stamp';
import {UnshownContent} from './UnshownContent';

export interface BubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  isGroup: boolean;
  startsRun: boolean;
  onHold(): void;
}

export function Bubble({message, isOwn, isGroup, startsRun, onHold}: BubbleProps): ReactNode {
  const colors = useColors();
  const {crashReports} = useServices();
  const sender = useAppSelector(state => selectEmployeeName(state, message.senderId));
  const showsSender = isGroup && !isOwn && startsRun;
  const isPicture = message.kind === 'image' || message.kind === 'video';
  // A deleted message is as quiet on the sender's side as on everyone else's.
  const isFilled = isOwn && !message.deletedAt;
  const onLongPress = isFilled || message.body ? onHold : undefined;
  return (
    // Not one element to a screen reader, which could then not reach the links and buttons inside.
    <Pressable
      accessible={false}
      onPress={Keyboard.dismiss}
      onLongPress={onLongPress}
      style={({pressed}) => [
        styles.bubble,
        {backgroundColor: isFilled ? colors.accentFill : colors.card},
        startsRun && (isOwn ? styles.pointsRight : styles.pointsLeft),
        pressed && styles.pressed,
      ]}>
      {showsSender && (
        <Text variant="caption" weight="semibold" color="accent" numberOfLines={1}>
          {sender}
        </Text>
      )}
      <View style={isPicture && [styles.picture, showsSender && styles.pictureUnderName]}>
        {/* The key keeps one message's playback or download out of the next to reuse this row. */}
        <ErrorBoundary
          key={message.id}
          resetKeys={[message.deletedAt]}
          fallback={<UnshownContent isOwn={isOwn} />}
          onError={error => crashReports.report(error)}>
          <MessageContent message={message} isOwn={isOwn} onLongPress={onLongPress} />
        </ErrorBoundary>
      </View>
      {message.body ? <MessageText text={message.body} isOwn={isOwn} onLongPress={onHold} /> : null}
      <Stamp message={message} isFilled={isFilled} isGroup={isGroup} onActivate={onLongPress} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    borderRadius: RADII.card,
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 6,
  },
  pointsLeft: {borderTopLeftRadius: 3},
  pointsRight: {borderTopRightRadius: 3},
  pressed: {opacity: 0.85},
  picture: {marginHorizontal: -8, marginTop: -4, marginBottom: 4},
  pictureUnderName: {marginTop: 4},
});
