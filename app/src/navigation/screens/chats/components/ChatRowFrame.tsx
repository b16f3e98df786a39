import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Text} from '../../../../components/text/Text';
import {type Time, timeOrDay} from '../../../../format/time';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {useNow} from '../../../../hooks/useNow';
import type {Chat} from '../../../../messenger/types';
import {selectChatTitle} from '../../../../redux/chatsSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {SIZES} from '../../../../theme/sizes';
import {ChatAvatar} from './ChatAvatar';

interface ChatRowFrameProps {
  chat: Chat;
  time: Time;
  onPress(): void;
  /** The second line. */
  children: ReactNode;
}

export function ChatRowFrame({chat, time, onPress, children}: ChatRowFrameProps): ReactNode {
  const now = useNow();
  const title = useAppSelector(state => selectChatTitle(state, chat.id));
  const titleLines = useIsLargeText() ? 2 : 1;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <ChatAvatar chat={chat} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={titleLines} style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="slate" compact>
            {timeOrDay(time, now)}
          </Text>
        </View>
        <View style={styles.line}>{children}</View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, paddingHorizontal: SIZES.gutter, paddingVertical: 11},
  lines: {flex: 1, justifyContent: 'center', gap: 1},
  line: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1, minWidth: 0},
});
