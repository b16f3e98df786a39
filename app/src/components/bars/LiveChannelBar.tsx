import {useNavigation, useNavigationState} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {useAppSelector} from '../../redux/hooks';
import {selectOpenChannel, selectPlaying, selectTalkAlerts} from '../../redux/talkSlice';
import {selectLiveChannelId, selectLiveLine} from '../../walkieTalkie/liveChannel';
import {selectChannelTitle} from '../../walkieTalkie/selectors';
import {Icon} from '../icons/Icon';
import {LevelMeter} from '../indicators/LevelMeter';
import {ActivityBar} from './ActivityBar';
import {TalkAlertBar} from './TalkAlertBar';

/** The walkie-talkie's own screens get the bar only for a voice that they do not show themselves. */
function useIsBarWanted(): boolean {
  const screen = useNavigationState(state => state.routes[state.index]?.name);
  const playing = useAppSelector(selectPlaying);
  const openChannel = useAppSelector(selectOpenChannel);
  switch (screen) {
    case 'WalkieTalkie':
      return playing?.isLive === false;
    case 'Channel':
      return playing !== null && playing.channelId !== openChannel?.channelId;
    case 'ChannelHistory':
      return playing?.isLive === true;
    default:
      return true;
  }
}

export function LiveChannelBar(): ReactNode {
  const alerts = useAppSelector(selectTalkAlerts);
  const channelId = useAppSelector(selectLiveChannelId);
  const isWanted = useIsBarWanted();
  const alert = alerts.find(each => each.isEmergency) ?? alerts[0];
  if (alert) {
    return <TalkAlertBar alert={alert} />;
  }
  return isWanted && channelId !== undefined && <ListeningBar channelId={channelId} />;
}

function ListeningBar({channelId}: {channelId: string}): ReactNode {
  const navigation = useNavigation();
  const playing = useAppSelector(selectPlaying);
  const title = useAppSelector(state => selectChannelTitle(state, channelId));
  const detail = useAppSelector(selectLiveLine);
  const voiceFill = playing?.isEmergency ? 'dangerFill' : 'liveFill';
  return (
    <ActivityBar
      title={title}
      detail={detail}
      fill={playing ? voiceFill : 'slateFill'}
      leading={
        playing ? (
          <LevelMeter of="speakerLevel" bars={5} height={26} color="onFill" />
        ) : (
          <Icon name="radio-outline" size={25} color="onFill" />
        )
      }
      onPress={() => navigation.navigate('Channel', {channelId}, {pop: true})}
    />
  );
}
