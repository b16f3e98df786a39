import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {StackPage} from '../../../../components/layout/StackPage';
import {EmptyState} from '../../../../components/states/EmptyState';
import {ErrorState} from '../../../../components/states/ErrorState';
import {SkeletonList} from '../../../../components/states/SkeletonList';
import {useSession} from '../../../../contexts/SessionContext';
import {useLoaded} from '../../../../hooks/useLoaded';

/**
 * Stands in for a page about a chat that the phone does not have. A tapped push can name one that
 * is new, so only a sync tells that the employee is out of it.
 */
export function NotInChat(): ReactNode {
  const navigation = useNavigation();
  const [sync, syncAgain] = useLoaded(useSession().messenger.sync);
  return (
    <StackPage>
      {sync.phase === 'loading' && <SkeletonList />}
      {sync.phase === 'failed' && <ErrorState message={sync.message} onRetry={syncAgain} />}
      {sync.phase === 'loaded' && (
        <EmptyState
          icon="chatbubbles"
          message="You are not in this chat."
          action={{
            label: 'Back to chats',
            onPress: () => navigation.navigate('Tabs', {screen: 'Chats'}, {pop: true}),
          }}
        />
      )}
    </StackPage>
  );
}
