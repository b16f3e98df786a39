import {type ReactNode, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import type {MemberChannel} from '@earshot/protocol';

import {useAppSelector} from '../../../../redux/hooks';
import {selectPlaying} from '../../../../redux/talkSlice';
import {SIZES} from '../../../../theme/sizes';
import {selectTalkMode, selectTalkOn} from '../../../../walkieTalkie/talkMode';
import {ClearStatus} from './ClearStatus';
import {HeardSheet} from './HeardSheet';
import {OnAirStatus} from './OnAirStatus';
import {SpeakerStatus} from './SpeakerStatus';
import {StatusLines} from './StatusLines';

interface FloorStatusProps {
  channel: MemberChannel;
  isShort: boolean;
}

/** Who has the floor. It takes whatever height is left, and scrolls if large text needs more. */
export function FloorStatus(props: FloorStatusProps): ReactNode {
  const [reportId, setReportId] = useState<string | null>(null);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Status {...props} onReport={setReportId} />
      {reportId !== null && (
        <HeardSheet transmissionId={reportId} onClose={() => setReportId(null)} />
      )}
    </ScrollView>
  );
}

interface StatusProps extends FloorStatusProps {
  onReport(transmissionId: string): void;
}

function Status({channel: {id, floor, keepsHistory}, isShort, onReport}: StatusProps): ReactNode {
  const mode = useAppSelector(state => selectTalkMode(state, id));
  const talk = useAppSelector(state => selectTalkOn(state, id));
  const playing = useAppSelector(selectPlaying);
  const meanwhile = keepsHistory
    ? 'What you miss will be in History'
    : 'You cannot hear the channel';

  if (talk.phase === 'speaking') {
    return <OnAirStatus press={talk} isShort={isShort} />;
  }
  if (mode === 'busy' && floor.speakerId !== null) {
    return <SpeakerStatus voice={{...floor, isLive: true}} isShort={isShort} />;
  }
  if (playing?.channelId === id) {
    return <SpeakerStatus voice={playing} isShort={isShort} />;
  }
  if (mode === 'offline' || mode === 'onCall') {
    const title = mode === 'offline' ? 'No connection' : 'Quiet during your call';
    return <StatusLines title={title} detail={meanwhile} isShort={isShort} />;
  }
  return <ClearStatus channelId={id} isShort={isShort} onReport={onReport} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 6,
  },
});
