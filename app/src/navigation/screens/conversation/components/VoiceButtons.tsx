import type {ReactNode} from 'react';

import {IconButton} from '../../../../components/buttons/IconButton';
import {useSession} from '../../../../contexts/SessionContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import type {Chat} from '../../../../messenger/types';

interface VoiceButtonsProps {
  chat: Chat;
}

export function VoiceButtons({chat: {peerId}}: VoiceButtonsProps): ReactNode {
  const {calls} = useSession();
  const attempt = useAttempt();
  return (
    <>
      {peerId && (
        <IconButton
          icon="call-outline"
          label="Call"
          color="accent"
          onPress={() => attempt(calls.place(peerId))}
        />
      )}
    </>
  );
}
