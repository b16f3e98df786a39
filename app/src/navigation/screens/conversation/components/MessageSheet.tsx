import {type ReactNode, useState} from 'react';

import {Button} from '../../../../components/buttons/Button';
import {ConfirmSheet} from '../../../../components/sheets/ConfirmSheet';
import {Sheet} from '../../../../components/sheets/Sheet';
import {useSession} from '../../../../contexts/SessionContext';
import type {ChatMessage, LocalState} from '../../../../messenger/types';
import {DeliveryReport} from './DeliveryReport';
import {QuoteToCopy} from './QuoteToCopy';

const NEVER_SENT = 'It will not be sent. This cannot be undone.';

const WHAT_DELETING_DOES: Record<LocalState, string> = {
  queued: NEVER_SENT,
  failed: NEVER_SENT,
  sending: 'If it has already got through, it will show here again for you to delete for everyone.',
  sent: 'Everyone will see “Message deleted” in its place. This cannot be undone.',
};

interface MessageSheetProps {
  message: ChatMessage;
  onClose(): void;
}

/** What holding a message opens: the delivery report for one that the employee has sent. */
export function MessageSheet({message, onClose}: MessageSheetProps): ReactNode {
  const {employeeId, messenger} = useSession();
  const [isDeleting, setIsDeleting] = useState(false);
  const isUnsent = message.localState !== 'sent';
  const deleteLabel = isUnsent ? 'Delete' : 'Delete for everyone';
  const quote = message.body ? <QuoteToCopy text={message.body} onCopied={onClose} /> : null;
  const deleteButton = (isUnsent || messenger.canDelete(message)) && (
    <Button
      label={deleteLabel}
      icon="trash-outline"
      look="danger"
      onPress={() => setIsDeleting(true)}
    />
  );

  if (isDeleting) {
    return (
      <ConfirmSheet
        title="Delete this message?"
        message={WHAT_DELETING_DOES[message.localState]}
        confirmLabel={deleteLabel}
        onConfirm={() =>
          isUnsent ? messenger.discard(message.id) : messenger.deleteForEveryone(message.id)
        }
        onClose={onClose}
      />
    );
  }
  if (message.senderId === employeeId && !isUnsent) {
    return (
      <DeliveryReport
        messageId={message.id}
        quote={quote}
        footer={deleteButton}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={isUnsent ? 'Not sent yet' : undefined} onClose={onClose}>
      {quote}
      {deleteButton}
    </Sheet>
  );
}
