import {FlashList} from '@shopify/flash-list';
import {type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {MemberChannel, TransmissionsPage} from '@earshot/protocol';

import {StackPage} from '../../../components/layout/StackPage';
import {EmptyState} from '../../../components/states/EmptyState';
import {useSession} from '../../../contexts/SessionContext';
import {useAttempt} from '../../../hooks/useAttempt';
import {selectChannel, selectHistory} from '../../../redux/channelsSlice';
import {useAppSelector} from '../../../redux/hooks';
import {SIZES} from '../../../theme/sizes';
import {selectChannelTitle} from '../../../walkieTalkie/selectors';
import type {ScreenProps} from '../../signedInStack';
import {HeardSheet} from './components/HeardSheet';
import {MissingChannel} from './components/MissingChannel';
import {OnceLoaded} from './components/OnceLoaded';
import {PlayMissedButton} from './components/PlayMissedButton';
import {TransmissionCard} from './components/TransmissionCard';
import {useHistory} from './useHistory';
import {retentionText} from './words';

export function HistoryScreen({route}: ScreenProps<'ChannelHistory'>): ReactNode {
  const {channelId} = route.params;
  const channel = useAppSelector(state => selectChannel(state, channelId));
  const title = useAppSelector(state => selectChannelTitle(state, channelId));
  const history = useAppSelector(state => selectHistory(state, channelId));
  const [loading, reload] = useHistory(channelId);
  if (!channel) {
    return <MissingChannel />;
  }
  return (
    <StackPage ground="backdrop" title="History" subtitle={`${title} · ${retentionText(channel)}`}>
      {history ? (
        <Transmissions channel={channel} history={history} />
      ) : (
        <OnceLoaded loading={loading} onRetry={reload} />
      )}
    </StackPage>
  );
}

interface TransmissionsProps {
  channel: MemberChannel;
  history: TransmissionsPage;
}

function Transmissions({
  channel,
  history: {transmissions, hasMore},
}: TransmissionsProps): ReactNode {
  const {walkieTalkie} = useSession();
  const attempt = useAttempt();
  const {bottom} = useSafeAreaInsets();
  const [reportId, setReportId] = useState<string | null>(null);
  const oldest = transmissions.at(-1);

  if (!oldest) {
    const message = channel.keepsHistory
      ? 'Nothing has been said here in the last 24 hours.'
      : 'Your administrator has turned history off for this channel.';
    return <EmptyState icon="time" message={message} />;
  }
  return (
    <>
      <FlashList
        data={transmissions}
        keyExtractor={each => each.transmissionId}
        renderItem={({item}) => (
          <TransmissionCard transmission={item} onReport={() => setReportId(item.transmissionId)} />
        )}
        maintainVisibleContentPosition={{autoscrollToTopThreshold: SIZES.target}}
        onEndReached={() =>
          hasMore && attempt(walkieTalkie.loadHistory(channel.id, oldest.transmissionId))
        }
        contentContainerStyle={{paddingHorizontal: SIZES.gutter, paddingBottom: bottom}}
      />
      <PlayMissedButton
        channelId={channel.id}
        style={[styles.playMissed, {marginBottom: Math.max(bottom, SIZES.gutter)}]}
      />
      {reportId !== null && (
        <HeardSheet transmissionId={reportId} onClose={() => setReportId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  playMissed: {marginHorizontal: 24, marginTop: 8},
});
