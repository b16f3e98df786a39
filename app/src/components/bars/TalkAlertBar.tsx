import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {TransmissionRef} from '@earshot/protocol';

import {useSession} from '../../contexts/SessionContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {selectChannel} from '../../redux/channelsSlice';
import {selectEmployeeName} from '../../redux/directorySlice';
import {useAppSelector} from '../../redux/hooks';
import {alertDismissed} from '../../redux/talkSlice';
import {RADII} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {IconButton} from '../buttons/IconButton';
import {Icon} from '../icons/Icon';
import {ActivityBar} from './ActivityBar';

interface TalkAlertBarProps {
  alert: TransmissionRef;
}

/** An emergency, or a colleague talking one to one. It stays until it is opened or dismissed. */
export function TalkAlertBar({alert}: TalkAlertBarProps): ReactNode {
  const {channelId, speakerId, isEmergency} = alert;
  const navigation = useNavigation();
  const {store} = useSession();
  const name = useAppSelector(state => selectEmployeeName(state, speakerId));
  const channel = useAppSelector(state => selectChannel(state, channelId));
  const tone = isEmergency ? 'danger' : 'accent';
  const backgroundColor = useColors()[`${tone}Tint`];
  const invitation =
    channel?.floor.speakerId === speakerId ? 'Talking to you now' : 'Talked to you';
  const title = isEmergency ? `Emergency · ${name}` : name;
  const detail = isEmergency ? (channel?.name ?? 'Walkie-talkie') : invitation;
  useAnnouncement(`${title}, ${detail}`);

  return (
    <View role="alert" style={styles.row}>
      <View style={styles.bar}>
        <ActivityBar
          title={title}
          detail={detail}
          leading={<Icon name={isEmergency ? 'warning' : 'radio'} color="onFill" />}
          fill={`${tone}Fill`}
          onPress={() => navigation.navigate('Channel', {channelId}, {pop: true})}
        />
      </View>
      <IconButton
        icon="close"
        label="Dismiss"
        color={tone}
        onPress={() => store.dispatch(alertDismissed(channelId))}
        style={[styles.dismiss, {backgroundColor}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  bar: {flex: 1, marginRight: -4},
  dismiss: {borderRadius: RADII.button, marginRight: 10, marginBottom: 8},
});
