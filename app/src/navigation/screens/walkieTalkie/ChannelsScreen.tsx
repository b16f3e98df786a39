import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {SectionList, StyleSheet} from 'react-native';

import {TabPage} from '../../../components/layout/TabPage';
import {EmptyState} from '../../../components/states/EmptyState';
import {ErrorState} from '../../../components/states/ErrorState';
import {SkeletonList} from '../../../components/states/SkeletonList';
import {SectionTitle} from '../../../components/text/SectionTitle';
import {useSession} from '../../../contexts/SessionContext';
import {useAttempt} from '../../../hooks/useAttempt';
import {selectChannelsPhase} from '../../../redux/channelsSlice';
import {selectIsOffline} from '../../../redux/connectionSlice';
import {useAppSelector} from '../../../redux/hooks';
import {SIZES} from '../../../theme/sizes';
import {selectChannelSections} from '../../../walkieTalkie/channelList';
import {ChannelCard} from './components/ChannelCard';

export function ChannelsScreen(): ReactNode {
  const sections = useAppSelector(selectChannelSections);
  return (
    <TabPage title="Walkie-talkie">
      {sections.length === 0 ? (
        <NoChannels />
      ) : (
        <SectionList
          sections={sections}
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({section}) => <SectionTitle>{section.title}</SectionTitle>}
          renderItem={({item}) => <ChannelCard channel={item} />}
          contentContainerStyle={styles.list}
        />
      )}
    </TabPage>
  );
}

function NoChannels(): ReactNode {
  const navigation = useNavigation();
  const {walkieTalkie} = useSession();
  const attempt = useAttempt();
  const phase = useAppSelector(selectChannelsPhase);
  const isOffline = useAppSelector(selectIsOffline);

  if (phase === 'ready') {
    return (
      <EmptyState
        icon="radio"
        message="You are in no channels yet. Your administrator can add you, or you can talk one to one."
        action={{
          label: 'Find a colleague',
          onPress: () => navigation.navigate('Tabs', {screen: 'Directory'}),
        }}
      />
    );
  }
  if (phase === 'failed' || isOffline) {
    const retry = (): void => attempt(walkieTalkie.refresh());
    return <ErrorState message="Your channels could not be loaded." onRetry={retry} />;
  }
  return <SkeletonList />;
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: SIZES.gutter},
});
