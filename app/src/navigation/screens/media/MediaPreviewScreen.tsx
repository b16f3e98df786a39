import {type ReactNode, useEffect, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {AboveKeyboard} from '../../../components/layout/AboveKeyboard';
import {StackPage} from '../../../components/layout/StackPage';
import {LeaveGuard} from '../../../components/sheets/LeaveGuard';
import {useSession} from '../../../contexts/SessionContext';
import {useAction} from '../../../hooks/useAction';
import {type Draft, discardDraft} from '../../../media/drafts';
import {sendDraft} from '../../../media/sendDraft';
import {selectChatTitle} from '../../../redux/chatsSlice';
import {useAppSelector} from '../../../redux/hooks';
import type {ScreenProps} from '../../signedInStack';
import {CaptionBar} from './components/CaptionBar';
import {DraftCard} from './components/DraftCard';

export function MediaPreviewScreen({navigation, route}: ScreenProps<'MediaPreview'>): ReactNode {
  const {conversationId, drafts: picked} = route.params;
  const session = useSession();
  const chatTitle = useAppSelector(state => selectChatTitle(state, conversationId));
  const [drafts, setDrafts] = useState(picked);
  const [caption, setCaption] = useState('');
  const remove = (draft: Draft): void => setDrafts(left => left.filter(each => each !== draft));
  const isDone = drafts.length === 0;

  // Each leaves the list as it is queued, so that a second try after a failure doubles nothing.
  const send = useAction(async () => {
    for (const [index, draft] of drafts.entries()) {
      await sendDraft(session, conversationId, draft, index === 0 ? caption : null);
      setCaption('');
      remove(draft);
    }
  });

  useEffect(() => (isDone ? navigation.goBack() : undefined), [isDone, navigation]);
  useEffect(
    () => () => picked.forEach(draft => discardDraft(session.services.media, draft)),
    [picked, session],
  );

  return (
    <StackPage title="Preview" subtitle={`To ${chatTitle}`} ground="backdrop">
      <AboveKeyboard>
        <ScrollView contentContainerStyle={styles.drafts} keyboardShouldPersistTaps="handled">
          {drafts.map(draft => (
            <DraftCard
              key={draft.file.uri}
              draft={draft}
              onRemove={picked.length > 1 && !send.isBusy ? () => remove(draft) : undefined}
            />
          ))}
        </ScrollView>
        <CaptionBar
          caption={caption}
          onChange={setCaption}
          error={send.error}
          isBusy={send.isBusy}
          onSend={send.run}
        />
      </AboveKeyboard>
      {!isDone && (send.isBusy || caption.trim() !== '') && <LeaveGuard subject="message" />}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  drafts: {flexGrow: 1, gap: 12, paddingHorizontal: 12, paddingVertical: 6},
});
