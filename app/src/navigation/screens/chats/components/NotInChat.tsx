import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {StackPage} from '../../../../components/layout/StackPage';
import {EmptyState} from '../../../../components/states/EmptyState';
import {SkeletonList} from '../../../../components/states/SkeletonList';
import {selectChatsPhase} from '../../../../redux/chatsSlice';
import {useAppSelector} from '../../../../redux/hooks';

/** Stands in for a page about a chat that has not loaded yet, or that the employee is out of. */
export function NotInChat(): ReactNode {
  const navigation = useNavigation();
  const phase = useAppSelector(selectChatsPhase);
  return (
    <StackPage>
      {phase === 'loading' ? (
        <SkeletonList />
      ) : (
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
