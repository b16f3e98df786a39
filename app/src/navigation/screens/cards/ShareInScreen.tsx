import {type ReactNode, useEffect, useState} from 'react';

import {StackPage} from '../../../components/layout/StackPage';
import {EmptyState} from '../../../components/states/EmptyState';
import {SkeletonList} from '../../../components/states/SkeletonList';
import {useRuntime} from '../../../contexts/RuntimeContext';
import type {SharedContent} from '../../../device/cards/types';
import {selectAccountPhase} from '../../../redux/accountSlice';
import type {ScreenProps} from '../../signedInStack';
import {ShareForm} from './components/ShareForm';

export function ShareInScreen({navigation, route}: ScreenProps<'ShareIn'>): ReactNode {
  const {shareKey} = route.params;
  const {services, store} = useRuntime();
  const {incomingShare} = services.cards;
  const [content, setContent] = useState<SharedContent | 'reading' | 'unreadable'>('reading');

  useEffect(() => {
    setContent('reading');
    incomingShare.read().then(
      read => setContent(read.text.trim() || read.files.length > 0 ? read : 'unreadable'),
      () => setContent('unreadable'),
    );
  }, [incomingShare, shareKey]);

  useEffect(
    () => () => {
      // A session that turns out to have expired takes this page away. The share waits for sign-in.
      if (selectAccountPhase(store.getState()) === 'signedIn') {
        incomingShare.clear();
      }
    },
    [incomingShare, store],
  );

  return (
    <StackPage title="Share to a chat">
      {content === 'reading' && <SkeletonList />}
      {content === 'unreadable' && (
        <EmptyState
          icon="alert-circle"
          tone="danger"
          message="This could not be read. Save it to your phone, then attach it in a chat."
          action={{label: 'Close', onPress: navigation.goBack}}
        />
      )}
      {typeof content === 'object' && (
        <ShareForm
          content={content}
          onSent={conversationId => navigation.popTo('Conversation', {conversationId})}
        />
      )}
    </StackPage>
  );
}
