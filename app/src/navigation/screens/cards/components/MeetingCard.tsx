import type {ReactNode} from 'react';

import {isMeetingSaved, saveMeeting} from '../../../../cards/saveMeeting';
import {useServices} from '../../../../contexts/RuntimeContext';
import {meetingTimes} from '../../../../format/meetings';
import {useNow} from '../../../../hooks/useNow';
import {MessageText} from '../../conversation/components/MessageText';
import {CardFace, type CardProps} from './CardFace';
import {SaveButton} from './SaveButton';

export function MeetingCard({
  message: {payload: meeting},
  isOwn,
  onLongPress,
}: CardProps<'meeting'>): ReactNode {
  const {cards} = useServices();
  const now = useNow();
  const details = [meetingTimes(meeting, now), meeting.place];

  return (
    <CardFace icon="calendar" tone="accent" title={meeting.title} details={details} isOwn={isOwn}>
      {meeting.note ? (
        <MessageText text={meeting.note} isOwn={isOwn} onLongPress={() => onLongPress?.()} />
      ) : null}
      <SaveButton
        label="Add to calendar"
        savedLabel="In your calendar"
        permission="calendar"
        isSaved={() => isMeetingSaved(cards, meeting, now)}
        save={() => saveMeeting(cards, meeting)}
        onLongPress={onLongPress}
      />
    </CardFace>
  );
}
