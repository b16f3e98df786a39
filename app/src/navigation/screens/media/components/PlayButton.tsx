import type {ReactNode} from 'react';

import {RoundButton, inBubble} from '../../../../components/buttons/RoundButton';
import type {ShownTrack} from '../useTrack';
import {CancelTransferButton} from './CancelTransferButton';

interface PlayButtonProps {
  track: ShownTrack;
  /** What it plays, for a screen reader. */
  name: string;
  isOwn: boolean;
}

export function PlayButton({track, name, isOwn}: PlayButtonProps): ReactNode {
  const {file, isPlaying} = track;
  if (file.transfer) {
    return <CancelTransferButton transfer={file.transfer} {...inBubble(isOwn)} />;
  }
  return (
    <RoundButton
      {...inBubble(isOwn)}
      label={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
      icon={isPlaying ? 'pause' : 'play'}
      onPress={() => (isPlaying ? track.pause() : track.play())}
    />
  );
}
