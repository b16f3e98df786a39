import {useIsFocused, useNavigation} from '@react-navigation/native';
import {type ReactNode, useEffect, useState} from 'react';

import {useSession} from '../../../../contexts/SessionContext';
import {ON_A_CALL, takeAudio} from '../../../../media/audioTurn';
import {selectHasLiveCall} from '../../../../redux/callSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {ViewerNotice} from './ViewerNotice';

interface PlayingVideoProps {
  uri: string;
}

export function PlayingVideo({uri}: PlayingVideoProps): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  // On iOS a playing video takes the microphone from a call, or from a channel opened over it.
  const hasCall = useAppSelector(selectHasLiveCall);
  const mayPlay = useIsFocused() && !hasCall;
  const [isUnplayable, setIsUnplayable] = useState(false);
  useEffect(() => {
    if (mayPlay) {
      session.media.player.pause();
      return takeAudio(session, 'playback', () => navigation.goBack());
    }
  }, [mayPlay, navigation, session]);

  if (hasCall) {
    return <ViewerNotice text={ON_A_CALL.message} />;
  }
  if (isUnplayable) {
    return <ViewerNotice text="This phone cannot play this video. Share it to another app." />;
  }
  const {Player} = session.services.media.videos;
  return mayPlay && <Player uri={uri} onError={() => setIsUnplayable(true)} />;
}
