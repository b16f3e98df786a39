import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {Icon} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import {timeOfDay} from '../../../../format/time';
import type {ChatMessage} from '../../../../messenger/types';
import {Tick} from '../../chats/components/Tick';

interface StampProps {
  message: ChatMessage;
  /** It is on the employee's own bubble, and carries the tick. */
  isFilled: boolean;
  isGroup: boolean;
  onActivate?(): void;
}

/** The time and the tick. For a screen reader it also does what holding the bubble does. */
export function Stamp({message, isFilled, isGroup, onActivate}: StampProps): ReactNode {
  const hasFailed = message.localState === 'failed';
  const asButton: ViewProps | undefined = onActivate && {
    role: 'button',
    accessibilityHint: 'Shows what you can do with this message',
    accessibilityActions: [{name: 'activate'}],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
  return (
    <View accessible {...asButton} style={styles.stamp}>
      <Text variant="badge" weight="regular" color={isFilled ? 'onFill' : 'slate'}>
        {timeOfDay(message.createdAt)}
      </Text>
      {hasFailed && <Icon name="alert-circle" size={17} color="onFill" />}
      {isFilled && !hasFailed && <Tick tick={message.tick} isGroup={isGroup} color="onFill" />}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: 4, marginTop: 2},
});
