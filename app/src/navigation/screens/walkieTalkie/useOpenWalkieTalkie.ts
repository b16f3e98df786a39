import {useNavigation} from '@react-navigation/native';

import type {ChannelTarget} from '@earshot/protocol';

import {useSession} from '../../../contexts/SessionContext';
import {useAttempt} from '../../../hooks/useAttempt';

/** Opens the Channel screen with one colleague, or with the members of a group chat. */
export function useOpenWalkieTalkie(): (target: ChannelTarget) => void {
  const navigation = useNavigation();
  const {walkieTalkie} = useSession();
  const attempt = useAttempt();

  async function open(target: ChannelTarget): Promise<void> {
    const channelId = await walkieTalkie.open(target);
    if (navigation.isFocused()) {
      navigation.navigate('Channel', {channelId}, {pop: true});
    }
  }

  return target => attempt(open(target));
}
