import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';

import {SearchField} from '../../../../components/input/SearchField';
import {AboveKeyboard} from '../../../../components/layout/AboveKeyboard';
import {LeaveGuard} from '../../../../components/sheets/LeaveGuard';
import {useSession} from '../../../../contexts/SessionContext';
import type {SharedContent} from '../../../../device/cards/types';
import {useAction} from '../../../../hooks/useAction';
import {draftsOf} from '../../../../media/drafts';
import {sendDraft} from '../../../../media/sendDraft';
import type {Destination} from '../../../../shareIn/destinations';
import {joinParagraphs, sharedMessage} from '../../../../shareIn/sharedMessage';
import {CommentBar} from './CommentBar';
import {DestinationList} from './DestinationList';
import {SharedPreview} from './SharedPreview';

interface ShareFormProps {
  content: SharedContent;
  onSent(conversationId: string): void;
}

export function ShareForm({content, onSent}: ShareFormProps): ReactNode {
  const session = useSession();
  const [unsent, setUnsent] = useState(content);
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<Destination | null>(null);
  const [comment, setComment] = useState('');
  const [sentToId, setSentToId] = useState<string | null>(null);

  const send = useAction(async ({id, chat}: Destination) => {
    const conversationId = chat ? id : await session.messenger.openDirect(id);
    const drafts = await draftsOf(session.services.media, unsent.files);
    if (drafts.length === 0) {
      await session.messenger.send(sharedMessage(conversationId, unsent.text, comment));
    }
    // Each file leaves the form as it is queued, so that a try after a failure doubles nothing.
    for (const [index, draft] of drafts.entries()) {
      const caption = index === 0 ? joinParagraphs(comment, unsent.text) : null;
      await sendDraft(session, conversationId, draft, caption);
      setUnsent({text: '', files: unsent.files.slice(index + 1)});
      setComment('');
    }
    setSentToId(conversationId);
  });

  // In an effect, so that the guard is gone by the time that the page leaves.
  const leave = useEffectEvent(onSent);
  useEffect(() => {
    if (sentToId) {
      leave(sentToId);
    }
  }, [sentToId]);

  return (
    <AboveKeyboard>
      <DestinationList
        query={query}
        chosenId={chosen?.id}
        onChoose={setChosen}
        header={
          <>
            <SharedPreview content={unsent} />
            <SearchField
              placeholder="Search chats and colleagues"
              value={query}
              onChange={setQuery}
            />
          </>
        }
      />
      {chosen && (
        <CommentBar
          recipient={chosen.title}
          comment={comment}
          error={send.error}
          isBusy={send.isBusy || sentToId !== null}
          onChange={setComment}
          onSend={() => send.run(chosen)}
        />
      )}
      {!sentToId && (send.isBusy || comment.trim() !== '') && <LeaveGuard subject="message" />}
    </AboveKeyboard>
  );
}
