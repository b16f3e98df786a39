import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {type ReactNode, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {MemberChannel} from '@earshot/protocol';

import {StackPage} from '../../../components/layout/StackPage';
import {useSession} from '../../../contexts/SessionContext';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import {selectChannel} from '../../../redux/channelsSlice';
import {useAppSelector} from '../../../redux/hooks';
import {openChannelChanged} from '../../../redux/talkSlice';
import {SIZES} from '../../../theme/sizes';
import {selectChannelTitle} from '../../../walkieTalkie/selectors';
import type {ScreenProps} from '../../signedInStack';
import {AudienceCard} from './components/AudienceCard';
import {ChannelActions} from './components/ChannelActions';
import {FloorStatus} from './components/FloorStatus';
import {LeaveButton} from './components/LeaveButton';
import {MissingChannel} from './components/MissingChannel';
import {TalkButton} from './components/TalkButton';
import {TalkHint} from './components/TalkHint';
import {useHistory} from './useHistory';
import {retentionText} from './words';

const SHORT_PHONE_TALK_BUTTON = 152;

export function ChannelScreen({route}: ScreenProps<'Channel'>): ReactNode {
  const channel = useAppSelector(state => selectChannel(state, route.params.channelId));
  return channel ? <OpenChannel key={channel.id} channel={channel} /> : <MissingChannel />;
}

function OpenChannel({channel}: {channel: MemberChannel}): ReactNode {
  const {id: channelId} = channel;
  const navigation = useNavigation();
  const {store, walkieTalkie} = useSession();
  const title = useAppSelector(state => selectChannelTitle(state, channelId));
  const isShort = useIsShortScreen();
  const {bottom} = useSafeAreaInsets();
  useHistory(channelId);
  useFocusEffect(
    useCallback(() => {
      store.dispatch(openChannelChanged({channelId, isOnLoudspeaker: true}));
      walkieTalkie.setListening(channelId, true);
      return () => void store.dispatch(openChannelChanged(null));
    }, [store, walkieTalkie, channelId]),
  );

  function leave(): void {
    walkieTalkie.setListening(channelId, false);
    walkieTalkie.stopReplay();
    navigation.goBack();
  }

  return (
    <StackPage
      ground="backdrop"
      title={title}
      subtitle={`${channel.kind === 'channel' ? 'Channel' : 'One to one'} · ${retentionText(channel)}`}
      actions={<LeaveButton onPress={leave} />}>
      <AudienceCard channel={channel} isShort={isShort} />
      <FloorStatus channel={channel} isShort={isShort} />
      {/* Laid out from the foot, so that nothing that comes and goes above can move Talk. */}
      <View style={[styles.controls, {paddingBottom: bottom + 8}]}>
        <TalkButton
          channelId={channelId}
          size={isShort ? SHORT_PHONE_TALK_BUTTON : SIZES.talkButton}
        />
        <TalkHint channelId={channelId} height={isShort ? 40 : 72} />
        <ChannelActions channelId={channelId} />
      </View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  controls: {alignItems: 'center'},
});
