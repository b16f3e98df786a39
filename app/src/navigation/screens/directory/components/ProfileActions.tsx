import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ActionTiles, type TileAction} from '../../../../components/buttons/ActionTiles';
import {useSession} from '../../../../contexts/SessionContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import {useOpenWalkieTalkie} from '../../walkieTalkie/useOpenWalkieTalkie';
import {useOpenDirectChat} from '../useOpenDirectChat';

interface ProfileActionsProps {
  employeeId: string;
}

export function ProfileActions({employeeId}: ProfileActionsProps): ReactNode {
  const navigation = useNavigation();
  const {calls} = useSession();
  const attempt = useAttempt();
  const openChat = useOpenDirectChat();
  const openWalkieTalkie = useOpenWalkieTalkie();

  function showOnMap(): void {
    navigation.navigate('Tabs', {screen: 'Map', params: {employeeId}}, {pop: true});
  }

  const actions: TileAction[] = [
    {label: 'Message', icon: 'chatbubble', onPress: () => openChat(employeeId)},
    {label: 'Call', icon: 'call', onPress: () => attempt(calls.place(employeeId))},
    {label: 'Walkie-talkie', icon: 'radio', onPress: () => openWalkieTalkie({employeeId})},
    {label: 'Show on map', icon: 'location', onPress: showOnMap},
  ];
  return (
    <View style={styles.actions}>
      <ActionTiles actions={actions} fill="card" />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {marginBottom: 14},
});
