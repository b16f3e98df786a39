import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {Tappable} from '../../../../components/buttons/Tappable';
import {Icon, type IconName} from '../../../../components/icons/Icon';
import {Text} from '../../../../components/text/Text';
import {useSession} from '../../../../contexts/SessionContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {useOpenWalkieTalkie} from '../../walkieTalkie/useOpenWalkieTalkie';
import {useOpenDirectChat} from '../useOpenDirectChat';

/** A narrower screen, or larger text, gets two rows of two. */
const FOUR_ABREAST_WIDTH = 375;

interface ProfileActionsProps {
  employeeId: string;
}

export function ProfileActions({employeeId}: ProfileActionsProps): ReactNode {
  const navigation = useNavigation();
  const {calls} = useSession();
  const attempt = useAttempt();
  const openChat = useOpenDirectChat();
  const openWalkieTalkie = useOpenWalkieTalkie();
  const backgroundColor = useColors().card;
  const {width, fontScale} = useWindowDimensions();
  const flexBasis = width / fontScale < FOUR_ABREAST_WIDTH ? '40%' : '20%';

  function showOnMap(): void {
    navigation.navigate('Tabs', {screen: 'Map', params: {employeeId}}, {pop: true});
  }

  const actions: {label: string; icon: IconName; onPress(): void}[] = [
    {label: 'Message', icon: 'chatbubble', onPress: () => openChat(employeeId)},
    {label: 'Call', icon: 'call', onPress: () => attempt(calls.place(employeeId))},
    {label: 'Walkie-talkie', icon: 'radio', onPress: () => openWalkieTalkie({employeeId})},
    {label: 'Show on map', icon: 'location', onPress: showOnMap},
  ];
  return (
    <View style={styles.actions}>
      {actions.map(({label, icon, onPress}) => (
        <Tappable
          key={label}
          onPress={onPress}
          style={[styles.action, {backgroundColor, flexBasis}]}>
          <Icon name={icon} color="accent" />
          <Text variant="badge" weight="medium" centered>
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 14},
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    borderRadius: RADII.button,
    paddingVertical: 14,
  },
});
