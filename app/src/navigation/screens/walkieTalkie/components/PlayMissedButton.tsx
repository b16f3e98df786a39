import type {ComponentProps, ReactNode} from 'react';

import {Button} from '../../../../components/buttons/Button';
import {useSession} from '../../../../contexts/SessionContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import {useAppSelector} from '../../../../redux/hooks';
import {selectReplayId} from '../../../../redux/talkSlice';
import {selectMissed} from '../../../../walkieTalkie/selectors';

interface PlayMissedButtonProps extends Pick<ComponentProps<typeof Button>, 'look' | 'style'> {
  channelId: string;
}

export function PlayMissedButton({channelId, ...props}: PlayMissedButtonProps): ReactNode {
  const {walkieTalkie} = useSession();
  const attempt = useAttempt();
  const missed = useAppSelector(state => selectMissed(state, channelId));
  const replayId = useAppSelector(selectReplayId);
  if (missed.length === 0) {
    return null;
  }
  if (missed.some(each => each.transmissionId === replayId)) {
    return <Button {...props} icon="stop" label="Stop" onPress={walkieTalkie.stopReplay} />;
  }
  return (
    <Button
      {...props}
      icon="play"
      label={`Play ${missed.length} missed`}
      onPress={() => attempt(walkieTalkie.replay(missed))}
    />
  );
}
