import {Stack} from '../../signedInStack';
import {ConversationScreen} from '../conversation/ConversationScreen';
import {AddPeopleScreen} from '../groups/AddPeopleScreen';
import {GroupInfoScreen} from '../groups/GroupInfoScreen';
import {NewGroupScreen} from '../groups/NewGroupScreen';
import {RenameGroupScreen} from '../groups/RenameGroupScreen';
import {NewChatScreen} from './NewChatScreen';

export type ChatRoutes = {
  /** Opens at `messageId`, or else at the first unread message. */
  Conversation: {conversationId: string; messageId?: string};
  NewChat: undefined;
  NewGroup: {otherIds: string[]};
  GroupInfo: {conversationId: string};
  AddPeople: {conversationId: string};
  RenameGroup: {conversationId: string};
};

export const chatScreens = (
  <>
    <Stack.Screen
      name="Conversation"
      component={ConversationScreen}
      // Each chat has one screen, so that a draft is never carried into another.
      getId={({params}) => params.conversationId}
    />
    <Stack.Screen name="NewChat" component={NewChatScreen} />
    <Stack.Screen name="NewGroup" component={NewGroupScreen} />
    <Stack.Screen name="GroupInfo" component={GroupInfoScreen} />
    <Stack.Screen name="AddPeople" component={AddPeopleScreen} />
    <Stack.Screen name="RenameGroup" component={RenameGroupScreen} />
  </>
);
