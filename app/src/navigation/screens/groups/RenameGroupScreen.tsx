import type {ReactNode} from 'react';

import {StackPage} from '../../../components/layout/StackPage';
import {useSession} from '../../../contexts/SessionContext';
import {selectChatTitle} from '../../../redux/chatsSlice';
import {useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../signedInStack';
import {TitleForm} from './components/TitleForm';

export function RenameGroupScreen({navigation, route}: ScreenProps<'RenameGroup'>): ReactNode {
  const {conversationId} = route.params;
  const {messenger} = useSession();
  const title = useAppSelector(state => selectChatTitle(state, conversationId));

  async function rename(newTitle: string): Promise<void> {
    await messenger.rename(conversationId, newTitle);
    navigation.popTo('GroupInfo', {conversationId});
  }

  return (
    <StackPage title="Rename group">
      <TitleForm initialTitle={title} submitLabel="Save" onSubmit={rename} />
    </StackPage>
  );
}
