import {usePresence} from '../../../directory/usePresence';
import {memberCount, presenceText} from '../../../format/people';
import {useNow} from '../../../hooks/useNow';
import type {Chat} from '../../../messenger/types';
import {useMembers} from '../directory/useMembers';

/** "18 members" for a group, and how reachable the other person is for a direct chat. */
export function useChatSubtitle(chat: Chat): string {
  const now = useNow();
  const presence = usePresence(chat.peerId);
  const members = useMembers(chat.memberIds);
  if (chat.kind !== 'direct') {
    return memberCount(members.length);
  }
  const peer = members.find(member => member.id === chat.peerId);
  return peer ? presenceText(peer, presence, now) : '';
}
