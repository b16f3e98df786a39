import type {ReactNode} from 'react';

import {StackPage} from '../../../components/layout/StackPage';
import {useSession} from '../../../contexts/SessionContext';
import {selectChat} from '../../../redux/chatsSlice';
import {useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../signedInStack';
import {NotInChat} from '../chats/components/NotInChat';
import {PeoplePicker} from '../directory/components/PeoplePicker';

export function AddPeopleScreen({navigation, route}: ScreenProps<'AddPeople'>): ReactNode {
  const {conversationId} = route.params;
  const {messenger} = useSession();
  const chat = useAppSelector(state => selectChat(state, conversationId));

  async function add(employeeIds: string[]): Promise<void> {
    await messenger.addMembers(conversationId, employeeIds);
    navigation.popTo('GroupInfo', {conversationId});
  }

  if (!chat) {
    return <NotInChat />;
  }
  return (
    <StackPage title="Add people" subtitle="They will not see earlier messages">
      <PeoplePicker
        memberIds={chat.memberIds}
        submitLabel={count => (count === 1 ? 'Add 1 person' : `Add ${count} people`)}
        onSubmit={add}
      />
    </StackPage>
  );
}
