import {type ReactNode, useDeferredValue, useState} from 'react';

import {SearchField} from '../../../components/input/SearchField';
import {TabPage} from '../../../components/layout/TabPage';
import {ChatList} from './components/ChatList';
import {NewChatButton} from './components/NewChatButton';
import {SearchResults} from './components/SearchResults';

export function ChatsScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  return (
    <TabPage title="Chats">
      <SearchField placeholder="Search chats and messages" value={typed} onChange={setTyped} />
      {query ? (
        <SearchResults query={query} />
      ) : (
        <>
          <ChatList />
          <NewChatButton />
        </>
      )}
    </TabPage>
  );
}
