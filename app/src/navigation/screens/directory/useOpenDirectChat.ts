import {useNavigation} from '@react-navigation/native';

import {useSession} from '../../../contexts/SessionContext';
import {useAttempt} from '../../../hooks/useAttempt';

/** Opens the chat with a colleague, going back to it if it lies under this screen. */
export function useOpenDirectChat(): (employeeId: string) => void {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const {messenger} = useSession();

  async function open(employeeId: string): Promise<void> {
    const conversationId = await messenger.openDirect(employeeId);
    navigation.navigate('Conversation', {conversationId}, {pop: true});
  }

  return employeeId => attempt(open(employeeId));
}
