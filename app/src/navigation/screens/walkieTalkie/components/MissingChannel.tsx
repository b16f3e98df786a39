import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {StackPage} from '../../../../components/layout/StackPage';
import {EmptyState} from '../../../../components/states/EmptyState';
import {useSession} from '../../../../contexts/SessionContext';
import {useLoaded} from '../../../../hooks/useLoaded';
import {OnceLoaded} from './OnceLoaded';

/** For a channel that the phone does not hold: a new one that a notification named, or a lost one. */
export function MissingChannel(): ReactNode {
  const navigation = useNavigation();
  const [loading, reload] = useLoaded(useSession().walkieTalkie.refresh);
  const showChannels = (): void =>
    navigation.navigate('Tabs', {screen: 'WalkieTalkie'}, {pop: true});
  return (
    <StackPage title="Walkie-talkie">
      <OnceLoaded loading={loading} onRetry={reload}>
        <EmptyState
          icon="radio"
          tone="slate"
          message="You are no longer in this channel."
          action={{label: 'See your channels', onPress: showChannels}}
        />
      </OnceLoaded>
    </StackPage>
  );
}
