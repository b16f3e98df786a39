import {useIsFocused, useNavigation} from '@react-navigation/native';
import {type ReactNode, useEffect, useState} from 'react';

import {useSession} from '../../../../contexts/SessionContext';
import {AUDIO_IS_LIVE, selectIsAudioLive} from '../../../../media/audioTurns';
import {useAppSelector} from '../../../../redux/hooks';
import {selectPlaying} from '../../../../redux/talkSlice';
import {ViewerNotice} from './ViewerNotice';

interface PlayingVideoProps {
  uri: string;
}

export function PlayingVideo({uri}: PlayingVideoProps): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const isAudioLive = useAppSelector(selectIsAudioLive);
  // A transmission counts as heard once it has played, so no video may drown it out.
  const mustPause = useAppSelector(state => selectPlaying(state) !== null);
  const mayPlay = useIsFocused() && !isAudioLive;
  const [isUnplayable, setIsUnplayable] = useState(false);
  useEffect(() => {
    if (mayPlay) {
      return session.media.audio.take('playback', () => navigation.goBack());
    }
  }, [mayPlay, navigation, session]);

  if (isAudioLive) {
    return <ViewerNotice text={AUDIO_IS_LIVE.message} />;
  }
  if (isUnplayable) {
    return <ViewerNotice text="This phone cannot play this video. Share it to another app." />;
  }
  const {Player} = session.services.media.videos;
  return (
    mayPlay && <Player uri={uri} mustPause={mustPause} onError={() => setIsUnplayable(true)} />
  );
}
