import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {foldForSearch} from '@earshot/protocol';

import {PageList} from '../../../../components/layout/PageList';
import {EmptyState} from '../../../../components/states/EmptyState';
import {SectionTitle} from '../../../../components/text/SectionTitle';
import type {Chat, ChatMessage} from '../../../../messenger/types';
import {selectChatTitle, selectChats} from '../../../../redux/chatsSlice';
import {useAppSelector} from '../../../../redux/hooks';
import {filterByWords} from '../../directory/search';
import {useFoundMessages} from '../useFoundMessages';
import {ChatRow} from './ChatRow';
import {ChatRowFrame} from './ChatRowFrame';
import {MessagePreview} from './MessagePreview';

type Result =
  | {type: 'title'; key: string}
  | {type: 'chat'; key: string; chat: Chat}
  | {type: 'message'; key: string; chat: Chat; message: ChatMessage};

interface SearchResultsProps {
  query: string;
}

function section(title: string, results: Result[]): Result[] {
  return results.length > 0 ? [{type: 'title', key: title}, ...results] : [];
}

function resultsOf(named: Chat[], messages: ChatMessage[], chats: Chat[]): Result[] {
  const chatResults = named.map((chat): Result => ({type: 'chat', key: chat.id, chat}));
  const messageResults = messages.flatMap((message): Result[] => {
    const chat = chats.find(({id}) => id === message.conversationId);
    return chat ? [{type: 'message', key: message.id, chat, message}] : [];
  });
  return [...section('Chats', chatResults), ...section('Messages', messageResults)];
}

export function SearchResults({query}: SearchResultsProps): ReactNode {
  const navigation = useNavigation();
  const chats = useAppSelector(selectChats);
  const named = useAppSelector(
    state => filterByWords(chats, query, chat => foldForSearch(selectChatTitle(state, chat.id))),
    shallowEqual,
  );
  const messages = useFoundMessages(query);
  const results = resultsOf(named, messages ?? [], chats);

  function open({id, conversationId}: ChatMessage): void {
    navigation.navigate('Conversation', {conversationId, messageId: id});
  }

  function renderResult(result: Result): ReactElement {
    switch (result.type) {
      case 'title':
        return (
          <View style={styles.title}>
            <SectionTitle>{result.key}</SectionTitle>
          </View>
        );
      case 'chat':
        return <ChatRow chat={result.chat} />;
      case 'message': {
        const {chat, message} = result;
        return (
          <ChatRowFrame chat={chat} time={message.createdAt} onPress={() => open(message)}>
            <MessagePreview message={message} isGroup={chat.kind !== 'direct'} query={query} />
          </ChatRowFrame>
        );
      }
    }
  }

  if (messages && results.length === 0) {
    return <EmptyState icon="search" message="No chat or message matches. Try other words." />;
  }
  return (
    <PageList
      data={results}
      keyExtractor={result => result.key}
      getItemType={result => result.type}
      renderItem={({item}) => renderResult(item)}
    />
  );
}

const styles = StyleSheet.create({
  title: {marginHorizontal: 8, marginTop: -8},
});
