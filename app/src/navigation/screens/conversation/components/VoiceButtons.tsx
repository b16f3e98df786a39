import type {ReactNode} from 'react';

import {IconButton} from '../../../../components/buttons/IconButton';
import {useSession} from '../../../../contexts/SessionContext';
import {useAttempt} from '../../../../hooks/useAttempt';
import type {Chat} from '../../../../messenger/types';
import {useOpenWalkieTalkie} from '../../walkieTalkie/useOpenWalkieTalkie';

interface VoiceButtonsProps {
  chat: Chat;
}

export function VoiceButtons({chat: {id, peerId}}: VoiceButtonsProps): ReactNode {
  const {calls} = useSession();
  const attempt = useAttempt();
  const openWalkieTalkie = useOpenWalkieTalkie();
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
      <IconButton
        icon="radio-outline"
        label="Walkie-talkie"
        color="accent"
        iconSize={28}
        onPress={() => openWalkieTalkie(peerId ? {employeeId: peerId} : {conversationId: id})}
      />
    </>
  );
}
