import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {ActionTiles, type TileAction} from '../../../../components/buttons/ActionTiles';
import {Choice} from '../../../../components/sheets/Choice';
import {Sheet} from '../../../../components/sheets/Sheet';
import {useSession} from '../../../../contexts/SessionContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import {useNow} from '../../../../hooks/useNow';
import {useOpenLink} from '../../../../hooks/useOpenLink';
import {type Pin, pinAge} from '../../../../location/pins';
import {accuracy} from '../../../../location/words';
import {useOpenDirectChat} from '../../directory/useOpenDirectChat';
import {useOpenWalkieTalkie} from '../../walkieTalkie/useOpenWalkieTalkie';
import {PinRow} from './PinRow';

interface PinSheetProps {
  pin: Pin;
  onClose(): void;
}

export function PinSheet({pin, onClose}: PinSheetProps): ReactNode {
  const {calls, services, employeeId: ownId} = useSession();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const openChat = useOpenDirectChat();
  const openLink = useOpenLink();
  const openWalkieTalkie = useOpenWalkieTalkie();
  const {id, employeeId, conversationId} = pin;
  const details = [pinAge(pin, useNow()), accuracy(pin)].filter(Boolean).join('\n');

  function call(): void {
    onClose();
    attempt(calls.place(employeeId));
  }

  const ways: TileAction[] = [
    {label: 'Message', icon: 'chatbubble', onPress: () => openChat(employeeId)},
    {label: 'Call', icon: 'call', onPress: call},
    {label: 'Walkie-talkie', icon: 'radio', onPress: () => openWalkieTalkie({employeeId})},
  ];

  return (
    <Sheet onClose={onClose}>
      <PinRow pin={pin} subtitle={details} lines={0} style={styles.who} />
      {employeeId !== ownId && <ActionTiles actions={ways} fill="slateTint" />}
      {conversationId && (
        <Choice
          title="Show in chat"
          icon="chatbubbles"
          tone="indigo"
          onPress={() => navigation.navigate('Conversation', {conversationId, messageId: id})}
        />
      )}
      <Choice
        title="Open in Maps"
        icon="map"
        tone="live"
        onPress={() => openLink(services.places.mapsUrlOf(pin))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  who: {paddingHorizontal: 0, paddingVertical: 4},
});
