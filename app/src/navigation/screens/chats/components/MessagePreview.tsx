import type {ReactNode} from 'react';

import {useSession} from '../../../../contexts/SessionContext';
import {summaryOf} from '../../../../format/messages';
import {firstName} from '../../../../format/people';
import type {ChatMessage} from '../../../../messenger/types';
import {selectEmployeeName} from '../../../../redux/directorySlice';
import {useAppSelector} from '../../../../redux/hooks';
import {excerptAround} from '../excerpt';
import {PreviewLine} from './PreviewLine';
import {Tick} from './Tick';

interface MessagePreviewProps {
  message: ChatMessage;
  isGroup: boolean;
  /** What was searched for, if a search found this message. */
  query?: string;
}

export function MessagePreview({message, isGroup, query}: MessagePreviewProps): ReactNode {
  const isOwn = message.senderId === useSession().employeeId;
  const sender = useAppSelector(state => selectEmployeeName(state, message.senderId));
  const {icon, text} = summaryOf(message);
  if (message.localState === 'failed') {
    return <PreviewLine author="Not sent" authorColor="danger" icon={icon} text={text} />;
  }

  const isMissedCall = message.kind === 'system';
  const hasTick = isOwn && !isMissedCall && !message.deletedAt;
  const tickColor = message.tick === 'read' ? 'accent' : 'slate';
  return (
    <PreviewLine
      tick={hasTick && <Tick tick={message.tick} isGroup={isGroup} color={tickColor} />}
      author={isGroup && !isOwn ? firstName(sender) : undefined}
      icon={icon}
      text={query ? excerptAround(text, query) : text}
      color={isMissedCall && !isOwn ? 'danger' : 'slate'}
    />
  );
}
