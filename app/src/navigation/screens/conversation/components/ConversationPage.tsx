import {useNavigation} from '@react-navigation/native';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AboveKeyboard} from '../../../../components/layout/AboveKeyboard';
import {StackPage} from '../../../../components/layout/StackPage';
import type {Chat} from '../../../../messenger/types';
import {selectChatTitle} from '../../../../redux/chatsSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {useColors} from '../../../../theme/useColors';
import {useChatSubtitle} from '../useChatSubtitle';
import {VoiceButtons} from './VoiceButtons';

interface ConversationPageProps {
  chat: Chat;
  isReachable: boolean;
  children: ReactNode;
}

export function ConversationPage({chat, isReachable, children}: ConversationPageProps): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const title = useAppSelector(state => selectChatTitle(state, chat.id));
  const subtitle = useChatSubtitle(chat);

  function openDetails(): void {
    if (chat.peerId) {
      navigation.navigate('Profile', {employeeId: chat.peerId});
    } else {
      navigation.navigate('GroupInfo', {conversationId: chat.id});
    }
  }

  return (
    <StackPage
      title={title}
      subtitle={subtitle}
      onTitlePress={isReachable ? openDetails : undefined}
      actions={isReachable && <VoiceButtons chat={chat} />}>
      <AboveKeyboard>
        <LinearGradient
          colors={[colors.conversationTop, colors.conversationBottom]}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </AboveKeyboard>
    </StackPage>
  );
}
