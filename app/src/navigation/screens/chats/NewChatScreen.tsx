import {type ReactNode, useMemo} from 'react';

import {StackPage} from '../../../components/layout/StackPage';
import {useSession} from '../../../contexts/SessionContext';
import type {ScreenProps} from '../../signedInStack';
import {PeoplePicker} from '../directory/components/PeoplePicker';

export function NewChatScreen({navigation}: ScreenProps<'NewChat'>): ReactNode {
  const {employeeId, messenger} = useSession();
  const onlyMe = useMemo(() => [employeeId], [employeeId]);

  async function start(otherIds: string[]): Promise<void> {
    const [firstId] = otherIds;
    if (firstId && otherIds.length === 1) {
      navigation.replace('Conversation', {conversationId: await messenger.openDirect(firstId)});
    } else {
      navigation.navigate('NewGroup', {otherIds});
    }
  }

  return (
    <StackPage title="New chat" subtitle="Choose one person, or several">
      <PeoplePicker
        memberIds={onlyMe}
        submitLabel={count => (count === 1 ? 'Start chat' : `New group with ${count} people`)}
        onSubmit={start}
      />
    </StackPage>
  );
}
