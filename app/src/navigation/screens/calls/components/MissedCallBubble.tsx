import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import {IconTile} from '../../../../components/icons/IconTile';
import {Text} from '../../../../components/text/Text';
import {useSession} from '../../../../contexts/SessionContext';
import {timeOfDay} from '../../../../format/time';
import {useAttempt} from '../../../../hooks/useAttempt';
import type {ChatMessage} from '../../../../messenger/types';
import {selectChat} from '../../../../redux/chatsSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

interface MissedCallBubbleProps {
  message: ChatMessage;
}

export function MissedCallBubble({message}: MissedCallBubbleProps): ReactNode {
  const {calls, employeeId} = useSession();
  const attempt = useAttempt();
  const backgroundColor = useColors().card;
  const peerId = useAppSelector(state =>
    selectChat(state, message.conversationId)?.memberIds.find(id => id !== employeeId),
  );
  const isOwn = message.senderId === employeeId;
  const action = isOwn ? 'Call again' : 'Call back';
  const time = timeOfDay(message.createdAt);

  return (
    <Tappable
      aria-label={`Missed call, ${time}. ${action}`}
      onPress={() => peerId && attempt(calls.place(peerId))}
      style={[styles.bubble, {backgroundColor}]}>
      <IconTile icon="call" tone={isOwn ? 'slate' : 'danger'} size={40} />
      <View style={styles.texts}>
        <Text weight="semibold">Missed call</Text>
        <Text variant="caption" color="slate">
          {time} ·{' '}
          <Text variant="caption" weight="semibold" color="accent">
            {action}
          </Text>
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    maxWidth: '90%',
    borderRadius: RADII.card,
    marginVertical: 6,
    paddingVertical: 10,
    paddingLeft: 10,
    paddingRight: 18,
  },
  texts: {flexShrink: 1},
});
