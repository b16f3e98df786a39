import {type ReactNode, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {SourceEntry, SourceFile} from '@earshot/protocol';

import {signOutOfSource} from '../../../apis/documentSources';
import {IconButton} from '../../../components/buttons/IconButton';
import {PageList} from '../../../components/layout/PageList';
import {StackPage} from '../../../components/layout/StackPage';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSession} from '../../../contexts/SessionContext';
import type {ScreenProps} from '../../signedInStack';
import {EntryRow} from './components/EntryRow';
import {FolderEnd} from './components/FolderEnd';
import {SendFileSheet} from './components/SendFileSheet';
import {useFolder} from './useFolder';

export function SourceFolderScreen({route, navigation}: ScreenProps<'SourceFolder'>): ReactNode {
  const {conversationId, source, folder} = route.params;
  const {http} = useSession();
  const {bottom} = useSafeAreaInsets();
  const {entries, next, loadMore} = useFolder(source.id, folder?.id);
  const [picked, setPicked] = useState<SourceFile | null>(null);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function open(entry: SourceEntry): void {
    if (entry.type === 'folder') {
      navigation.navigate('SourceFolder', {conversationId, source, folder: entry});
    } else {
      setPicked(entry);
    }
  }

  function returnToChat(): void {
    navigation.popTo('Conversation', {conversationId}, {merge: true});
  }

  const isEmpty = entries.length === 0;
  const end = <FolderEnd sourceId={source.id} isEmpty={isEmpty} next={next} onRetry={loadMore} />;

  return (
    <StackPage
      title={(folder ?? source).name}
      subtitle={folder ? source.name : 'Choose a file to send'}
      actions={
        <IconButton
          icon="log-out-outline"
          label={`Sign out of ${source.name}`}
          onPress={() => setIsSigningOut(true)}
        />
      }>
      {isEmpty && next.phase !== 'waiting' ? (
        end
      ) : (
        <PageList
          aria-label="Folders and files"
          data={entries}
          keyExtractor={entry => entry.id}
          getItemType={entry => entry.type}
          renderItem={({item}) => <EntryRow entry={item} onPress={() => open(item)} />}
          onEndReached={() => next.phase === 'waiting' && loadMore()}
          contentContainerStyle={{paddingBottom: bottom}}
          ListFooterComponent={end}
        />
      )}
      {picked && (
        <SendFileSheet
          conversationId={conversationId}
          sourceId={source.id}
          file={picked}
          onSent={returnToChat}
          onClose={() => setPicked(null)}
        />
      )}
      {isSigningOut && (
        <ConfirmSheet
          title={`Sign out of ${source.name}?`}
          message="Earshot will forget your sign-in there. Files that you have sent stay in their chats."
          confirmLabel="Sign out"
          onConfirm={() => signOutOfSource(http, source.id).then(returnToChat)}
          onClose={() => setIsSigningOut(false)}
        />
      )}
    </StackPage>
  );
}
